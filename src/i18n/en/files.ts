export const files = {
  title: 'Files',
  path: 'Path',
  rootDirectory: 'Root folder',
  link: 'Link',
  actionsFor: 'Actions for {{name}}',
  listFailed: 'Could not open this folder',
  emptyTitle: 'This folder is empty',
  emptyMessage: 'Create a file here, or upload one from this device.',
  startMissing: '{{path}} could not be opened, so this is your home folder.',
  hostDeletedTitle: 'This host was deleted',
  hostDeletedMessage: 'Add it again to browse its files.',
  filter: 'Filter by name',
  noMatchesTitle: 'No matching names',
  noMatchesMessage: 'Change or clear the filter to see more.',
  goToDirectory: 'Go to folder',
  go: 'Go',
  refresh: 'Refresh',
  chooseDirectory: 'Choose a folder',
  useDirectory: 'Use this folder',
  noSubdirectories: 'There are no folders in here.',
  add: 'Add',
  addFirst: 'Add a file',
  newFile: 'New file',
  newDirectory: 'New folder',
  upload: 'Upload',
  download: 'Download',
  copyPath: 'Copy path',
  deleteTitle: 'Delete {{name}}?',
  deleteFileMessage: 'It is deleted from the server. This cannot be undone.',
  deleteDirectoryMessage:
    'The folder and everything in it are deleted from the server. This cannot be undone.',
  deleteLinkMessage: 'Only the link is deleted. What it points to stays.',
  deleting: 'Deleting {{name}}…',
  replaceTitle: 'Replace {{name}}?',
  replaceMessage: 'This folder already has a file with that name.',
  replace: 'Replace',
  skip: 'Skip',
  transfer: {
    upload: 'Uploading {{name}}',
    download: 'Downloading {{name}}',
    progress: '{{transferred}} of {{total}}',
    waiting: 'Waiting…',
    uploadDone: 'Uploaded',
    downloadDone: 'Saved on this device',
    downloaded: 'Downloaded. Choose where to save it.',
    cancel: 'Cancel transfer of {{name}}',
    dismiss: 'Dismiss transfer of {{name}}',
  },
  differences: 'Differences',
  noFinalNewline: 'No newline at end of file',
};

export const filesErrors = {
  remotePathNotFound:
    '{{name}} is not on the server. It may have been moved or deleted.',
  remoteDirectoryNotFound:
    'Your account can open no folder at this path. Check the spelling.',
  remotePermissionDenied:
    'Permission denied. Check that your account has access to this file and its folder.',
  remoteDiskFull:
    'The server’s disk or your quota is full. Free up some space and try again.',
  remoteWriteFailed:
    'The server could not write the file. Its disk may be full or read-only. Check it and try again.',
  remoteOperationRefused: 'The server refused this: {{detail}}',
  remoteNameNotUtf8:
    'The name of {{name}} is not UTF-8. Rename it in a terminal first.',
  remoteNameTaken: '{{name}} already exists here. Choose another name.',
  remoteNotRegularFile:
    '{{name}} is a folder, device, socket or pipe, so it cannot be used as a file.',
  fileNameRequired: 'Enter a name.',
  fileNameInvalid: 'A name cannot be . or .., or contain / or a line break.',
  sftpUnavailable:
    'This server does not offer SFTP to your account. Check “Subsystem sftp” in its SSH settings.',
  sftpStartupOutput:
    'A startup file on the server, such as ~/.bashrc, prints text that breaks SFTP. Make it print only in interactive shells.',
  sftpRequestUnsupported: 'This SFTP server does not support that action.',
  notAnFtpServer:
    '{{address}} did not answer as an FTP server. Check the port and the protocol.',
  ftpLoginRefused: '{{address}} refused the login: {{detail}}',
  ftpNeedsTls:
    '{{address}} requires FTP over TLS, which Paguro does not support. Use SFTP if the server offers it.',
  ftpDataConnectionFailed:
    'The FTP data connection could not be opened. Check that the server’s passive ports are reachable.',
  transferCancelled: 'The transfer was cancelled.',
  transferSourceUnreadable:
    'The file could not be read on this device. Choose it again.',
};

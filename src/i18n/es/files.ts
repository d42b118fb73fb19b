import type * as en from '../en/files';

export const files: typeof en.files = {
  title: 'Archivos',
  path: 'Ruta',
  rootDirectory: 'Carpeta raíz',
  link: 'Enlace',
  actionsFor: 'Acciones de {{name}}',
  listFailed: 'No se pudo abrir esta carpeta',
  emptyTitle: 'Esta carpeta está vacía',
  emptyMessage: 'Crea un archivo aquí o sube uno desde este dispositivo.',
  startMissing:
    'No se pudo abrir {{path}}, así que esta es tu carpeta personal.',
  hostDeletedTitle: 'Este servidor se eliminó',
  hostDeletedMessage: 'Añádelo de nuevo para ver sus archivos.',
  filter: 'Filtrar por nombre',
  noMatchesTitle: 'Ningún nombre coincide',
  noMatchesMessage: 'Cambia o borra el filtro para ver más.',
  goToDirectory: 'Ir a una carpeta',
  go: 'Ir',
  refresh: 'Actualizar',
  chooseDirectory: 'Elige una carpeta',
  useDirectory: 'Usar esta carpeta',
  noSubdirectories: 'Aquí no hay carpetas.',
  add: 'Añadir',
  addFirst: 'Añadir un archivo',
  newFile: 'Nuevo archivo',
  newDirectory: 'Nueva carpeta',
  upload: 'Subir',
  download: 'Descargar',
  copyPath: 'Copiar ruta',
  deleteTitle: '¿Eliminar {{name}}?',
  deleteFileMessage: 'Se eliminará del servidor. No se puede deshacer.',
  deleteDirectoryMessage:
    'La carpeta y todo su contenido se eliminarán del servidor. No se puede deshacer.',
  deleteLinkMessage: 'Solo se elimina el enlace. Su destino se conserva.',
  deleting: 'Eliminando {{name}}…',
  replaceTitle: '¿Reemplazar {{name}}?',
  replaceMessage: 'Esta carpeta ya tiene un archivo con ese nombre.',
  replace: 'Reemplazar',
  skip: 'Omitir',
  transfer: {
    upload: 'Subiendo {{name}}',
    download: 'Descargando {{name}}',
    progress: '{{transferred}} de {{total}}',
    waiting: 'En espera…',
    uploadDone: 'Subido',
    downloadDone: 'Guardado en este dispositivo',
    downloaded: 'Descargado. Elige dónde guardarlo.',
    cancel: 'Cancelar la transferencia de {{name}}',
    dismiss: 'Descartar la transferencia de {{name}}',
  },
  differences: 'Diferencias',
  noFinalNewline: 'Sin salto de línea al final del archivo',
};

export const filesErrors: typeof en.filesErrors = {
  remotePathNotFound:
    '{{name}} no está en el servidor. Puede que se haya movido o eliminado.',
  remoteDirectoryNotFound:
    'Tu cuenta no puede abrir ninguna carpeta en esta ruta. Revisa cómo está escrita.',
  remotePermissionDenied:
    'Permiso denegado. Comprueba que tu cuenta tiene acceso a este archivo y a su carpeta.',
  remoteDiskFull:
    'El disco del servidor o tu cuota están llenos. Libera espacio e inténtalo de nuevo.',
  remoteWriteFailed:
    'El servidor no pudo escribir el archivo. Puede que su disco esté lleno o sea de solo lectura. Revísalo e inténtalo de nuevo.',
  remoteOperationRefused: 'El servidor lo rechazó: {{detail}}',
  remoteNameNotUtf8:
    'El nombre de {{name}} no es UTF-8. Cámbialo primero en una terminal.',
  remoteNameTaken: '{{name}} ya existe aquí. Elige otro nombre.',
  remoteNotRegularFile:
    '{{name}} es una carpeta, un dispositivo, un socket o una tubería, y no se puede usar como archivo.',
  fileNameRequired: 'Escribe un nombre.',
  fileNameInvalid:
    'Un nombre no puede ser . ni .., ni contener / o un salto de línea.',
  sftpUnavailable:
    'Este servidor no ofrece SFTP a tu cuenta. Revisa «Subsystem sftp» en sus ajustes de SSH.',
  sftpStartupOutput:
    'Un archivo de inicio del servidor, como ~/.bashrc, imprime texto que impide usar SFTP. Haz que solo imprima en shells interactivas.',
  sftpRequestUnsupported: 'Este servidor SFTP no admite esa acción.',
  notAnFtpServer:
    '{{address}} no respondió como un servidor FTP. Revisa el puerto y el protocolo.',
  ftpLoginRefused: '{{address}} rechazó el inicio de sesión: {{detail}}',
  ftpNeedsTls:
    '{{address}} exige FTP sobre TLS, que Paguro no admite. Usa SFTP si el servidor lo ofrece.',
  ftpDataConnectionFailed:
    'No se pudo abrir la conexión de datos FTP. Comprueba que los puertos pasivos del servidor son accesibles.',
  transferCancelled: 'La transferencia se canceló.',
  transferSourceUnreadable:
    'No se pudo leer el archivo en este dispositivo. Elígelo de nuevo.',
};

import type { Client, SFTPWrapper } from 'ssh2';
import {
  createByteSource,
  type RemoteFileSystem,
} from '../../platform/remote/fileSystem';
import { AppError, getErrorMessage, type ErrorCode } from '../../utils/errors';
import { ignoreRefusal } from '../../utils/fileErrors';
import { sendRequest } from './sendRequest';
import { downloadFile } from './sftpDownload';
import {
  getFileDetails,
  getStat,
  listDirectory,
  listEntryTypes,
} from './sftpMetadata';
import { uploadFile } from './sftpUpload';

const START_ERROR_PATTERNS: [ErrorCode, RegExp][] = [
  ['channelRefused', /Channel open failure/],
  // The first four bytes that an rc file prints are read as a packet length.
  ['sftpStartupOutput', /packet length|packet type|Expected VERSION/i],
  ['sftpUnavailable', /subsystem|while establishing/i],
];

async function startSubsystem(client: Client): Promise<SFTPWrapper> {
  try {
    return await new Promise((resolve, reject) =>
      // After a later error, ssh2 closes the channel and fails its pending requests.
      client.sftp((error, sftp) =>
        error ? reject(error) : resolve(sftp.on('error', () => {})),
      ),
    );
  } catch (error) {
    const message = getErrorMessage(error);
    const match = START_ERROR_PATTERNS.find(([, pattern]) =>
      pattern.test(message),
    );
    throw new AppError(match?.[0] ?? 'connectionLost', message);
  }
}

export async function openSftp(client: Client): Promise<RemoteFileSystem> {
  let channel: Promise<SFTPWrapper> | null = null;

  /** Reopens a channel that the server closed, as `ChannelTimeout` does, while the login lives on. */
  function getChannel(): Promise<SFTPWrapper> {
    if (!channel) {
      const discardChannel = () => {
        channel = null;
      };
      channel = startSubsystem(client);
      channel.then(sftp => sftp.once('end', discardChannel), discardChannel);
    }
    return channel;
  }

  function bindToChannel<Args extends unknown[], Result>(
    operation: (sftp: SFTPWrapper, ...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => operation(await getChannel(), ...args);
  }

  await getChannel();
  return {
    getHomeDirectory: bindToChannel(sftp =>
      sendRequest<string>('~', callback => sftp.realpath('.', callback)),
    ),
    listDirectory: bindToChannel(listDirectory),
    listEntryTypes: bindToChannel(listEntryTypes),
    getStat: bindToChannel((sftp, path: string) => getStat(sftp, path)),
    getEntryType: bindToChannel(
      async (sftp, path: string) =>
        (await getStat(sftp, path, 'lstat'))?.type ?? null,
    ),
    getFileDetails: bindToChannel((sftp, path: string) =>
      getFileDetails(sftp, path).catch(ignoreRefusal),
    ),
    downloadFile: async (path, expectedSize, onChunk) =>
      downloadFile(await getChannel(), {
        path,
        expectedSize,
        onChunk,
        openChannel: () => startSubsystem(client),
      }),
    uploadFile: bindToChannel(uploadFile),
    async writeFile(path, data) {
      await uploadFile(await getChannel(), path, createByteSource(data));
    },
    createDirectory: bindToChannel((sftp, path: string) =>
      sendRequest(path, callback => sftp.mkdir(path, callback)),
    ),
    renamePath: bindToChannel((sftp, path: string, newPath: string) =>
      // Only the extension replaces an existing file.
      sendRequest(path, callback =>
        sftp.ext_openssh_rename(path, newPath, callback),
      ).catch(() =>
        sendRequest(path, callback => sftp.rename(path, newPath, callback)),
      ),
    ),
    deleteFile: bindToChannel((sftp, path: string) =>
      sendRequest(path, callback => sftp.unlink(path, callback)),
    ),
    deleteEmptyDirectory: bindToChannel((sftp, path: string) =>
      sendRequest(path, callback => sftp.rmdir(path, callback)),
    ),
    async close() {
      (await channel)?.end();
    },
  };
}

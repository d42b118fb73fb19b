import type { Client } from 'basic-ftp';
import {
  createByteSource,
  type FtpOptions,
  type RemoteFileSystem,
} from '../../platform/remote/fileSystem';
import { hasErrorCode } from '../../utils/errors';
import {
  getEntryType,
  getFileDetails,
  getStat,
  LIST_COMMANDS,
  listDirectory,
  listEntryTypes,
} from './ftpMetadata';
import { DEFAULT_FTP_TIMEOUTS, FtpSession } from './FtpSession';
import { downloadFile, uploadFile } from './ftpTransfers';

/** A larger transfer is worth a second login, which leaves the first free for browsing. */
const MAX_INLINE_TRANSFER_BYTES = 512 * 1024;

export async function connectFtp(
  options: FtpOptions,
  timeouts = DEFAULT_FTP_TIMEOUTS,
): Promise<RemoteFileSystem> {
  const mainSession = new FtpSession(options, timeouts);
  const transferSession = new FtpSession(options, timeouts);

  async function close(): Promise<void> {
    mainSession.close();
    transferSession.close();
  }

  const { homeDirectory, listCommands } = await mainSession
    .runOperation('/', async client => ({
      // RFC 959 doubles a quote inside the quoted path.
      homeDirectory: (await client.pwd()).replace(/""/g, '"'),
      listCommands: (await client.features()).has('MLST')
        ? ['MLSD']
        : LIST_COMMANDS,
    }))
    .catch(async error => {
      await close();
      throw error;
    });

  async function chooseSession(byteCount: number): Promise<FtpSession> {
    if (byteCount <= MAX_INLINE_TRANSFER_BYTES) {
      return mainSession;
    }
    try {
      return await transferSession.runOperation(
        '/',
        async () => transferSession,
      );
    } catch (error) {
      // The server allows one login per account or address.
      if (hasErrorCode(error, 'ftpLoginRefused', 'wrongPassword')) {
        return mainSession;
      }
      throw error;
    }
  }

  function bindToMainSession<Args extends unknown[], Result>(
    operation: (client: Client, path: string, ...args: Args) => Promise<Result>,
  ) {
    return (path: string, ...args: Args) =>
      mainSession.runOperation(path, client =>
        operation(client, path, ...args),
      );
  }

  const bindCommand = (command: string) =>
    bindToMainSession(async (client, path) => {
      await client.send(`${command} ${path}`);
    });

  const fileSystem: RemoteFileSystem = {
    getHomeDirectory: async () => homeDirectory,
    listDirectory: bindToMainSession((client, path) =>
      listDirectory(client, path, listCommands),
    ),
    listEntryTypes: bindToMainSession(listEntryTypes),
    getStat: bindToMainSession(getStat),
    getEntryType: bindToMainSession(getEntryType),
    getFileDetails: bindToMainSession(getFileDetails),
    downloadFile: async (path, expectedSize, onChunk) =>
      (await chooseSession(expectedSize)).runOperation(path, client =>
        downloadFile(client, path, expectedSize, onChunk),
      ),
    uploadFile: async (path, source, attributes) =>
      (await chooseSession(source.size)).runOperation(path, client =>
        uploadFile(client, path, source, attributes),
      ),
    async writeFile(path, data) {
      await fileSystem.uploadFile(path, createByteSource(data));
    },
    createDirectory: bindCommand('MKD'),
    renamePath: bindToMainSession(async (client, path, newPath: string) => {
      await client.rename(path, newPath);
    }),
    deleteFile: bindCommand('DELE'),
    deleteEmptyDirectory: bindCommand('RMD'),
    close,
  };
  return fileSystem;
}

import type { DatabaseClient, DatabaseOptions } from './database';
import type { FtpOptions, RemoteFileSystem } from './fileSystem';
import type { KeyPair } from './keys';
import type { SshClient, SshListener, SshOptions } from './ssh';

/**
 * Everything that needs a TCP socket or an SSH key parser.
 *
 * The interface can cross an RPC boundary: every method is asynchronous, and arguments and
 * results are plain objects of JSON values, `Uint8Array`s, `AppError`s and functions.
 */
export interface Remote {
  createSshClient(
    options: SshOptions,
    listener: SshListener,
  ): Promise<SshClient>;
  connectFtp(options: FtpOptions): Promise<RemoteFileSystem>;
  connectDatabase(options: DatabaseOptions): Promise<DatabaseClient>;
  generateKeyPair(comment: string): Promise<KeyPair>;
  importKeyPair(keyText: string, passphrase?: string): Promise<KeyPair>;
}

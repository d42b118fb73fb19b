import type {
  FtpOptions,
  RemoteFileSystem,
} from '../../platform/remote/fileSystem';

export async function connectFtp(
  _options: FtpOptions,
): Promise<RemoteFileSystem> {
  throw new Error('connectFtp is not implemented');
}

import type { Client } from 'ssh2';
import type { RemoteFileSystem } from '../../platform/remote/fileSystem';

export async function openSftp(_client: Client): Promise<RemoteFileSystem> {
  throw new Error('openSftp is not implemented');
}

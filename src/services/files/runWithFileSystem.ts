import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import type { ConnectionService } from '../connections/createConnectionService';

/** Holds the host's login for one operation, connecting first if it is closed or has failed. */
export async function runWithFileSystem<Result>(
  connections: Pick<ConnectionService, 'acquireLease'>,
  hostId: string,
  operation: (fileSystem: RemoteFileSystem) => Promise<Result>,
): Promise<Result> {
  const lease = connections.acquireLease(hostId);
  try {
    return await operation(await lease.getFileSystem());
  } finally {
    lease.release();
  }
}

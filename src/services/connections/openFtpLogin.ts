import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import type { Remote } from '../../platform/remote/Remote';
import { AppError, hasErrorCode } from '../../utils/errors';
import { closeQuietly, onAbort, type Login } from './Login';
import type { LoginContext } from './openSshLogin';

function rejectSshOperation(): never {
  throw new AppError(
    'hostNeedsSsh',
    'The operation requires SSH, but protocol is "ftp"',
  );
}

async function connectFileSystem(
  remote: Remote,
  context: LoginContext,
  wasRejected = false,
): Promise<RemoteFileSystem> {
  const { hostname, port, username } = context.host;
  const password = await context.credentials.getPassword(wasRejected);
  if (password === null) {
    throw context.prompter.takeError();
  }
  try {
    return await remote.connectFtp({ hostname, port, username, password });
  } catch (error) {
    if (hasErrorCode(error, 'wrongPassword')) {
      return connectFileSystem(remote, context, true);
    }
    throw error;
  }
}

export async function openFtpLogin(
  remote: Remote,
  context: LoginContext,
): Promise<Login> {
  const fileSystem = await connectFileSystem(remote, context);
  onAbort(context.request.signal, () => closeQuietly(fileSystem));
  return {
    banner: '',
    getClient: rejectSshOperation,
    openSession: rejectSshOperation,
    getFileSystem: async () => fileSystem,
    // Servers close idle FTP connections, so the file system reconnects for each operation that needs it.
    probeLink: async () => {},
  };
}

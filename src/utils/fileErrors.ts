import { AppError, hasErrorCode } from './errors';
import { getBaseName } from './remotePath';

export type FileErrorCode =
  | 'remotePathNotFound'
  | 'remotePermissionDenied'
  | 'remoteDiskFull'
  | 'remoteWriteFailed'
  | 'remoteOperationRefused'
  | 'remoteNameTaken'
  | 'remoteNotRegularFile';

/** The message omits `path`, because messages can reach crash reports. */
export function createFileError(
  code: FileErrorCode,
  path: string,
  detail = '',
): AppError {
  // A name that is not UTF-8 is listed with U+FFFD, and the server knows no such name.
  const isUndecodable =
    code === 'remotePathNotFound' && path.includes('\ufffd');
  return new AppError(
    isUndecodable ? 'remoteNameNotUtf8' : code,
    `File operation failed: ${code}`,
    { name: getBaseName(path), detail },
  );
}

/** For optional information: a refusal yields `null`, and a lost connection still rejects. */
export function ignoreRefusal(error: unknown): null {
  if (hasErrorCode(error, 'connectionLost')) {
    throw error;
  }
  return null;
}

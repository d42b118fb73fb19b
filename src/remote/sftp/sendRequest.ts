import { AppError, getErrorMessage } from '../../utils/errors';
import { createFileError, type FileErrorCode } from '../../utils/fileErrors';

export const STATUS_END_OF_FILE = 1;
const STATUS_UNSUPPORTED = 8;

const ERROR_CODES_BY_STATUS: Record<number, FileErrorCode> = {
  2: 'remotePathNotFound',
  3: 'remotePermissionDenied',
  14: 'remoteDiskFull',
  15: 'remoteDiskFull',
};

/** `undefined` unless `error` is a reply from the server. */
export function getStatusCode(error: unknown): number | undefined {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'number' ? code : undefined;
}

/** Adapts one ssh2 request about `path`. `failureCode` names a status that gives no cause. */
export function sendRequest<Result = void>(
  path: string,
  send: (callback: (error?: Error | null, result?: Result) => void) => void,
  failureCode: FileErrorCode = 'remoteOperationRefused',
): Promise<Result> {
  return new Promise((resolve, reject) => {
    try {
      send((error, result) => {
        const status = getStatusCode(error);
        if (!error) {
          resolve(result as Result);
        } else if (status === STATUS_UNSUPPORTED) {
          reject(new AppError('sftpRequestUnsupported', error.message));
        } else if (status === undefined) {
          reject(new AppError('connectionLost', error.message));
        } else {
          const code = ERROR_CODES_BY_STATUS[status] ?? failureCode;
          reject(createFileError(code, path, error.message));
        }
      });
    } catch (error) {
      // ssh2 throws for an extension that the server did not announce.
      reject(new AppError('sftpRequestUnsupported', getErrorMessage(error)));
    }
  });
}

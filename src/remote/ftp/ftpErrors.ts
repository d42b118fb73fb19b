import { FTPError } from 'basic-ftp';
import type { FtpOptions } from '../../platform/remote/fileSystem';
import { AppError, getErrorMessage } from '../../utils/errors';
import { formatAddress } from '../../utils/formatAddress';
import { createFileError, type FileErrorCode } from '../../utils/fileErrors';

/** Reply 550 covers nearly every refusal, so the cause comes from its text. */
const REPLY_PATTERNS: [FileErrorCode, RegExp][] = [
  ['remoteDiskFull', /^[45]52|no space left|quota exceeded/i],
  ['remotePathNotFound', /no such file|not found|cannot find|not exist/i],
  ['remotePermissionDenied', /denied|not permitted/i],
  ['remoteWriteFailed', /^451|too large/i],
];

/** The last line of a reply, without its code. */
function getReplyText(error: FTPError): string {
  return error.message.slice(error.message.lastIndexOf('\n') + 1).slice(4);
}

/** For `catch`: a negative reply yields `null`. */
export function ignoreNegativeReply(error: unknown): null {
  // 421 announces that the server is closing the connection.
  if (error instanceof FTPError && error.code !== 421) {
    return null;
  }
  throw error;
}

export function classifyCommandError(error: unknown, path: string): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const message = getErrorMessage(error);
  if (
    /^425|open data connection|transfer strategies|PASV returned/.test(message)
  ) {
    return new AppError(
      'ftpDataConnectionFailed',
      'The data connection failed',
    );
  }
  // 421 and 426 report a closed control or data connection.
  if (error instanceof FTPError && ![421, 426].includes(error.code)) {
    const match = REPLY_PATTERNS.find(([, pattern]) => pattern.test(message));
    return createFileError(
      match?.[0] ?? 'remoteOperationRefused',
      path,
      getReplyText(error),
    );
  }
  return message.startsWith('Invalid command')
    ? new AppError('fileNameInvalid', 'path contains CR, LF or NUL')
    : new AppError('connectionLost', message);
}

export function classifyLoginError(
  error: unknown,
  options: FtpOptions,
): AppError {
  const params = {
    address: formatAddress(options),
    username: options.username,
  };
  if (!(error instanceof FTPError)) {
    return new AppError('loginInterrupted', getErrorMessage(error), params);
  }
  const message = `The FTP login failed with reply ${error.code}`;
  const detail = getReplyText(error);
  if (/\b(TLS|SSL|encryption)\b/i.test(error.message)) {
    return new AppError('ftpNeedsTls', message, params);
  }
  // Servers also answer 530 when an account has too many connections.
  return error.code === 530 && !/maximum|too many|already/i.test(detail)
    ? new AppError('wrongPassword', message, params)
    : new AppError('ftpLoginRefused', message, { ...params, detail });
}

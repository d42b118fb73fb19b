import type { en } from '../i18n/en';

/** Every code has a user-facing message, because the codes are the message keys. */
export type ErrorCode = keyof typeof en.errors;
export type ErrorParams = Record<string, string | number>;

/** `message` is for developers. Users see the translation of `code`, filled with `params`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const detail = getErrorMessage(error);
  return new AppError('unexpected', detail, { detail });
}

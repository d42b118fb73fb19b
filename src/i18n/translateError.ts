import type { TFunction } from 'i18next';
import { toAppError, type ErrorCode } from '../utils/errors';

export function translateError(t: TFunction, error: unknown): string {
  const { code, params } = toAppError(error);
  return t(`errors.${code}`, { replace: params });
}

/** Translates a form error whose message was made by `toFieldError`. */
export function translateFieldError(
  t: TFunction,
  error: { message?: string } | undefined,
): string | undefined {
  return error && t(`errors.${error.message as ErrorCode}`);
}

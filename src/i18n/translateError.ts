import type { TFunction } from 'i18next';
import { toAppError } from '../utils/errors';

export function translateError(t: TFunction, error: unknown): string {
  const { code, params } = toAppError(error);
  return t(`errors.${code}`, { replace: params });
}

import { AppError } from '../../utils/errors';

/** Accepts 3 or 6 hex digits with an optional "#". Returns `#RRGGBB`. */
export function parseAccent(text: string): string {
  const digits = text.trim().replace(/^#\s*/, '').toUpperCase();
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) {
    throw new AppError(
      'accentInvalid',
      'text is not 3 or 6 hexadecimal digits',
    );
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

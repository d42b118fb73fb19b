import { z } from 'zod';
import type { ErrorCode } from './errors';

/** Zod check options whose message is an error code, for `FormTextField` to translate. */
export function toFieldError(code: ErrorCode): { error: ErrorCode } {
  return { error: code };
}

/** Removes zero-width and bidirectional marks, which arrive with text copied from chats and web pages. */
export function stripInvisibleCharacters(text: string): string {
  return text.replace(
    /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g,
    '',
  );
}

// Underscores are not valid in DNS host names, but container and LAN names use them.
const DNS_LABEL = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;
const MAX_HOSTNAME_LENGTH = 253;
const ipv4Schema = z.ipv4();
const ipv6Schema = z.ipv6();

/** Expects lower case. An IPv6 address has no brackets and may have a zone. */
export function isValidHostname(hostname: string): boolean {
  if (hostname.includes(':')) {
    return ipv6Schema.safeParse(hostname.replace(/%[\w.-]+$/, '')).success;
  }
  if (/^[\d.]+$/.test(hostname)) {
    return ipv4Schema.safeParse(hostname).success;
  }
  const labels = hostname.replace(/\.$/, '').split('.');
  return (
    hostname.length <= MAX_HOSTNAME_LENGTH &&
    labels.every(label => DNS_LABEL.test(label))
  );
}

export function normalizeHostname(text: string): string {
  return stripInvisibleCharacters(text)
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/^\[(.*)\]$/, '$1');
}

export const hostnameFieldSchema = z
  .string()
  .overwrite(normalizeHostname)
  .min(1, toFieldError('hostnameRequired'))
  .refine(isValidHostname, toFieldError('hostnameInvalid'));

export function createPortFieldSchema(minPort: number, code: ErrorCode) {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .refine(
      text =>
        /^\d+$/.test(text) && Number(text) >= minPort && Number(text) <= 65535,
      toFieldError(code),
    )
    .transform(Number);
}

export const portFieldSchema = createPortFieldSchema(1, 'portInvalid');

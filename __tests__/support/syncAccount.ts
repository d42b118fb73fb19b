import { randomUUID } from 'node:crypto';

export const ACCOUNT_PASSWORD = 'account-password';
export const PASSPHRASE = 'cangrejo ermitaño';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

import { Buffer } from 'buffer';
import { decryptText, encryptText, importAesKey } from '../../utils/aesGcm';
import type { DocumentPath, SyncDocument } from './syncDocument';

const PBKDF2_ITERATION_COUNT = 200_000;
const KEY_BITS = 256;
const SALT_BYTES = 16;

/** Authenticated with the ciphertext, so that a blob cannot be moved, replayed as newer, or marked deleted. */
interface BlobBinding extends Pick<SyncDocument, 'updatedAt' | 'deleted'> {
  path: DocumentPath;
}

export interface Cipher {
  encryptText(text: string, binding: BlobBinding): Promise<string>;
  /** `null` if the key or the binding differs, or the ciphertext was modified. */
  decryptText(ciphertext: string, binding: BlobBinding): Promise<string | null>;
}

export function generateSalt(): string {
  return Buffer.from(
    crypto.getRandomValues(new Uint8Array(SALT_BYTES)),
  ).toString('base64');
}

/** Keyboards differ in how they encode accents, and add a space after a suggested word. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

/** `salt` and the result are base64. */
export async function deriveKey(
  passphrase: string,
  salt: string,
): Promise<string> {
  const keyMaterial = await crypto.subtle.importKey(
    'raw',
    Buffer.from(normalizePassphrase(passphrase)),
    'PBKDF2',
    false,
    ['deriveBits'],
  );
  const bits = await crypto.subtle.deriveBits(
    {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: Buffer.from(salt, 'base64'),
      iterations: PBKDF2_ITERATION_COUNT,
    },
    keyMaterial,
    KEY_BITS,
  );
  return Buffer.from(bits).toString('base64');
}

export async function createCipher(
  base64Key: string,
  accountId: string,
): Promise<Cipher> {
  const key = await importAesKey(base64Key);

  function encodeBinding({ path, updatedAt, deleted }: BlobBinding): string {
    return JSON.stringify([accountId, path, updatedAt, deleted]);
  }

  return {
    encryptText: (text, binding) =>
      encryptText(key, text, encodeBinding(binding)),
    decryptText: (ciphertext, binding) =>
      decryptText(key, ciphertext, encodeBinding(binding)).catch(() => null),
  };
}

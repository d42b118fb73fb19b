import { Buffer } from 'buffer';

/** The nonce size that GCM is designed for. */
const NONCE_BYTES = 12;

export type AesKey = Awaited<ReturnType<typeof importAesKey>>;

export function importAesKey(base64Key: string) {
  const keyBytes = Buffer.from(base64Key, 'base64');
  return crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
}

/** Returns base64 of a fresh nonce, the ciphertext and its tag. */
export async function encryptText(
  key: AesKey,
  text: string,
  associatedData: string,
): Promise<string> {
  const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv: nonce, additionalData: Buffer.from(associatedData) },
    key,
    Buffer.from(text),
  );
  return Buffer.concat([nonce, new Uint8Array(ciphertext)]).toString('base64');
}

/** Rejects unless `key` and `associatedData` are the ones that `encryptText` was given. */
export async function decryptText(
  key: AesKey,
  encryptedText: string,
  associatedData: string,
): Promise<string> {
  const bytes = Buffer.from(encryptedText, 'base64');
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const plaintext = await crypto.subtle.decrypt(
    { name: 'AES-GCM', iv: nonce, additionalData: Buffer.from(associatedData) },
    key,
    bytes.subarray(NONCE_BYTES),
  );
  return Buffer.from(plaintext).toString('utf8');
}

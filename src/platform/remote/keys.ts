/** Five times the size of a 16,384-bit RSA key. */
export const MAX_KEY_TEXT_BYTES = 64 * 1024;

export interface KeyPair {
  type: 'ed25519' | 'rsa' | 'ecdsa';
  /** One `authorized_keys` line. */
  publicKey: string;
  fingerprintSha256: string;
  /** Decrypted, because the passphrase KDF is too slow to run per connection. */
  privateKey: string;
}

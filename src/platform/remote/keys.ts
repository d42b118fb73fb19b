export interface KeyPair {
  type: 'ed25519' | 'rsa' | 'ecdsa';
  /** One `authorized_keys` line. */
  publicKey: string;
  fingerprintSha256: string;
  /** Decrypted, because the passphrase KDF is too slow to run per connection. */
  privateKey: string;
}

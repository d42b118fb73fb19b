import type { Algorithms, ServerHostKeyAlgorithm } from 'ssh2';

const HOST_KEY_ALGORITHMS: ServerHostKeyAlgorithm[] = [
  'ssh-ed25519',
  'ecdsa-sha2-nistp256',
  'ecdsa-sha2-nistp384',
  'ecdsa-sha2-nistp521',
  'rsa-sha2-512',
  'rsa-sha2-256',
  'ssh-rsa',
];

export function selectAlgorithms(trustedKeyAlgorithm?: string): Algorithms {
  // One `ssh-rsa` key serves three signature algorithms.
  const usesTrustedKey = (algorithm: string) =>
    algorithm.replace(/^rsa-sha2-\d+$/, 'ssh-rsa') === trustedKeyAlgorithm;
  return {
    serverHostKey: [
      ...HOST_KEY_ALGORITHMS.filter(usesTrustedKey),
      ...HOST_KEY_ALGORITHMS.filter(algorithm => !usesTrustedKey(algorithm)),
    ],
    // Hermes has no WebAssembly for ssh2's chacha20-poly1305, and no zlib.
    cipher: [
      'aes128-gcm@openssh.com',
      'aes256-gcm@openssh.com',
      'aes128-ctr',
      'aes192-ctr',
      'aes256-ctr',
    ],
    compress: ['none'],
  };
}

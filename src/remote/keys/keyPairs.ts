import { utils } from 'ssh2';
import type { KeyPair } from '../../platform/remote/keys';
import { AppError } from '../../utils/errors';
import { computeFingerprint } from './fingerprint';

export async function importKeyPair(privateKey: string): Promise<KeyPair> {
  const key = utils.parseKey(privateKey);
  if (key instanceof Error) {
    throw new AppError('keyDamaged', key.message);
  }
  const blob = key.getPublicSSH();
  return {
    type:
      key.type === 'ssh-ed25519'
        ? 'ed25519'
        : key.type === 'ssh-rsa'
          ? 'rsa'
          : 'ecdsa',
    publicKey: `${key.type} ${blob.toString('base64')} ${key.comment}`.trim(),
    fingerprintSha256: computeFingerprint(blob),
    privateKey,
  };
}

export async function generateKeyPair(comment: string): Promise<KeyPair> {
  return importKeyPair(
    utils.generateKeyPairSync('ed25519', { comment }).private,
  );
}

import { createHash } from 'crypto';

/** Matches `ssh-keygen -l`. `publicKeyBlob` is in the SSH wire format. */
export function computeFingerprint(publicKeyBlob: Uint8Array): string {
  const digest = createHash('sha256').update(publicKeyBlob).digest('base64');
  return `SHA256:${digest.replace(/[=]+$/, '')}`;
}

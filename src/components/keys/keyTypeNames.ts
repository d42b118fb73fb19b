import type { SshKey } from '../../services/keys/createKeyService';

export const KEY_TYPE_NAMES: Record<SshKey['type'], string> = {
  ed25519: 'Ed25519',
  rsa: 'RSA',
  ecdsa: 'ECDSA',
};

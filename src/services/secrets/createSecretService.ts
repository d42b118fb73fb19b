import type { SecureStorage } from '../../platform/security';

/** The owner is a host, an SSH key, an agent, a database connection, a sync account and a terminal tab, respectively. */
export type SecretKind =
  | 'password'
  | 'privateKey'
  | 'apiKey'
  | 'dbPassword'
  | 'syncKey'
  | 'composeDraft';

export interface SecretService {
  getSecret(kind: SecretKind, ownerId: string): Promise<string | null>;
  setSecret(kind: SecretKind, ownerId: string, secret: string): Promise<void>;
  deleteSecret(kind: SecretKind, ownerId: string): Promise<void>;
}

export function createSecretService(
  secureStorage: SecureStorage,
): SecretService {
  const getKey = (kind: SecretKind, ownerId: string) => `v1.${kind}.${ownerId}`;
  return {
    getSecret: (kind, ownerId) => secureStorage.getItem(getKey(kind, ownerId)),
    setSecret: (kind, ownerId, secret) =>
      secureStorage.setItem(getKey(kind, ownerId), secret),
    deleteSecret: (kind, ownerId) =>
      secureStorage.removeItem(getKey(kind, ownerId)),
  };
}

import type { SecretService } from '../secrets/createSecretService';
import type { StorageService } from '../storage/createStorageService';
import { hostSchema, type Host } from './hostSchema';

export type Endpoint = Pick<Host, 'protocol' | 'hostname' | 'port'>;

export interface SavedPassword {
  password: string;
  /** What the user entered it for. `undefined` if that record is unreadable. */
  endpoint: Endpoint | undefined;
}

const passwordEndpointSchema = hostSchema.pick({
  id: true,
  protocol: true,
  hostname: true,
  port: true,
});

export function isSameEndpoint(
  first: Endpoint | undefined,
  second: Endpoint,
): boolean {
  return (
    first?.protocol === second.protocol &&
    first.hostname === second.hostname &&
    first.port === second.port
  );
}

/**
 * Keeps each host's password with the endpoint that it was entered for. The endpoints are never
 * synced, so a change from another device cannot redirect a password.
 */
export async function createPasswordStore(
  storage: StorageService,
  secrets: SecretService,
) {
  const endpoints = await storage.openCollection({
    name: 'passwordEndpoints',
    schema: passwordEndpointSchema,
  });
  return {
    async getPassword(hostId: string): Promise<SavedPassword | null> {
      const password = await secrets.getSecret('password', hostId);
      return password === null
        ? null
        : { password, endpoint: endpoints.getRecord(hostId) };
    },
    async savePassword(host: Host, password: string): Promise<void> {
      await secrets.setSecret('password', host.id, password);
      await endpoints.saveRecord(host);
    },
    /** Follows an edit made on this device, unless a synced change is still unconfirmed. */
    async moveEndpoint(previous: Host, current: Host): Promise<void> {
      if (
        !isSameEndpoint(previous, current) &&
        isSameEndpoint(endpoints.getRecord(previous.id), previous)
      ) {
        await endpoints.saveRecord(current);
      }
    },
    async deletePassword(hostId: string): Promise<void> {
      await secrets.deleteSecret('password', hostId);
      await endpoints.deleteRecord(hostId);
    },
  };
}

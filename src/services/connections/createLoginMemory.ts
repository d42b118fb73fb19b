import { z } from 'zod';
import type { HostKey } from '../../platform/remote/ssh';
import { formatAddress } from '../../utils/formatAddress';
import type { Host } from '../hosts/hostSchema';
import type { StorageService } from '../storage/createStorageService';

const knownHostKeySchema = z.object({
  id: z.string(),
  hostId: z.string(),
  algorithm: z.string(),
  fingerprintSha256: z.string(),
  trustedAt: z.number(),
});

const loginHintsSchema = z.object({
  id: z.string(),
  isPasswordSufficient: z.boolean().optional(),
  /** Used when the host's own key is not on this device. Changing `keyId` would break the device that has it. */
  fallbackKeyId: z.string().optional(),
});

type LoginHints = Omit<z.infer<typeof loginHintsSchema>, 'id'>;
export type LoginMemory = Awaited<ReturnType<typeof createLoginMemory>>;

/** What this device has learned from earlier logins. None of it is synced. */
export async function createLoginMemory(storage: StorageService) {
  const [knownKeys, hints] = await Promise.all([
    storage.openCollection({
      name: 'knownHostKeys',
      schema: knownHostKeySchema,
    }),
    storage.openCollection({ name: 'loginHints', schema: loginHintsSchema }),
  ]);
  const getKnownKeyId = (host: Host) =>
    `${host.id} ${formatAddress(host).toLowerCase()}`;

  return {
    getTrustedKey: (host: Host): HostKey | undefined =>
      knownKeys.getRecord(getKnownKeyId(host)),
    trustKey: (host: Host, hostKey: HostKey) =>
      knownKeys.saveRecord({
        ...hostKey,
        id: getKnownKeyId(host),
        hostId: host.id,
        trustedAt: Date.now(),
      }),
    getHints: (hostId: string): LoginHints => hints.getRecord(hostId) ?? {},
    updateHints: (hostId: string, changes: LoginHints) =>
      hints.saveRecord({ ...hints.getRecord(hostId), ...changes, id: hostId }),
    async deleteHostRecords(hostId: string): Promise<void> {
      const hostKeys = knownKeys
        .listRecords()
        .filter(key => key.hostId === hostId);
      await knownKeys.deleteRecords(hostKeys.map(key => key.id));
      await hints.deleteRecord(hostId);
    },
  };
}

import type { Services } from '../../src/createServices';
import { createLoginMemory } from '../../src/services/connections/createLoginMemory';
import type { HostFields } from '../../src/services/hosts/hostSchema';
import type { SeedHost } from './SeedHost';

export const DEFAULT_HOST_FIELDS: Omit<HostFields, 'name'> = {
  hostname: 'server.invalid',
  port: 22,
  protocol: 'ssh',
  username: 'crab',
  authMethod: 'password',
  keyId: null,
  groupId: null,
  jumpHostId: null,
  pinned: false,
  defaultPath: '',
  keepShellRunning: false,
};

function findByName<Named extends { name: string }>(
  collection: { listRecords(): Named[] },
  name: string,
): Named | undefined {
  return collection.listRecords().find(record => record.name === name);
}

/** Saves hosts through the app's services. Returns their ids by name. */
export async function seedHosts(
  { storage, groups, hosts, keys }: Services,
  seeds: SeedHost[],
): Promise<Record<string, string>> {
  const loginMemory = await createLoginMemory(storage);
  const hostIds: Record<string, string> = {};
  const keyIds: Record<string, string> = {};
  for (const seed of seeds) {
    const { password, privateKey, trustedKey, group, jumpHost, ...rest } = seed;
    const fields = { ...DEFAULT_HOST_FIELDS, ...rest };
    if (privateKey) {
      const keyImport = { label: `${seed.name} key`, keyText: privateKey };
      keyIds[privateKey] ??= (await keys.importKey(keyImport)).id;
      fields.keyId = keyIds[privateKey];
      fields.authMethod = 'key';
    }
    if (group) {
      fields.groupId = (
        findByName(groups.collection, group) ??
        (await groups.createGroup(group))
      ).id;
    }
    if (jumpHost) {
      fields.jumpHostId = findByName(hosts.collection, jumpHost)!.id;
    }
    const host = await hosts.createHost(fields, password);
    if (trustedKey) {
      await loginMemory.trustKey(host, trustedKey);
    }
    hostIds[seed.name] = host.id;
  }
  return hostIds;
}

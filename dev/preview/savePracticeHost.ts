import type { Services } from '../../src/createServices';
import type { PreviewConfig } from './config';
import type { SeedHost } from './SeedHost';
import { seedHosts } from './seedHosts';

/** A digest, because `value` holds passwords. */
async function computeDigest(value: unknown): Promise<string> {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
}

async function saveHost(services: Services, seed: SeedHost, hostId?: string) {
  if (hostId && services.hosts.getHost(hostId)) {
    await services.hosts.updateHost(hostId, { port: seed.port }, seed.password);
    return hostId;
  }
  return (await seedHosts(services, [seed]))[seed.name]!;
}

/** Saves the practice host on the first launch, and again when its logins have changed. */
export async function savePracticeHost(
  { profile, practiceHost, practiceDatabases = [] }: PreviewConfig,
  getServices: () => Promise<Services>,
): Promise<void> {
  const key = `${profile}.practiceHost`;
  const saved = JSON.parse(localStorage.getItem(key) ?? '{}');
  const digest = await computeDigest([practiceHost, practiceDatabases]);
  if (!practiceHost || saved.digest === digest) {
    return;
  }
  const services = await getServices();
  // A locked app stores no secret until it is unlocked, and it cannot be unlocked before it starts.
  if (services.lock.store.getState().isLocked) {
    return;
  }
  const hostId = await saveHost(services, practiceHost, saved.hostId);
  for (const { password, ...fields } of practiceDatabases) {
    await services.databases.saveConnection(
      { ...fields, hostId, viaTunnel: true },
      password,
      `practice-${fields.engine}`,
    );
  }
  localStorage.setItem(key, JSON.stringify({ hostId, digest }));
}

import type { Services } from '../../src/createServices';
import type { PreviewConfig } from './config';
import type { SeedHost } from './SeedHost';
import { seedHosts } from './seedHosts';

interface SavedHost {
  hostId?: string;
  /** Changes whenever the practice server's logins do. */
  port?: number;
}

async function saveHost(services: Services, seed: SeedHost, hostId?: string) {
  const { password } = seed;
  if (hostId && services.hosts.getHost(hostId)) {
    await services.hosts.updateHost(hostId, { port: seed.port }, password);
    return hostId;
  }
  return (await seedHosts(services, [{ ...seed, password }]))[seed.name];
}

/** Saves each practice host once, and updates it when its server has been set up anew. */
export async function savePracticeHosts(
  { profile, practiceHosts = [] }: PreviewConfig,
  getServices: () => Promise<Services>,
): Promise<void> {
  for (const seed of practiceHosts) {
    const key = `${profile}.practiceHost.${seed.name}`;
    const saved: SavedHost = JSON.parse(localStorage.getItem(key) ?? '{}');
    if (saved.port !== seed.port) {
      const hostId = await saveHost(await getServices(), seed, saved.hostId);
      localStorage.setItem(key, JSON.stringify({ hostId, port: seed.port }));
    }
  }
}

import type { HostKey } from '../../src/platform/remote/ssh';
import type { HostFields } from '../../src/services/hosts/hostSchema';

export interface SeedHost extends Partial<HostFields> {
  name: string;
  password?: string;
  /** Imported as an SSH key, which the host then uses. */
  privateKey?: string;
  trustedKey?: HostKey;
  /** The name of a group, which is created if needed. */
  group?: string;
  /** The name of a host that is seeded earlier. */
  jumpHost?: string;
}

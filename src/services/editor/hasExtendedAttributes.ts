import { getParentPath } from '../../utils/remotePath';
import type { ConnectionService } from '../connections/createConnectionService';
import type { HostService } from '../hosts/createHostService';

/** A login shell whose rc file hangs must not block a save. */
const PROBE_TIMEOUT_MS = 10_000;

/** `ls` marks an ACL with `+`, and macOS marks extended attributes with `@`. `$2` is the directory. */
const PROBE_SCRIPT = `
get_selinux_type() { stat -c %C "$1" | cut -d: -f3; }
ls -ld "$1" "$2/." | grep -Eq '^.{10}[+@]' ||
  [ -n "$(getfattr "$1")" ] ||
  [ "$(get_selinux_type "$1")" != "$(get_selinux_type "$2/.")" ]
`;

/**
 * Whether a new sibling of `path` could differ from it in its ACL, SELinux type or other extended
 * attributes. SFTP and FTP do not expose them, so it is `false` on a host that runs no commands.
 */
export async function hasExtendedAttributes(
  {
    hosts,
    connections,
  }: { hosts: HostService; connections: ConnectionService },
  hostId: string,
  path: string,
): Promise<boolean> {
  if (hosts.getHost(hostId)?.protocol !== 'ssh') {
    return false;
  }
  const lease = connections.acquireLease(hostId);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const { exitCode } = await lease.runCommand(
      { script: PROBE_SCRIPT, args: [path, getParentPath(path)] },
      { signal: controller.signal },
    );
    return exitCode === 0;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
    lease.release();
  }
}

import type { ConnectionLease } from '../connections/types';
import { parseProcesses } from './parseProcesses';
import { parseLoadAverages, parseUptime } from './parseUptime';
import { parseDisks, parseMemory, parseSwap } from './parseUsage';
import type { ServerSnapshot } from './types';

/**
 * Prints five sections, each ended by a NUL byte. `df` blocks on a dead network mount, so after a
 * timeout it lists local disks only. On Linux, `ps` reports a process's lifetime average of CPU
 * use, so procps's `top` comes first.
 */
const SNAPSHOT_SCRIPT = `export LC_ALL=C PATH="$PATH:/usr/sbin:/sbin"
exec 2>/dev/null
cat /proc/uptime /proc/loadavg || uptime
printf '\\0'
getconf _NPROCESSORS_ONLN || nproc
printf '\\0'
cat /proc/meminfo || { sysctl hw.memsize && vm_stat; }
printf '\\0'
timeout -s KILL 3 df -Pk || df -Pkl || df -Pk
printf '\\0'
top -bcn1 -w 200 -o %CPU | grep -A 20 'PID.*%CPU.*COMMAND *$' ||
  ps -Ao pid,user,pcpu,rss,args | { read -r header && echo "$header" && sort -rnk3 | head -n 20; } ||
  ps -o pid,user,rss,args || ps`;

export function parseServerSnapshot(output: string): ServerSnapshot {
  const [uptime = '', cpuCount = '', memory = '', disks = '', processes = ''] =
    output.split('\0');
  return {
    uptimeSeconds: parseUptime(uptime),
    loadAverages: parseLoadAverages(uptime),
    cpuCount: Number(cpuCount) || null,
    memory: parseMemory(memory),
    swap: parseSwap(memory),
    disks: parseDisks(disks),
    processes: parseProcesses(processes),
  };
}

export async function fetchServerSnapshot(
  lease: ConnectionLease,
  signal?: AbortSignal,
): Promise<ServerSnapshot> {
  const { stdout } = await lease.runCommand(
    { script: SNAPSHOT_SCRIPT },
    { signal },
  );
  return parseServerSnapshot(stdout);
}

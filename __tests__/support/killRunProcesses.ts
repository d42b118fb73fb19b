import type { SshServer } from '../../dev/servers/sshServer';

/** As a power cut does: all are halted first, so that none can record another's end. */
export function killRunProcesses(server: SshServer, runId: string) {
  if (!/^[0-9a-f-]{36}$/.test(runId)) {
    throw new Error(`runId must be a UUID, but is "${runId}"`);
  }
  return server.runCommand(
    `pids=$(grep -ls "$1" /proc/[0-9]*/environ /proc/[0-9]*/cmdline | cut -d / -f 3 | grep -vx $$)
    kill -STOP $pids; kill -KILL $pids; true`,
    [runId],
  );
}

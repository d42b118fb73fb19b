// Finds every process that a server started, daemons included. Linux only.
//
// The tag is a random value of RLIMIT_LOCKS, a limit that Linux no longer enforces. Unlike a
// process group or an environment variable, it survives setsid and `env -i`, and reading it from
// /proc needs no ptrace permission, which root lacks in a container.
import { randomInt } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { findProgram } from './programs';

export interface ProcessEntry {
  pid: number;
  parentPid: number;
}

export function createProcessTag(): number {
  return randomInt(2 ** 32, 2 ** 47);
}

/** Wraps `command` so that it carries `tag` and gets SIGTERM if this process dies. */
export function buildTaggedCommand(tag: number, command: string[]): string[] {
  return [
    ...[findProgram('prlimit', 'util-linux'), `--locks=${tag}:`],
    ...[findProgram('setpriv', 'util-linux'), '--pdeathsig', 'TERM'],
    ...command,
  ];
}

function readTaggedProcess(pid: number, tag: number): ProcessEntry[] {
  try {
    if (!readFileSync(`/proc/${pid}/limits`, 'utf8').includes(` ${tag} `)) {
      return [];
    }
    const status = readFileSync(`/proc/${pid}/status`, 'utf8');
    const isZombie = /^State:\s+Z/m.test(status);
    const parentPid = Number(/^PPid:\s+(\d+)/m.exec(status)?.[1]);
    return isZombie ? [] : [{ pid, parentPid }];
  } catch {
    // The process exited after /proc was listed.
    return [];
  }
}

export function listTaggedProcesses(tag: number): ProcessEntry[] {
  return readdirSync('/proc')
    .filter(entry => /^\d+$/.test(entry))
    .flatMap(entry => readTaggedProcess(Number(entry), tag));
}

export function listDescendantPids(
  processes: ProcessEntry[],
  ancestorPid: number,
): number[] {
  return processes
    .filter(({ parentPid }) => parentPid === ancestorPid)
    .flatMap(({ pid }) => [pid, ...listDescendantPids(processes, pid)]);
}

export function killProcess(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
      throw error;
    }
  }
}

import { spawn } from 'node:child_process';
import {
  buildTaggedCommand,
  createProcessTag,
  killProcess,
  listDescendantPids,
  listTaggedProcesses,
} from './processTable';
import { SYSTEM_PATH, unprivilegedUser } from './unprivileged';
import { waitUntil } from './waitUntil';

/** How long a server may take to act on `stopSignal` before it gets SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 5_000;

export interface ProcessOptions {
  program: string;
  args: string[];
  cwd?: string;
  /** Nothing is inherited from this process. PATH defaults to `SYSTEM_PATH`. */
  environment?: Record<string, string | undefined>;
  /** Keeps root's uid, for a program that has to read the checkout. */
  runAsCurrentUser?: boolean;
  /** Polled with the stdout and stderr so far. */
  isReady(output: string): boolean | Promise<boolean>;
  startTimeoutMs?: number;
  /** Cancels the start. */
  signal?: AbortSignal;
  stopSignal?: NodeJS.Signals;
}

export interface ServerProcess {
  /** Stdout and stderr so far. */
  getOutput(): string;
  /** Kills the server and its children. Processes that detached from it run on until `stop`. */
  killAttachedProcesses(): Promise<void>;
  /** Ends the server and, on Linux, every process started under it. */
  stop(): Promise<void>;
}

/** Resolves once the server is ready. Rejects with its output if it exits first. */
export async function startProcess(
  options: ProcessOptions,
): Promise<ServerProcess> {
  const tag = createProcessTag();
  const isLinux = process.platform === 'linux';
  const command = [options.program, ...options.args];
  const [program, ...args] = isLinux
    ? buildTaggedCommand(tag, command)
    : command;
  const child = spawn(program!, args, {
    ...(options.runAsCurrentUser ? {} : unprivilegedUser),
    cwd: options.cwd ?? '/',
    env: { PATH: SYSTEM_PATH, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  let output = '';
  child.on('error', error => (output += error.message));
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }

  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const listProcesses = () => (isLinux ? listTaggedProcesses(tag) : []);

  async function killAttachedProcesses(): Promise<void> {
    const descendantPids = listDescendantPids(listProcesses(), child.pid!);
    child.kill('SIGKILL');
    descendantPids.forEach(killProcess);
    await waitUntil(hasExited);
  }

  async function stop(): Promise<void> {
    child.kill(options.stopSignal);
    await waitUntil(hasExited, { timeoutMs: SHUTDOWN_TIMEOUT_MS }).catch(() =>
      child.kill('SIGKILL'),
    );
    // Repeats, because a process can fork between the listing and the signal.
    await waitUntil(() => {
      const processes = listProcesses();
      processes.forEach(({ pid }) => killProcess(pid));
      return processes.length === 0;
    });
  }

  try {
    await waitUntil(
      () => {
        if (options.signal?.aborted) {
          throw new Error('signal was aborted');
        }
        if (hasExited()) {
          throw new Error(`Exited with ${child.exitCode ?? child.signalCode}`);
        }
        return options.isReady(output);
      },
      { timeoutMs: options.startTimeoutMs, description: 'isReady' },
    );
  } catch (cause) {
    await stop();
    throw new Error(`${options.program} did not start. ${cause}\n${output}`);
  }
  return { getOutput: () => output, killAttachedProcesses, stop };
}

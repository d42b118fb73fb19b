import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Debian reserves 65000-65533 and assigns none of them to an account. */
const SPARE_ID = 65022;

export const SYSTEM_PATH = '/usr/local/bin:/usr/bin:/bin';

const isRoot = process.getuid!() === 0;

/** Practice servers run as the current user, or under a spare uid if that user is root. */
export const unprivilegedUser = isRoot
  ? { uid: SPARE_ID, gid: SPARE_ID }
  : { uid: process.getuid!(), gid: process.getgid!() };

export interface RunOptions {
  cwd?: string;
  /** Nothing is inherited from this process. PATH defaults to `SYSTEM_PATH`. */
  environment?: Record<string, string>;
  stdin?: string | Uint8Array;
}

/** Resolves to stdout. Rejects, with stderr in the message, on a non-zero exit code. */
export async function runUnprivileged(
  program: string,
  args: string[],
  { cwd = '/', environment, stdin }: RunOptions = {},
): Promise<string> {
  const execution = promisify(execFile)(program, args, {
    ...unprivilegedUser,
    cwd,
    env: { PATH: SYSTEM_PATH, ...environment },
    maxBuffer: Infinity,
  });
  // EPIPE only means that the program exited without reading its input.
  execution.child.stdin?.on('error', () => undefined).end(stdin);
  return (await execution).stdout;
}

/** Creates a temporary directory that only the unprivileged user can read. */
export function createScratchDirectory(name: string): string {
  // Root's TMPDIR may be closed to the spare uid.
  const parent = isRoot ? '/tmp' : os.tmpdir();
  const directory = fs.mkdtempSync(path.join(parent, `paguro-${name}-`));
  fs.chownSync(directory, unprivilegedUser.uid, unprivilegedUser.gid);
  return fs.realpathSync(directory);
}

export async function removeScratchDirectory(directory: string): Promise<void> {
  // Tests leave read-only directories, which only root could empty as they are.
  await runUnprivileged('chmod', ['-R', 'u+rwX', directory]).catch(
    () => undefined,
  );
  fs.rmSync(directory, { recursive: true, force: true });
}

/** Creates `directory` and its missing parents, owned by the unprivileged user. */
export function createUnprivilegedDirectory(directory: string): void {
  if (!fs.existsSync(directory)) {
    createUnprivilegedDirectory(path.dirname(directory));
    fs.mkdirSync(directory);
    fs.chownSync(directory, unprivilegedUser.uid, unprivilegedUser.gid);
  }
}

/** Writes a file owned by the unprivileged user, creating its parent directories. */
export function writeUnprivilegedFile(
  filePath: string,
  content: string | Uint8Array,
  mode?: number,
): void {
  createUnprivilegedDirectory(path.dirname(filePath));
  fs.writeFileSync(filePath, content);
  fs.chownSync(filePath, unprivilegedUser.uid, unprivilegedUser.gid);
  if (mode !== undefined) {
    fs.chmodSync(filePath, mode);
  }
}

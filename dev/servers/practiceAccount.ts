import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildShellProfiles, type LoginShell } from './shellProfiles';
import { findLibrary, findProgram } from './support/programs';
import {
  createScratchDirectory,
  removeScratchDirectory,
  runUnprivileged,
  SYSTEM_PATH,
  unprivilegedUser,
  writeUnprivilegedFile,
} from './support/unprivileged';

export interface AccountOptions {
  username?: string;
  password?: string;
  shell?: LoginShell;
  prompt?: string;
  /** Added to every session's environment. */
  environment?: Record<string, string>;
  /** Prepended to PATH. Relative paths start at the home directory. */
  pathDirectories?: string[];
  /** A scratch directory that outlives the account, with its home and keys. */
  persistentDirectory?: string;
}

export type PracticeAccount = Awaited<ReturnType<typeof createPracticeAccount>>;

export function generatePassword(): string {
  return randomBytes(8).toString('hex');
}

/** Prefers the system's copy: the spare uid may be unable to read the rest of root's PATH. */
export function findSystemProgram(name: string, packageName?: string): string {
  return findProgram(name, packageName, SYSTEM_PATH.split(':'));
}

/** An account with a scratch home. It exists only for programs run with `nssEnvironment`. */
export async function createPracticeAccount(options: AccountOptions = {}) {
  const {
    username = 'crab',
    password = generatePassword(),
    shell = 'bash',
    prompt = 'practice$ ',
    pathDirectories = [],
  } = options;
  const nssWrapperPath = findLibrary('libnss_wrapper.so', 'libnss-wrapper');
  const shellPath = findSystemProgram(shell);
  const passwordHash = await runUnprivileged(
    findSystemProgram('openssl'),
    ['passwd', '-6', '-stdin'],
    { stdin: password },
  );

  const directory =
    options.persistentDirectory ?? createScratchDirectory('server');
  const homeDirectory = path.join(directory, 'home');
  const resolvePath = (filePath: string) =>
    path.resolve(homeDirectory, filePath);
  const nssEnvironment = {
    LD_PRELOAD: nssWrapperPath,
    NSS_WRAPPER_PASSWD: path.join(directory, 'passwd'),
    NSS_WRAPPER_GROUP: path.join(directory, 'group'),
  };
  const sessionEnvironment = {
    ...nssEnvironment,
    LANG: 'C.UTF-8',
    PATH: [...pathDirectories.map(resolvePath), SYSTEM_PATH].join(':'),
    TMUX_TMPDIR: directory,
    // Otherwise fish uses /tmp/fish.USERNAME, which another uid may own.
    XDG_RUNTIME_DIR: directory,
    ...options.environment,
  };

  /** Returns the absolute path. Relative paths start at the home directory. */
  function writeFile(
    filePath: string,
    content: string | Uint8Array,
    mode?: number,
  ): string {
    writeUnprivilegedFile(resolvePath(filePath), content, mode);
    return resolvePath(filePath);
  }

  /** Runs an sh script in the home directory, with `args` as "$1" and so on. Resolves to stdout. */
  function runCommand(script: string, args: string[] = []): Promise<string> {
    return runUnprivileged('/bin/sh', ['-c', script, 'sh', ...args], {
      cwd: homeDirectory,
      environment: {
        HOME: homeDirectory,
        USER: username,
        SHELL: shellPath,
        ...sessionEnvironment,
      },
    });
  }

  const { uid, gid } = unprivilegedUser;
  writeFile(
    nssEnvironment.NSS_WRAPPER_PASSWD,
    `${username}:${passwordHash.trim()}:${uid}:${gid}::${homeDirectory}:${shellPath}\n` +
      'root:*:0:0::/nonexistent:/bin/false\n',
  );
  writeFile(
    nssEnvironment.NSS_WRAPPER_GROUP,
    `${username}:x:${gid}:\nroot:x:0:\n`,
  );
  const profiles = buildShellProfiles(shell, prompt, sessionEnvironment.PATH);
  for (const [filePath, content] of Object.entries(profiles)) {
    writeFile(filePath, content);
  }

  return {
    username,
    password,
    prompt,
    /** Holds the home directory and the server's own files. */
    directory,
    homeDirectory,
    nssEnvironment,
    sessionEnvironment,
    resolvePath,
    writeFile,
    readFile: (filePath: string) => readFileSync(resolvePath(filePath), 'utf8'),
    runCommand,
    async remove(): Promise<void> {
      if (!options.persistentDirectory) {
        await removeScratchDirectory(directory);
      }
    },
  };
}

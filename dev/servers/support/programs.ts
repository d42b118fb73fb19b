import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Daemons live here, and an ordinary user's PATH often omits these directories. */
const SYSTEM_PROGRAM_DIRECTORIES = ['/usr/local/sbin', '/usr/sbin', '/sbin'];

export class MissingProgramError extends Error {
  constructor(name: string, packageName: string) {
    super(`${name} is not installed (package: ${packageName})`);
    this.name = 'MissingProgramError';
  }
}

function findFile(directories: string[], name: string, packageName: string) {
  const filePath = directories
    .map(directory => path.resolve(directory, name))
    .find(existsSync);
  if (!filePath) {
    throw new MissingProgramError(name, packageName);
  }
  return filePath;
}

/** Returns the program's absolute path, or throws `MissingProgramError`. */
export function findProgram(
  name: string,
  packageName = name,
  extraDirectories: string[] = [],
): string {
  const pathDirectories = (process.env.PATH ?? '').split(path.delimiter);
  return findFile(
    [...extraDirectories, ...pathDirectories, ...SYSTEM_PROGRAM_DIRECTORIES],
    name,
    packageName,
  );
}

/** Returns the shared library's absolute path, or throws `MissingProgramError`. */
export function findLibrary(name: string, packageName: string): string {
  const multiarchDirectories = readdirSync('/usr/lib')
    .filter(entry => entry.includes('-linux-'))
    .map(entry => `/usr/lib/${entry}`);
  return findFile(
    [...multiarchDirectories, '/usr/lib64', '/usr/lib', '/usr/local/lib'],
    name,
    packageName,
  );
}

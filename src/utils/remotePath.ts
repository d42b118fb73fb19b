// POSIX paths on a server. Every result is absolute and has no trailing slash.

/** The names from the root down, with `.` and `..` applied. */
export function splitPath(path: string): string[] {
  const names: string[] = [];
  for (const name of path.split('/')) {
    if (name === '..') {
      names.pop();
    } else if (name !== '' && name !== '.') {
      names.push(name);
    }
  }
  return names;
}

export function joinPath(...parts: string[]): string {
  return `/${splitPath(parts.join('/')).join('/')}`;
}

/** The root is its own parent. */
export function getParentPath(path: string): string {
  return joinPath(path, '..');
}

/** `/` for the root. */
export function getBaseName(path: string): string {
  return splitPath(path).pop() ?? '/';
}

/** `path` itself if it is absolute, and otherwise `path` under `directory`. */
export function resolvePath(directory: string, path: string): string {
  return path.startsWith('/') ? joinPath(path) : joinPath(directory, path);
}

/** Resolves a path as a user writes it: empty, `~`, `~/app` and `app` all start at `homeDirectory`. */
export function expandUserPath(homeDirectory: string, path: string): string {
  return resolvePath(homeDirectory, path.replace(/^~(?=\/|$)/, '.'));
}

/** Whether `path` is `directory` or lies under it. */
export function isWithinDirectory(directory: string, path: string): boolean {
  return directory === '/' || `${path}/`.startsWith(`${directory}/`);
}

/** Whether `name` denotes one entry inside a directory. */
export function isEntryName(name: string): boolean {
  return !/^\.{0,2}$|[/\0]/.test(name);
}

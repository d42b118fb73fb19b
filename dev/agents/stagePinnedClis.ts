import fs from 'node:fs';
import path from 'node:path';
import {
  createUnprivilegedDirectory,
  runUnprivileged,
} from '../servers/support/unprivileged';

const MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');

/** Hard links where possible: the CLIs take 800 MB. */
function cloneTree(source: string, destination: string): void {
  if (fs.statSync(source).isDirectory()) {
    createUnprivilegedDirectory(destination);
    for (const name of fs.readdirSync(source)) {
      cloneTree(path.join(source, name), path.join(destination, name));
    }
    return;
  }
  const { dev, mode } = fs.statSync(source);
  const isWorldReadable = (mode & 0o004) !== 0;
  try {
    if (isWorldReadable && dev === fs.statSync(path.dirname(destination)).dev) {
      fs.linkSync(source, destination);
      return;
    }
  } catch {
    // Two bind mounts of one device refuse links between them.
  }
  fs.copyFileSync(source, destination, fs.constants.COPYFILE_FICLONE);
  fs.chmodSync(destination, 0o755);
}

/** Returns `source` if the unprivileged user can reach it, and a clone in `directory` otherwise. */
async function makeReachable(
  source: string,
  directory: string,
): Promise<string> {
  const realPath = fs.realpathSync(source);
  try {
    await runUnprivileged('test', ['-x', realPath]);
    return realPath;
  } catch {
    const clonePath = path.join(directory, path.basename(realPath));
    fs.rmSync(clonePath, { recursive: true, force: true });
    createUnprivilegedDirectory(directory);
    cloneTree(realPath, clonePath);
    return clonePath;
  }
}

/** Resolves to the command line of each pinned CLI, for the unprivileged user. */
export async function stagePinnedClis(directory: string) {
  const [nodePath, claudePath, openaiDirectory] = await Promise.all([
    makeReachable(process.execPath, directory),
    makeReachable(
      path.join(MODULES_DIRECTORY, '@anthropic-ai/claude-code/bin/claude.exe'),
      directory,
    ),
    makeReachable(
      path.join(MODULES_DIRECTORY, '@openai'),
      path.join(directory, 'node_modules'),
    ),
  ]);
  return {
    claude: [claudePath],
    codex: [nodePath, path.join(openaiDirectory, 'codex/bin/codex.js')],
  };
}

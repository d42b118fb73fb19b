import type {
  DirectoryEntry,
  RemoteFileSystem,
} from '../../platform/remote/fileSystem';
import { hasErrorCode } from '../../utils/errors';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { expandUserPath } from '../../utils/remotePath';

const SORT_KEY_DIGIT_COUNT = 20;

/**
 * The absolute directory for a host's default directory or another path that a user wrote. One
 * that is missing or closed to the account gives the home directory, with `isFallback`.
 */
export async function resolveStartDirectory(
  fileSystem: RemoteFileSystem,
  userPath: string,
): Promise<{ path: string; isFallback: boolean }> {
  const homeDirectory = await fileSystem.getHomeDirectory();
  const path = expandUserPath(homeDirectory, userPath);
  try {
    if (
      path === homeDirectory ||
      (await fileSystem.getStat(path))?.type === 'directory'
    ) {
      return { path, isFallback: false };
    }
  } catch (error) {
    if (!hasErrorCode(error, 'remotePermissionDenied')) {
      throw error;
    }
  }
  return { path: homeDirectory, isFallback: true };
}

/** Directories first, then by name: case and accents are ignored, and `2` precedes `10`. */
export function sortEntries(entries: DirectoryEntry[]): DirectoryEntry[] {
  // Keys, because Hermes makes a native call for each comparison of an Intl.Collator.
  return entries
    .map(entry => {
      const rank = entry.type === 'directory' ? 0 : 1;
      const name = normalizeSearchText(entry.name).replace(/\d+/g, digits =>
        digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
      );
      return { entry, key: `${rank}${name}\0${entry.name}` };
    })
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ entry }) => entry);
}

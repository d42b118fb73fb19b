import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { DirectoryEntry } from '../platform/remote/fileSystem';
import { runWithFileSystem } from '../services/files/runWithFileSystem';
import type { Host } from '../services/hosts/hostSchema';
import { normalizeSearchText } from '../utils/normalizeSearchText';
import { joinPath } from '../utils/remotePath';
import { useBackButton } from './useBackButton';
import { useConnectionLease } from './useConnectionLease';
import { useDirectory } from './useDirectory';
import { useServices } from './useServices';

interface Options {
  initialPath: string | undefined;
  isFocused: boolean;
  onOpenFile(path: string): void;
}

/** The state of the Files screen: a directory that stays current, its filter and the way back. */
export function useFileBrowser(
  host: Host,
  { initialPath, isFocused, onOpenFile }: Options,
) {
  const { connections, files } = useServices();
  useConnectionLease(host.id);
  const [startPath] = useState(
    () => initialPath ?? files.getSessionPath(host.id) ?? host.defaultPath,
  );
  const directory = useDirectory(host.id, startPath);
  const { path, entries } = directory;
  const [previousPaths, setPreviousPaths] = useState<string[]>([]);
  const [filter, setFilter] = useState('');

  const matchingEntries = useMemo(() => {
    const searchTerm = normalizeSearchText(filter.trim());
    return searchTerm
      ? entries?.filter(entry =>
          normalizeSearchText(entry.name).includes(searchTerm),
        )
      : entries;
  }, [entries, filter]);

  useEffect(() => {
    if (path) {
      files.setSessionPath(host.id, path);
    }
  }, [files, host.id, path]);

  const reloadListing = useEffectEvent(() => entries && directory.reload());
  useEffect(() => {
    if (isFocused) {
      reloadListing();
      return files.subscribeToChanges(
        hostId => hostId === host.id && reloadListing(),
      );
    }
  }, [files, host.id, isFocused]);

  function showPath(nextPath: string | undefined, history: string[]): void {
    setPreviousPaths(history);
    setFilter('');
    directory.openPath(nextPath);
  }

  const openPath = (nextPath: string) =>
    showPath(
      nextPath,
      path && path !== nextPath ? [...previousPaths, path] : previousPaths,
    );

  useBackButton(
    () => showPath(previousPaths.at(-1), previousPaths.slice(0, -1)),
    isFocused && previousPaths.length > 0,
  );

  async function openEntry({ name, type }: DirectoryEntry): Promise<void> {
    const entryPath = joinPath(path ?? '/', name);
    const target =
      type === 'symlink'
        ? await runWithFileSystem(connections, host.id, fileSystem =>
            fileSystem.getStat(entryPath),
          )
        : { type };
    if (target?.type === 'directory') {
      openPath(entryPath);
    } else {
      onOpenFile(entryPath);
    }
  }

  return {
    directory,
    startPath,
    filter,
    setFilter,
    matchingEntries,
    openPath,
    openEntry,
  };
}

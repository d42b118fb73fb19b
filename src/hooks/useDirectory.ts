import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  resolveStartDirectory,
  sortEntries,
} from '../services/files/directories';
import { runWithFileSystem } from '../services/files/runWithFileSystem';
import { useConnectionStatus } from './useConnectionStatus';
import { useServices } from './useServices';

export type Directory = ReturnType<typeof useDirectory>;

/** Browses a host from `startPath`, which may be empty, relative or start with `~`. */
export function useDirectory(hostId: string, startPath: string) {
  const { connections } = useServices();
  const isConnected = useConnectionStatus(hostId).state === 'connected';
  const [openedPath, openPath] = useState<string>();

  const start = useQuery({
    queryKey: ['startDirectory', hostId, startPath],
    queryFn: () =>
      runWithFileSystem(connections, hostId, fileSystem =>
        resolveStartDirectory(fileSystem, startPath),
      ),
    gcTime: 0,
  });
  const path = openedPath ?? start.data?.path;

  const listing = useQuery({
    queryKey: ['directory', hostId, path],
    queryFn: () =>
      runWithFileSystem(connections, hostId, async fileSystem =>
        sortEntries(await fileSystem.listDirectory(path ?? '/')),
      ),
    enabled: path !== undefined,
    staleTime: 0,
    structuralSharing: false,
  });
  const activeQuery = path === undefined ? start : listing;

  const reloadAfterReconnect = useEffectEvent(() =>
    activeQuery.refetch({ cancelRefetch: false }),
  );
  useEffect(() => {
    if (isConnected) {
      reloadAfterReconnect();
    }
  }, [isConnected]);

  return {
    /** `undefined` until `startPath` is resolved. */
    path,
    entries: listing.data,
    error: activeQuery.error,
    /** `startPath` does not exist, so the home directory is shown. */
    isFallback: openedPath === undefined && !!start.data?.isFallback,
    openPath,
    async reload(): Promise<void> {
      await activeQuery.refetch();
    },
  };
}

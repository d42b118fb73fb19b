import { useEffect, useMemo, useRef, useState } from 'react';
import { createStandbyShell } from '../services/search/createStandbyShell';
import { searchProject } from '../services/search/searchProject';
import type { SearchRequest, SearchResult } from '../services/search/types';
import { useConnectionLease } from './useConnectionLease';
import { useServices } from './useServices';

export interface SearchState extends Omit<SearchResult, 'ending'> {
  request: SearchRequest;
  /** `null` while the search runs. */
  ending: SearchResult['ending'] | 'failed' | null;
  error?: unknown;
}

/** Runs one search at a time, and stops it on unmount. */
export function useProjectSearch(hostId: string) {
  const { connections } = useServices();
  const lease = useConnectionLease(hostId);
  const shell = useMemo(() => lease && createStandbyShell(lease), [lease]);
  useEffect(() => shell?.closeChannel, [shell]);
  const [search, setSearch] = useState<SearchState | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const stopSearch = () => controllerRef.current?.abort();

  function startSearch(request: SearchRequest): void {
    if (!shell) {
      return;
    }
    stopSearch();
    const controller = new AbortController();
    controllerRef.current = controller;
    const updateSearch = (changes: Partial<SearchState>) => {
      if (controllerRef.current === controller) {
        setSearch(current => current && { ...current, ...changes });
      }
    };

    setSearch({
      request,
      directory: '',
      matches: [],
      warning: null,
      ending: null,
    });
    connections.retryConnection(hostId);
    searchProject(shell, request, {
      signal: controller.signal,
      onProgress: updateSearch,
    }).then(updateSearch, error => updateSearch({ ending: 'failed', error }));
  }

  return {
    search,
    prepareSearch: () => shell?.prepareChannel(),
    startSearch,
    stopSearch,
  };
}

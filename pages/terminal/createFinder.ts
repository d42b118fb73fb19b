import { SearchAddon } from '@xterm/addon-search';
import type { Terminal } from '@xterm/xterm';
import type { PageAppearance } from '../../src/terminal/pageProtocol';
import { postViewState } from './pageEvents';

/** A new query scans the whole scrollback, which takes longer than a key press. */
const QUERY_DEBOUNCE_MS = 200;

export function createFinder(terminal: Terminal) {
  const addon = new SearchAddon();
  terminal.loadAddon(addon);
  let colors = { accentColor: '', matchColor: '' };
  let currentQuery = '';
  let debounceTimer: number | undefined;

  addon.onDidChangeResults(({ resultIndex, resultCount }) =>
    postViewState({ findResult: { index: resultIndex, count: resultCount } }),
  );

  function selectMatch(direction: 'older' | 'newer'): void {
    const decorations = {
      matchBackground: colors.matchColor,
      matchOverviewRuler: colors.matchColor,
      activeMatchBorder: colors.accentColor,
      activeMatchColorOverviewRuler: colors.accentColor,
    };
    if (direction === 'older') {
      addon.findPrevious(currentQuery, { decorations });
    } else {
      addon.findNext(currentQuery, { decorations });
    }
  }

  function endSearch(): void {
    clearTimeout(debounceTimer);
    currentQuery = '';
    addon.clearDecorations();
    terminal.clearSelection();
    postViewState({ findResult: null });
  }

  function findText(query: string, direction: 'older' | 'newer'): void {
    clearTimeout(debounceTimer);
    if (query === '') {
      endSearch();
    } else if (query === currentQuery) {
      selectMatch(direction);
    } else {
      currentQuery = query;
      debounceTimer = window.setTimeout(
        () => selectMatch(direction),
        QUERY_DEBOUNCE_MS,
      );
    }
  }

  return {
    findText,
    endSearch,
    isActive: () => currentQuery !== '',
    applyAppearance(appearance: PageAppearance): void {
      colors = appearance;
    },
  };
}

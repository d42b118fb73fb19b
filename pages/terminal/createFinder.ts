import { SearchAddon } from '@xterm/addon-search';
import type { Terminal } from '@xterm/xterm';
import type { PageAppearance } from '../../src/terminal/pageProtocol';
import { postViewState } from './pageEvents';

export function createFinder(terminal: Terminal) {
  const addon = new SearchAddon();
  terminal.loadAddon(addon);
  let colors = { accentColor: '', matchColor: '' };
  let isActive = false;

  addon.onDidChangeResults(({ resultIndex, resultCount }) =>
    postViewState({ findResult: { index: resultIndex, count: resultCount } }),
  );

  /** An empty `query` ends the search. */
  function findText(query: string, direction: 'older' | 'newer'): void {
    isActive = query !== '';
    if (!isActive) {
      addon.clearDecorations();
      terminal.clearSelection();
      postViewState({ findResult: null });
      return;
    }
    const decorations = {
      matchBackground: colors.matchColor,
      matchOverviewRuler: colors.matchColor,
      activeMatchBorder: colors.accentColor,
      activeMatchColorOverviewRuler: colors.accentColor,
    };
    if (direction === 'older') {
      addon.findPrevious(query, { decorations });
    } else {
      addon.findNext(query, { decorations });
    }
  }

  return {
    findText,
    isActive: () => isActive,
    applyAppearance(appearance: PageAppearance): void {
      colors = appearance;
    },
  };
}

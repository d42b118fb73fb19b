import {
  closeSearchPanel,
  findNext,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState, Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type {
  SearchRequest,
  SearchResult,
} from '../../src/services/editor/pageProtocol';

const MAX_MATCH_COUNT = 1_000;
/** Counting scans the document, so it waits for a pause in typing. */
const COUNT_DELAY_MS = 250;

function countMatches(state: EditorState): SearchResult {
  const query = getSearchQuery(state);
  const { from, to } = state.selection.main;
  const result = {
    isValid: query.valid || query.search === '',
    matchCount: 0,
    hasMoreMatches: false,
    selectedNumber: 0,
  };
  if (!query.valid) {
    return result;
  }
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    if (result.matchCount === MAX_MATCH_COUNT) {
      return { ...result, hasMoreMatches: true };
    }
    result.matchCount++;
    if (match.value.from === from && match.value.to === to) {
      result.selectedNumber = result.matchCount;
    }
  }
  return result;
}

/** The app draws the find bar. CodeMirror highlights matches only with a panel open, so it gets an empty one. */
export function createSearchExtension(
  onResult: (result: SearchResult) => void,
): Extension {
  let countTimer: ReturnType<typeof setTimeout> | undefined;
  return [
    search({
      // At the top, because a hidden bottom panel counts as covering the whole page when scrolling.
      createPanel: () => ({ dom: document.createElement('div'), top: true }),
      scrollToMatch: range => EditorView.scrollIntoView(range, { y: 'center' }),
    }),
    EditorView.updateListener.of(({ view, state, transactions }) => {
      if (transactions.length > 0 && searchPanelOpen(state)) {
        clearTimeout(countTimer);
        countTimer = setTimeout(
          () => onResult(countMatches(view.state)),
          COUNT_DELAY_MS,
        );
      }
    }),
  ];
}

/** Plain text is also searched as a regular expression, which scans a large file many times faster. */
function createQuery({
  search: text,
  replace,
  isRegex,
  isCaseSensitive,
}: SearchRequest): SearchQuery {
  return new SearchQuery({
    search: isRegex ? text : text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
    replace: isRegex ? replace : replace.replace(/\$/g, '$$$$'),
    regexp: true,
    literal: !isRegex,
    caseSensitive: isCaseSensitive,
  });
}

/** `null` ends the search. */
export function setSearch(
  view: EditorView,
  request: SearchRequest | null,
): void {
  if (request) {
    openSearchPanel(view);
    view.dispatch({ effects: setSearchQuery.of(createQuery(request)) });
  } else {
    closeSearchPanel(view);
  }
}

/** Selects the match at or after the selection, wrapping around. */
export function selectNearestMatch(view: EditorView): void {
  if (searchPanelOpen(view.state) && getSearchQuery(view.state).valid) {
    view.dispatch({ selection: { anchor: view.state.selection.main.from } });
    findNext(view);
  }
}

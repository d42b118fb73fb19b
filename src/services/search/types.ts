export const MAX_MATCH_COUNT = 1_000;

export interface SearchRequest {
  directory: string;
  query: string;
  isCaseSensitive: boolean;
  isRegex: boolean;
}

export interface SearchMatch {
  /** Relative to the result's `directory`. */
  path: string;
  line: number;
  text: string;
}

export interface SearchProgress {
  /** Absolute. */
  directory: string;
  matches: SearchMatch[];
}

export interface SearchResult extends SearchProgress {
  ending: 'complete' | 'limit' | 'cancelled';
  /** The program's first complaint about a file that it could not read. */
  warning: string | null;
}

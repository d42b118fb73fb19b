// The messages between the app and the editor page. After `open`, only changes cross the bridge.

export interface TextEdit {
  /** The JSON form of a CodeMirror `ChangeSet`. */
  changes: unknown;
  /** Epoch milliseconds. Edits that are close in time are undone together. */
  time: number;
}

export type SyntaxColorName =
  | 'background'
  | 'foreground'
  | 'selection'
  | 'comment'
  | 'keyword'
  | 'string'
  | 'constant'
  | 'entity'
  | 'variable'
  | 'tag';

export interface PageAppearance {
  isDark: boolean;
  colors: Record<SyntaxColorName, string>;
  cursorColor: string;
  fontSize: number;
  shouldWrapLines: boolean;
  /** The accessible name of the text. */
  label: string;
}

export interface SearchRequest {
  search: string;
  replace: string;
  isRegex: boolean;
  isCaseSensitive: boolean;
}

export interface SearchResult {
  isValid: boolean;
  matchCount: number;
  /** Counting stopped at `matchCount`. */
  hasMoreMatches: boolean;
  /** Starts at 1. It is 0 when the selection is not a counted match. */
  selectedNumber: number;
}

export interface EditHistory {
  initialText: string;
  /** Replayed over `initialText`, so that they can be undone. */
  edits: TextEdit[];
}

export interface PageDocument extends EditHistory {
  documentId: string;
  fileName: string;
  cursor: number;
}

export type EditorCommand =
  | 'undo'
  | 'redo'
  | 'indent'
  | 'cursorLeft'
  | 'cursorRight'
  | 'findNext'
  | 'findPrevious'
  | 'replaceNext'
  | 'replaceAll';

export type Shortcut = 'save' | 'find' | 'closeFind' | 'goToLine' | 'closeTab';

export type MessageToPage =
  | { type: 'configure'; appearance: PageAppearance }
  | { type: 'open'; document: PageDocument }
  | { type: 'show'; documentId: string }
  | { type: 'close'; documentId: string }
  | { type: 'command'; command: EditorCommand }
  | { type: 'insert'; text: string }
  | { type: 'goToLine'; line: number }
  | { type: 'search'; request: SearchRequest | null }
  | { type: 'focus' }
  | { type: 'blur' };

export type MessageFromPage =
  | { type: 'ready' }
  | { type: 'update'; documentId: string; cursor: number; edit?: TextEdit }
  | { type: 'language'; name: string }
  | { type: 'searchResult'; result: SearchResult }
  | { type: 'shortcut'; shortcut: Shortcut };

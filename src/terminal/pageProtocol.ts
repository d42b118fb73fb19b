// The JSON messages between the app and pages/terminal. The page imports this file, so it has no imports.

export const SCROLLBACK_LINE_COUNT = 10_000;

/** Sent by the terminal service. The page applies these in order, each after earlier output is parsed. */
export type SessionCommand =
  /** The page answers with `acknowledge`. While it parses a replay, it sends no query replies. */
  | { type: 'output'; base64: string; isReplay?: boolean }
  /** Clears the screen, the scrollback and every mode. */
  | { type: 'reset' }
  /** Leaves the alternate screen and resets modes, keeps the scrollback, and draws a rule for a new shell. */
  | { type: 'divider'; label: string }
  | {
      type: 'sessionState';
      /** While false, the page drops input and predicts nothing. */
      isConnected: boolean;
      /** tmux answers CSI `c`, `>c`, `n` and `>q` itself, so the page must not. */
      isTmux: boolean;
    }
  /** The page answers with `snapshot`. */
  | { type: 'requestSnapshot' };

/** Handled by the terminal service. */
export type SessionEvent =
  /** Sent once per page load, after the first fit. Commands posted earlier are lost. */
  | { type: 'ready'; columns: number; rows: number }
  | { type: 'resize'; columns: number; rows: number }
  /** One per `output`, in order, once it is parsed. */
  | { type: 'acknowledge'; byteCount: number }
  /** Keys, mouse reports and query replies. Only legacy mouse reports are `latin1`. */
  | { type: 'input'; data: string; encoding: 'utf8' | 'latin1' }
  /** `text` has CR line ends and no ESC. `isBracketed` is the program's mode; the markers are not added. */
  | { type: 'paste'; text: string; isBracketed: boolean }
  /** Escape sequences that restore the scrollback, the screen and the modes when replayed. */
  | { type: 'snapshot'; data: string };

export type ModifierName = 'ctrl' | 'alt';
export type ModifierState = 'off' | 'once' | 'locked';
export type Modifiers = Record<ModifierName, ModifierState>;

export interface PageAppearance {
  /** xterm.js's `ITheme`. */
  theme: Record<string, string> & { background: string; foreground: string };
  minimumContrastRatio: number;
  accentColor: string;
  matchColor: string;
  fontFamily: string;
  fontSize: number;
  inputLabel: string;
  isScreenReaderEnabled: boolean;
}

/** Sent by the terminal's components. */
export type ViewCommand =
  | { type: 'appearance'; appearance: PageAppearance }
  /** A hidden page keeps its grid, because a resized program redraws, which counts as new output. */
  | { type: 'setVisible'; isVisible: boolean }
  /** Precedes `appearance`. The grid has this size until the page is visible. */
  | { type: 'holdSize'; columns: number; rows: number }
  | { type: 'focus' }
  | { type: 'blur' }
  /** `key` is a `KeyboardEvent.key` value. */
  | { type: 'pressKey'; key: string; shift?: boolean }
  | { type: 'setModifier'; name: ModifierName; state: ModifierState }
  | { type: 'pasteText'; text: string; isConfirmed: boolean }
  /** Text from the compose box, followed by Enter if `shouldRun`. */
  | { type: 'submitText'; text: string; shouldRun: boolean }
  | { type: 'copySelection' }
  | { type: 'selectAll' }
  | { type: 'clearSelection' }
  | { type: 'find'; query: string; direction: 'older' | 'newer' }
  | { type: 'scrollToEnd' };

/** Handled by the terminal's components. */
export type ViewEvent =
  /** The page's script is running and waits for `appearance`. */
  | { type: 'loaded' }
  | { type: 'viewState'; changes: Partial<ViewState> }
  | { type: 'copy'; text: string }
  | { type: 'confirmPaste'; text: string; lineCount: number }
  | { type: 'openLink'; url: string };

export interface ViewState {
  modifiers: Modifiers;
  isFocused: boolean;
  isAtEnd: boolean;
  hasSelection: boolean;
  /** `index` is -1 when there are too many matches to number. */
  findResult: { index: number; count: number } | null;
}

export type PageCommand = SessionCommand | ViewCommand;
export type PageEvent = SessionEvent | ViewEvent;

import type { TerminalSize } from '../../platform/remote/ssh';
import type { AppError } from '../../utils/errors';
import type { TmuxFailure } from '../types';

export type ShellEnd =
  | { reason: 'exited'; exitCode: number | null }
  | { reason: 'connectionLost' }
  | { reason: 'tmuxUnavailable'; failure: TmuxFailure }
  | { reason: 'failed'; error: AppError };

export interface ShellListener {
  /** Called once, before any output. The shell accepts input from then on. */
  onStart(start: { isResumed: boolean }): void;
  onOutput(chunk: Uint8Array): void;
  /** `screen` replaces all earlier output of this shell. `lastOutputAt` can be up to 2 s and a round trip early. */
  onRestore(screen: Uint8Array, lastOutputAt: number): void;
  onEnd(end: ShellEnd): void;
}

/** A process on a PTY, for the lifetime of one SSH channel. */
export interface Shell {
  isTmux: boolean;
  sendInput(bytes: Uint8Array): void;
  pasteText(text: string, isBracketed: boolean): void;
  setSize(size: TerminalSize): void;
  setPaused(isPaused: boolean): void;
  /** Requests `onRestore`, if the server keeps the screen. */
  restoreScreen?(): void;
  /** Stops all listener calls. Resolves once the channel can start no process. */
  close(): Promise<void>;
}

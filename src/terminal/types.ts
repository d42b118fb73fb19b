import type { RemoteCommand } from '../services/connections/types';
import type { AppError } from '../utils/errors';
import type { SessionCommand, SessionEvent } from './pageProtocol';

export type TabStatus =
  /** A persistent shell from an earlier launch. It connects when its tab is shown. */
  | { state: 'detached' }
  | { state: 'connecting' }
  | { state: 'connected' }
  | { state: 'reconnecting'; attempt: number }
  | { state: 'failed'; error: AppError }
  /** `exitCode` is `null` after a signal, or when the process was lost with the connection. */
  | { state: 'ended'; exitCode: number | null };

export type TmuxFailure = 'tmuxMissing' | 'tmuxTooOld' | 'tmuxFailed';

/** Each is a key of the `shells.notices` translations. */
export type TabNotice =
  TmuxFailure | 'offerKeepRunning' | 'shellInUse' | 'shellLost';

export interface TerminalTab {
  id: string;
  hostId: string;
  /** Starts at 1 and is unique among the open tabs of a host. */
  number: number;
  title: string | null;
  tag: string | null;
  startedAt: number;
  isCommand: boolean;
  /** The process runs in tmux and outlives the connection. Closing the tab ends it. */
  isPersistent: boolean;
  status: TabStatus;
  hasNewOutput: boolean;
  notice: TabNotice | null;
}

export interface TerminalState {
  tabs: TerminalTab[];
  activeTabId: string | null;
}

export interface OpenTabOptions {
  hostId: string;
  /** Runs on the PTY instead of the login shell. A reconnect never runs it again. */
  command?: RemoteCommand;
  title?: string;
  /** Overrides the host's `keepShellRunning`. */
  keepRunning?: boolean;
  /** Lets the caller find the tab again, also after a relaunch if it is persistent. */
  tag?: string;
}

export interface TerminalPage {
  postCommand(command: SessionCommand): void;
  formatDividerLabel(startedAt: number): string;
}

export interface PageAttachment {
  handleEvent(event: SessionEvent): void;
  detach(): void;
}

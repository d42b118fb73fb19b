import type { Unsubscribe } from '../../utils/emitter';
import type { ConnectionState } from '../connections/types';

export type SessionKind = 'terminal' | 'files' | 'editor' | 'tunnel' | 'agent';
export type SessionState =
  | ConnectionState
  | 'detached'
  | 'working'
  | 'needsInput'
  | 'unread'
  | 'unsaved';

/** A row of Open sessions. */
export interface OpenSession {
  /** Unique within its source. For an agent, the chat's ID. */
  id: string;
  hostId: string;
  kind: SessionKind;
  state: SessionState;
  /** Untranslated text that tells sessions of one kind apart, such as a path or a port. */
  title?: string;
  startedAt: number;
}

/** How a feature lists its sessions. Registered in `createServices`. */
export interface SessionSource {
  listSessions(): OpenSession[];
  subscribe(listener: () => void): Unsubscribe;
  /** Called before the session's screen opens. */
  selectSession?(sessionId: string): void;
  /** Omitted where closing needs a decision on the feature's own screen. */
  closeSession?(sessionId: string): Promise<void> | void;
}

import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { OpenSession, SessionSource } from './types';

export interface ListedSession extends OpenSession {
  source: SessionSource;
}

export function createSessionService(sources: SessionSource[]) {
  function listSessions(): ListedSession[] {
    return sources
      .flatMap(source =>
        source.listSessions().map(session => ({ ...session, source })),
      )
      .sort((a, b) => a.startedAt - b.startedAt);
  }

  const store = createStore(() => ({ sessions: listSessions() }));

  // Sources also notify of changes that are not listed, such as a keystroke in the editor.
  function refreshSessions(): void {
    const previous = store.getState().sessions;
    const sessions = listSessions();
    if (
      sessions.length !== previous.length ||
      sessions.some((session, index) => !shallow(session, previous[index]))
    ) {
      store.setState({ sessions });
    }
  }

  sources.forEach(source => source.subscribe(refreshSessions));
  return { store };
}

import { useStore } from 'zustand';
import type { ListedSession } from '../services/sessions/createSessionService';
import { useServices } from './useServices';

export function useOpenSessions(): ListedSession[] {
  return useStore(useServices().sessions.store, state => state.sessions);
}

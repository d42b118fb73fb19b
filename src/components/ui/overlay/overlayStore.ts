import { createContext, useContext, type ReactNode } from 'react';
import { createStore } from 'zustand';

export interface ToastContent {
  message: string;
  isError: boolean;
}

interface OverlayState {
  /** The rendered content of each open `Sheet`, bottom to top. */
  sheets: ReadonlyMap<string, ReactNode>;
  /** Elements mounted by `useDialogs`. Each renders a `Sheet`. */
  dialogs: ReadonlyMap<string, ReactNode>;
  toast: ToastContent | null;
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;

export function createOverlayStore() {
  return createStore<OverlayState>(() => ({
    sheets: new Map(),
    dialogs: new Map(),
    toast: null,
  }));
}

/** Adds or replaces an element. `null` removes it. */
export function setOverlayElement(
  store: OverlayStore,
  layer: 'sheets' | 'dialogs',
  id: string,
  element: ReactNode,
): void {
  const elements = new Map(store.getState()[layer]);
  if (element === null) {
    elements.delete(id);
  } else {
    elements.set(id, element);
  }
  store.setState({ [layer]: elements });
}

export const OverlayContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayContext);
  if (!store) {
    throw new Error('useOverlayStore requires an OverlayProvider ancestor');
  }
  return store;
}

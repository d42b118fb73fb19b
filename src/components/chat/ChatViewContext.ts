import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Chat, ChatState } from '../../agents/types';

export interface ChatCallbacks {
  /** `path` is absolute. */
  onOpenFile(path: string): void;
  onOpenUrl(url: string): void;
  onOpenSetup(): void;
}

interface ChatViewValue extends ChatCallbacks {
  chat: Chat;
  hostId: string;
  agentName: string;
  rowStates: StoreApi<Record<string, unknown>>;
}

export const ChatViewContext = createContext<ChatViewValue | null>(null);

export function useChatView(): ChatViewValue {
  const value = useContext(ChatViewContext);
  if (!value) {
    throw new Error('useChatView requires a ChatViewContext provider');
  }
  return value;
}

export function useChatState<Value>(
  selector: (state: ChatState) => Value,
): Value {
  return useStore(useChatView().chat.store, selector);
}

/** State that outlives a list cell, which is recycled when its row scrolls away. */
export function useRowState<Value>(
  key: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const { rowStates } = useChatView();
  const value = useStore(rowStates, states => states[key] as Value | undefined);
  return [
    value ?? initialValue,
    newValue => rowStates.setState({ [key]: newValue }),
  ];
}

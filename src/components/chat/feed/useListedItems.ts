import { useMemo, useState } from 'react';
import { useChatState, useChatView } from '../ChatViewContext';

/** Catching up can bring thousands of items, too many to parse and lay out. */
const MAX_FOLLOWED_COUNT = 300;
const PAGE_SIZE = 60;

/** The chat's latest items. The window moves only while the list follows its end. */
export function useListedItems(isFollowing: boolean) {
  const { chat } = useChatView();
  const loadedItems = useChatState(state => state.items);
  const hasUnloadedItems = useChatState(state => state.hasEarlierItems);
  const [storedIndex, setStoredIndex] = useState(0);
  const listedCount = loadedItems.length - storedIndex;
  const shouldMove =
    listedCount <= 0 || (isFollowing && listedCount > MAX_FOLLOWED_COUNT);
  const startIndex = shouldMove
    ? Math.max(0, loadedItems.length - PAGE_SIZE)
    : storedIndex;
  if (startIndex !== storedIndex) {
    setStoredIndex(startIndex);
  }

  return {
    items: useMemo(
      () => loadedItems.slice(startIndex),
      [loadedItems, startIndex],
    ),
    hasEarlierItems: startIndex > 0 || hasUnloadedItems,
    async loadEarlierItems(): Promise<void> {
      if (startIndex > 0) {
        setStoredIndex(Math.max(0, startIndex - PAGE_SIZE));
      } else {
        await chat.loadEarlierItems();
      }
    },
  };
}

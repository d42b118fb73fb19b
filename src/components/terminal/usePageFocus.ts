import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useOverlayStore } from '../ui/overlay/overlayStore';
import type { TerminalPageControls } from './useTerminalPage';

/**
 * Gives the page the keyboard whenever it can take input, unless the user has hidden the keyboard.
 * Returns the function that hides it.
 */
export function usePageFocus(
  { isLoaded, viewState, focusPage, postCommand }: TerminalPageControls,
  isVisible: boolean,
  isInputTarget: boolean,
): () => void {
  const hasSheet = useStore(useOverlayStore(), state => state.sheets.size > 0);
  const isLocked = useStore(useServices().lock.store, state => state.isLocked);
  const isHiddenByUserRef = useRef(false);
  const canFocus = isLoaded && isVisible && !hasSheet && !isLocked;

  useEffect(() => {
    if (viewState.isFocused) {
      isHiddenByUserRef.current = false;
    }
  }, [viewState.isFocused]);

  useEffect(() => {
    if (!canFocus || !isInputTarget || isHiddenByUserRef.current) {
      return;
    }
    // A menu closes before its action runs, and that action may open a field or another sheet.
    const timer = setTimeout(focusPage, 0);
    return () => clearTimeout(timer);
  }, [canFocus, isInputTarget, focusPage]);

  // Keys must not reach a shell that the user cannot see.
  useEffect(() => {
    if (!canFocus && viewState.isFocused) {
      postCommand({ type: 'blur' });
    }
  }, [canFocus, viewState.isFocused, postCommand]);

  return () => {
    isHiddenByUserRef.current = true;
    postCommand({ type: 'blur' });
  };
}

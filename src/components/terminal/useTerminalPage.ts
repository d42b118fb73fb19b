import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { getFormatters } from '../../i18n/formatters';
import type { TerminalSize } from '../../platform/remote/ssh';
import type { PageViewHandle } from '../../platform/webViews';
import type {
  PageAppearance,
  PageCommand,
  PageEvent,
  ViewEvent,
  ViewState,
} from '../../terminal/pageProtocol';
import type { PageAttachment } from '../../terminal/types';
import { useCopyText } from '../ui';

export type TerminalPageControls = ReturnType<typeof useTerminalPage>;

/** An event that needs the user's answer. */
export type PagePrompt = Extract<
  ViewEvent,
  { type: 'confirmPaste' | 'openLink' }
>;

const INITIAL_VIEW_STATE: ViewState = {
  modifiers: { ctrl: 'off', alt: 'off' },
  isFocused: false,
  isAtEnd: true,
  hasSelection: false,
  findResult: null,
};

/** Connects one tab's page to the terminal service. Output never passes through React state. */
export function useTerminalPage(
  tabId: string,
  appearance: PageAppearance,
  isVisible: boolean,
) {
  const { terminal } = useServices();
  const { i18n } = useTranslation();
  const copyText = useCopyText();
  const viewRef = useRef<PageViewHandle>(null);
  const attachmentRef = useRef<PageAttachment>(null);
  const sizeRef = useRef<TerminalSize>(null);
  const [viewKey, setViewKey] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [viewState, setViewState] = useState(INITIAL_VIEW_STATE);
  const [prompt, setPrompt] = useState<PagePrompt | null>(null);

  const postCommand = useCallback((command: PageCommand) => {
    viewRef.current?.postMessage(JSON.stringify(command));
  }, []);

  const focusPage = useCallback(() => {
    viewRef.current?.requestFocus();
    postCommand({ type: 'focus' });
  }, [postCommand]);

  useEffect(() => () => attachmentRef.current?.detach(), []);
  useEffect(() => {
    if (attachmentRef.current) {
      postCommand({ type: 'appearance', appearance });
    }
  }, [appearance, postCommand]);
  useEffect(() => {
    if (isLoaded) {
      postCommand({ type: 'setVisible', isVisible });
    }
  }, [isLoaded, isVisible, postCommand]);

  function formatDividerLabel(startedAt: number): string {
    const time = getFormatters(i18n.language).formatDateTime(startedAt);
    return i18n.t('shells.divider', { time });
  }

  function handleMessage(message: string): void {
    const event: PageEvent = JSON.parse(message);
    switch (event.type) {
      case 'loaded':
        attachmentRef.current = terminal.attachPage(tabId, {
          postCommand,
          formatDividerLabel,
        });
        // Output replays correctly only at the size for which it was written.
        if (sizeRef.current && !isVisible) {
          postCommand({ type: 'holdSize', ...sizeRef.current });
        }
        postCommand({ type: 'appearance', appearance });
        return setIsLoaded(true);
      case 'ready':
      case 'resize':
        sizeRef.current = { columns: event.columns, rows: event.rows };
        return attachmentRef.current?.handleEvent(event);
      case 'viewState':
        return setViewState(state => ({ ...state, ...event.changes }));
      case 'copy':
        return copyText(event.text);
      case 'confirmPaste':
      case 'openLink':
        return setPrompt(event);
      default:
        return attachmentRef.current?.handleEvent(event);
    }
  }

  /** The service replays the tab's output into the new page. */
  function reloadPage(): void {
    attachmentRef.current?.detach();
    attachmentRef.current = null;
    setIsLoaded(false);
    setViewState(INITIAL_VIEW_STATE);
    setViewKey(key => key + 1);
  }

  return {
    viewKey,
    viewRef,
    isLoaded,
    viewState,
    prompt,
    closePrompt: () => setPrompt(null),
    postCommand,
    focusPage,
    handleMessage,
    reloadPage,
  };
}

import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { PageViewHandle } from '../../platform/webViews';
import {
  createPageLink,
  type PageLink,
} from '../../services/editor/createPageLink';
import type {
  MessageFromPage,
  MessageToPage,
  PageAppearance,
  SearchResult,
  Shortcut,
} from '../../services/editor/pageProtocol';
import { useTheme } from '../../theme';

const BASE_FONT_SIZE = 14;

export type EditorPageControls = ReturnType<typeof useEditorPage>;

function usePageAppearance(): PageAppearance {
  const { t } = useTranslation();
  const { scheme, code, colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const shouldWrapLines = useStore(
    useServices().editor.store,
    state => state.shouldWrapLines,
  );
  return useMemo(
    () => ({
      isDark: scheme === 'dark',
      colors: code,
      cursorColor: colors.accent,
      fontSize: BASE_FONT_SIZE * fontScale,
      shouldWrapLines,
      label: t('editor.content'),
    }),
    [scheme, code, colors.accent, fontScale, shouldWrapLines, t],
  );
}

/** Connects a `PageView` to the editor's tabs. */
export function useEditorPage(onShortcut: (shortcut: Shortcut) => void) {
  const { editor } = useServices();
  const appearance = usePageAppearance();
  const viewRef = useRef<PageViewHandle>(null);
  const linkRef = useRef<PageLink>(null);
  const [viewKey, setViewKey] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const [languageName, setLanguageName] = useState('');
  const [searchResult, setSearchResult] = useState<SearchResult>();

  const postMessage = useCallback(
    (message: MessageToPage) =>
      viewRef.current?.postMessage(JSON.stringify(message)),
    [],
  );

  useEffect(() => {
    if (linkRef.current) {
      postMessage({ type: 'configure', appearance });
    }
  }, [appearance, postMessage]);
  useEffect(() => () => linkRef.current?.dispose(), []);

  function handleMessage(json: string): void {
    const message: MessageFromPage = JSON.parse(json);
    switch (message.type) {
      case 'ready':
        linkRef.current?.dispose();
        postMessage({ type: 'configure', appearance });
        linkRef.current = createPageLink(editor, postMessage);
        return setIsReady(true);
      case 'update':
        return linkRef.current?.applyUpdate(message);
      case 'language':
        return setLanguageName(message.name);
      case 'searchResult':
        return setSearchResult(message.result);
      case 'shortcut':
        return onShortcut(message.shortcut);
    }
  }

  return {
    viewKey,
    viewProps: {
      ref: viewRef,
      backgroundColor: appearance.colors.background,
      onMessage: handleMessage,
      onProcessTerminated() {
        setIsReady(false);
        setViewKey(key => key + 1);
      },
    },
    isReady,
    languageName,
    searchResult,
    postMessage,
    focusPage() {
      viewRef.current?.requestFocus();
      postMessage({ type: 'focus' });
    },
  };
}

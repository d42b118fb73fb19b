import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileCode from 'lucide-react-native/icons/file-code';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConflictSheet } from '../components/editor/ConflictSheet';
import { EditorBanner } from '../components/editor/EditorBanner';
import { EditorPane } from '../components/editor/EditorPane';
import { EditorTabs } from '../components/editor/EditorTabs';
import { FindReplaceBar } from '../components/editor/FindReplaceBar';
import { SymbolRow } from '../components/editor/SymbolRow';
import { useEditorPage } from '../components/editor/useEditorPage';
import {
  useSnippetMenu,
  type SnippetNavigation,
} from '../components/editor/useSnippetMenu';
import { useTabActions } from '../components/editor/useTabActions';
import { Button, EmptyState, IconButton, Screen } from '../components/ui';
import { useBackButton } from '../hooks/useBackButton';
import { useHost } from '../hooks/useHost';
import { useServices } from '../hooks/useServices';
import type { FileLocation } from '../services/editor/createEditorService';
import type { OpenFile } from '../services/editor/OpenFile';
import type { Shortcut } from '../services/editor/pageProtocol';
import { hasUnsavedText, type EditorTab } from '../services/editor/tabSchema';
import { getBaseName } from '../utils/remotePath';

interface Props extends SnippetNavigation {
  isFocused: boolean;
  onBack(): void;
  onCompare(tabId: string): void;
}

function TabbedEditor({
  file,
  tab,
  tabs,
  isFocused,
  onBack,
  onCompare,
  ...snippetNavigation
}: Props & { file: OpenFile; tab: EditorTab; tabs: EditorTab[] }) {
  const { t } = useTranslation();
  const hostName = useHost(tab.hostId)?.name ?? t('sessions.deletedHost');
  const [isFinding, setIsFinding] = useState(false);
  const page = useEditorPage(handleShortcut);
  const { closeTab, exportText, goToLine, showMenu } = useTabActions(
    file,
    page,
  );
  const showSnippets = useSnippetMenu(page, snippetNavigation);
  const isLoaded = tab.documentId !== null;
  const closeFind = () => setIsFinding(false);
  useBackButton(closeFind, isFocused && isLoaded && isFinding);

  function saveTab(): void {
    // `file.tab` already has the edit that preceded a shortcut, which `tab` may not.
    if (hasUnsavedText(file.tab)) {
      void file.save();
    }
  }

  function handleShortcut(shortcut: Shortcut): void {
    const actions: Record<Shortcut, () => unknown> = {
      save: saveTab,
      find: () => setIsFinding(true),
      closeFind,
      goToLine,
      closeTab,
    };
    actions[shortcut]();
  }

  return (
    <Screen
      title={getBaseName(tab.path)}
      subtitle={
        tab.encoding === 'UTF-8' ? hostName : `${hostName} · ${tab.encoding}`
      }
      onBack={onBack}
      actions={
        isLoaded && (
          <>
            <IconButton
              icon={Search}
              iconSize={20}
              label={t('editor.find.open')}
              onPress={() => setIsFinding(!isFinding)}
            />
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={showMenu}
            />
            <Button
              compact
              variant="plain"
              label={t('common.save')}
              disabled={!hasUnsavedText(tab)}
              isBusy={tab.isSaving}
              onPress={saveTab}
            />
          </>
        )
      }
    >
      <EditorTabs
        tabs={tabs}
        activeTabId={tab.id}
        onCloseActiveTab={closeTab}
      />
      <EditorBanner tab={tab} onExport={exportText} />
      <EditorPane tab={tab} page={page} />
      {isLoaded && isFinding && (
        <FindReplaceBar page={page} onClose={closeFind} />
      )}
      {isLoaded && !isFinding && (
        <SymbolRow page={page} onShowSnippets={showSnippets} />
      )}
      {tab.conflict && isFocused && (
        <ConflictSheet tab={tab} onCompare={() => onCompare(tab.id)} />
      )}
    </Screen>
  );
}

/** Shows the active tab, after opening `location` if there is one. */
export function EditorScreen({
  location,
  ...props
}: Props & { location: FileLocation | undefined }) {
  const { t } = useTranslation();
  const { editor } = useServices();
  const { tabs, activeTabId } = useStore(editor.store);
  const tab = tabs.find(({ id }) => id === activeTabId);
  const [hasOpened, setHasOpened] = useState(false);

  useLayoutEffect(() => {
    if (location) {
      void editor.openFile(location);
    }
    setHasOpened(true);
  }, [editor, location]);
  useEffect(
    () => () => {
      // A tab that stays is only listed again.
      editor.closeFailedTabs().catch(() => {});
    },
    [editor],
  );

  if (!hasOpened) {
    // Showing the previous tab for one render would start a login to its host.
    return null;
  }
  if (tab) {
    return (
      <TabbedEditor
        {...props}
        file={editor.getFile(tab.id)}
        tab={tab}
        tabs={tabs}
      />
    );
  }
  return (
    <Screen title={t('editor.title')} onBack={props.onBack}>
      <EmptyState
        icon={FileCode}
        title={t('editor.emptyTitle')}
        message={t('editor.emptyMessage')}
        action={{ label: t('editor.leave'), onPress: props.onBack }}
      />
    </Screen>
  );
}

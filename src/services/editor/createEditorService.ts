import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../platform/Platform';
import { createId } from '../../utils/createId';
import {
  getBaseName,
  isWithinDirectory,
  joinPath,
} from '../../utils/remotePath';
import { subscribeToStores } from '../../utils/subscribeToStores';
import { encodeUtf8 } from '../../utils/utf8';
import type { ConnectionService } from '../connections/createConnectionService';
import type { FileService } from '../files/createFileService';
import type { HostService } from '../hosts/createHostService';
import type { SessionSource } from '../sessions/types';
import type { StorageService } from '../storage/createStorageService';
import { OpenFile } from './OpenFile';
import {
  hasUnsavedText,
  tabRecordSchema,
  type EditorTab,
  type TabFields,
} from './tabSchema';

export type EditorService = Awaited<ReturnType<typeof createEditorService>>;

export interface FileLocation {
  hostId: string;
  path: string;
  /** Starts at 1. */
  line?: number;
}

interface EditorState {
  tabs: EditorTab[];
  activeTabId: string | null;
  shouldWrapLines: boolean;
}

interface Dependencies {
  platform: Pick<Platform, 'deviceFiles' | 'pickers'>;
  storage: StorageService;
  hosts: HostService;
  connections: ConnectionService;
  files: FileService;
}

export async function createEditorService({
  platform,
  storage,
  hosts,
  connections,
  files,
}: Dependencies) {
  const { deviceFiles, pickers } = platform;
  const collection = await storage.openCollection({
    name: 'editorTabs',
    schema: tabRecordSchema,
  });
  const store = createStore<EditorState>(() => ({
    tabs: [],
    activeTabId: null,
    shouldWrapLines: true,
  }));
  const openFiles = new Map<string, OpenFile>();

  const listTabs = () => [...openFiles.values()].map(file => file.tab);

  function addFile(fields: TabFields): OpenFile {
    const tab: EditorTab = {
      ...fields,
      documentId: null,
      encoding: 'UTF-8',
      requestedLine: null,
      isSaving: false,
      error: null,
      isDraftFailing: false,
      conflict: null,
    };
    const file = new OpenFile(tab, {
      deviceFiles,
      storage,
      collection,
      hosts,
      connections,
      siblings: files.siblings,
      onTabChange: () => store.setState({ tabs: listTabs() }),
    });
    openFiles.set(tab.id, file);
    store.setState({ tabs: listTabs(), activeTabId: tab.id });
    return file;
  }

  function getFile(tabId: string): OpenFile {
    const file = openFiles.get(tabId);
    if (!file) {
      throw new Error(`No tab has tabId "${tabId}"`);
    }
    return file;
  }

  /** A tab without edits also takes the server's current version. */
  function selectTab(tabId: string): Promise<void> {
    store.setState({ activeTabId: tabId });
    return getFile(tabId).load();
  }

  /** Selects the file's tab, adding one if needed, and resolves once it is loaded or has failed. */
  async function openFile({
    hostId,
    line,
    ...location
  }: FileLocation): Promise<OpenFile> {
    const path = joinPath(location.path);
    const file =
      [...openFiles.values()].find(
        ({ tab }) => tab.hostId === hostId && tab.path === path,
      ) ??
      addFile({
        id: createId(),
        hostId,
        path,
        openedAt: Date.now(),
        isDirty: false,
        hasRecoveryCopy: false,
      });
    await selectTab(file.tab.id);
    file.updateTab({ requestedLine: line ?? null });
    return file;
  }

  /** Discards unsaved text. */
  async function closeTab(tabId: string): Promise<void> {
    const file = openFiles.get(tabId);
    const { tabs, activeTabId } = store.getState();
    const index = tabs.findIndex(tab => tab.id === tabId);
    const neighborId = (tabs[index + 1] ?? tabs[index - 1])?.id ?? null;
    openFiles.delete(tabId);
    store.setState({
      tabs: listTabs(),
      activeTabId: activeTabId === tabId ? neighborId : activeTabId,
    });
    if (neighborId) {
      void getFile(neighborId).loadDraft();
    }
    await file?.storage.deleteAll();
  }

  async function closeTabs(
    shouldClose: (tab: EditorTab) => boolean,
  ): Promise<void> {
    await Promise.all(
      listTabs()
        .filter(shouldClose)
        .map(tab => closeTab(tab.id)),
    );
  }

  /** Always UTF-8, so that no character can prevent it. */
  async function exportText(tabId: string): Promise<void> {
    const file = getFile(tabId);
    const path = `${deviceFiles.cacheDirectory}/exports/${createId()}`;
    try {
      await deviceFiles.appendBytes(
        path,
        encodeUtf8(file.requireContent().document.getFileText()),
      );
      await pickers.exportFile(path, getBaseName(file.tab.path));
    } finally {
      await deviceFiles.deletePath(path);
    }
  }

  const sessionSource: SessionSource = {
    listSessions: () =>
      listTabs().map(tab => ({
        id: tab.id,
        hostId: tab.hostId,
        kind: 'editor',
        state: hasUnsavedText(tab)
          ? 'unsaved'
          : (connections.store.getState().statuses.get(tab.hostId)?.state ??
            'closed'),
        title: getBaseName(tab.path),
        startedAt: tab.openedAt,
      })),
    subscribe: listener =>
      subscribeToStores([store, connections.store], listener),
    selectSession: selectTab,
  };

  collection
    .listRecords()
    .sort((a, b) => a.openedAt - b.openedAt)
    .forEach(addFile);

  files.subscribeToRenames(({ hostId, path, newPath }) => {
    for (const file of openFiles.values()) {
      if (
        file.tab.hostId === hostId &&
        isWithinDirectory(path, file.tab.path)
      ) {
        void file.setPath(newPath + file.tab.path.slice(path.length));
      }
    }
  });

  return {
    store,
    sessionSource,
    getFile,
    openFile,
    selectTab,
    closeTab,
    exportText,
    toggleLineWrapping: () =>
      store.setState(state => ({ shouldWrapLines: !state.shouldWrapLines })),
    /** Closes the tabs whose file never opened, such as a binary one. */
    closeFailedTabs: () =>
      closeTabs(tab => !!tab.error && !tab.documentId && !hasUnsavedText(tab)),
    /** Tabs with unsaved text stay, so that it can still be copied or exported. */
    deleteHostData: (hostId: string) =>
      closeTabs(tab => tab.hostId === hostId && !hasUnsavedText(tab)),
  };
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform/Platform';
import type { TerminalSize } from '../platform/remote/ssh';
import type { ConnectionService } from '../services/connections/createConnectionService';
import type { HostService } from '../services/hosts/createHostService';
import type { SessionSource } from '../services/sessions/types';
import type { StorageService } from '../services/storage/createStorageService';
import { createId } from '../utils/createId';
import type { Unsubscribe } from '../utils/emitter';
import { createTab, findFreeTabNumber, toOpenSession } from './tabs';
import { TabSession, type TabDefinition } from './TabSession';
import { TabView } from './TabView';
import {
  createShellRegistry,
  type ShellRecord,
} from './tmux/createShellRegistry';
import type {
  OpenTabOptions,
  PageAttachment,
  TerminalPage,
  TerminalState,
  TerminalTab,
} from './types';

export type TerminalService = Awaited<ReturnType<typeof createTerminalService>>;

interface Dependencies {
  platform: Pick<Platform, 'lifecycle'>;
  storage: StorageService;
  hosts: HostService;
  connections: ConnectionService;
}

const CLOSED_TAB_ATTACHMENT: PageAttachment = { handleEvent() {}, detach() {} };

export async function createTerminalService({
  platform: { lifecycle },
  storage,
  hosts,
  connections,
}: Dependencies) {
  const [registry, offeredHosts] = await Promise.all([
    createShellRegistry({ storage, connections }),
    storage.openCollection({
      name: 'keepRunningOffers',
      schema: z.object({ id: z.string() }),
    }),
  ]);
  const store = createStore<TerminalState>(() => ({
    tabs: [],
    activeTabId: null,
  }));
  const sessions = new Map<string, TabSession>();
  /** Most recently selected first. */
  let recentTabIds: string[] = [];
  let isScreenVisible = false;
  /** A shell can start before its page has measured itself. */
  let lastPageSize: TerminalSize | null = null;

  const getTab = (tabId: string) =>
    store.getState().tabs.find(tab => tab.id === tabId);
  const listHostTabs = (hostId: string) =>
    store.getState().tabs.filter(tab => tab.hostId === hostId);
  const isTabVisible = (tabId: string) =>
    isScreenVisible &&
    store.getState().activeTabId === tabId &&
    lifecycle.getState() !== 'background';

  function updateTab(tabId: string, changes: Partial<TerminalTab>): void {
    store.setState(({ tabs }) => ({
      tabs: tabs.map(tab => (tab.id === tabId ? { ...tab, ...changes } : tab)),
    }));
  }

  const connectTab = (tabId: string): void => sessions.get(tabId)?.connect();

  function resumeIfDetached(tabId: string): void {
    if (getTab(tabId)?.status.state === 'detached') {
      updateTab(tabId, { status: { state: 'connecting' } });
      connectTab(tabId);
    }
  }

  function updateVisibility(): void {
    sessions.forEach((session, tabId) => {
      const isVisible = isTabVisible(tabId);
      session.view.setVisible(isVisible);
      if (isVisible && getTab(tabId)?.hasNewOutput) {
        updateTab(tabId, { hasNewOutput: false });
      }
      if (isVisible) {
        resumeIfDetached(tabId);
      }
    });
  }

  function markNewOutput(tabId: string): void {
    if (!isTabVisible(tabId) && !getTab(tabId)?.hasNewOutput) {
      updateTab(tabId, { hasNewOutput: true });
    }
  }

  function offerKeepRunning({ id, hostId }: TerminalTab): void {
    const isOff = hosts.getHost(hostId)?.keepShellRunning === false;
    if (isOff && !offeredHosts.getRecord(hostId)) {
      updateTab(id, { notice: 'offerKeepRunning' });
    }
  }

  function addTab(definition: TabDefinition, record: ShellRecord | null) {
    const tab = createTab(createId(), definition, record !== null);
    const view = new TabView(lastPageSize, size => {
      lastPageSize = size;
    });
    const session = new TabSession(definition, record, view, {
      hosts,
      connections,
      registry,
      updateTab: changes => updateTab(tab.id, changes),
      onNewOutput: () => markNewOutput(tab.id),
      onShellDropped: () => offerKeepRunning(tab),
      onLoginCancelled: () => closeTab(tab.id),
    });
    sessions.set(tab.id, session);
    recentTabIds.unshift(tab.id);
    store.setState(({ tabs }) => ({
      tabs: [...tabs, tab],
      activeTabId: tab.id,
    }));
    return tab.id;
  }

  /** Selects the new tab and starts its login. A failure is reported in the tab's status. */
  function openTab(options: OpenTabOptions): string {
    const {
      hostId,
      keepRunning,
      command = null,
      title = null,
      tag = null,
    } = options;
    const number = findFreeTabNumber(listHostTabs(hostId));
    const tabId = addTab(
      {
        hostId,
        number,
        title,
        tag,
        command,
        keepRunning,
        startedAt: Date.now(),
      },
      null,
    );
    updateVisibility();
    connectTab(tabId);
    return tabId;
  }

  function selectTab(tabId: string): void {
    if (sessions.has(tabId)) {
      recentTabIds = [tabId, ...recentTabIds.filter(id => id !== tabId)];
      store.setState({ activeTabId: tabId });
      updateVisibility();
      resumeIfDetached(tabId);
    }
  }

  /** Selects the host's most recent login shell that has not ended, or opens one. */
  function showHostTerminal(hostId: string): string {
    const recentTab = recentTabIds
      .map(getTab)
      .find(
        tab =>
          tab?.hostId === hostId &&
          !tab.isCommand &&
          tab.status.state !== 'ended',
      );
    if (!recentTab) {
      return openTab({ hostId });
    }
    selectTab(recentTab.id);
    connectTab(recentTab.id);
    return recentTab.id;
  }

  /** The tab is removed at once. Never rejects: a shell that cannot be ended now ends on the next connection. */
  async function closeTab(tabId: string): Promise<void> {
    const closing = sessions.get(tabId)?.close();
    dismissNotice(tabId);
    sessions.delete(tabId);
    recentTabIds = recentTabIds.filter(id => id !== tabId);
    store.setState(({ tabs }) => ({
      tabs: tabs.filter(tab => tab.id !== tabId),
      activeTabId: recentTabIds[0] ?? null,
    }));
    updateVisibility();
    await closing;
  }

  const listOfferTabs = (hostId: string) =>
    listHostTabs(hostId).filter(tab => tab.notice === 'offerKeepRunning');

  function dismissNotice(tabId: string): void {
    const tab = getTab(tabId);
    if (tab?.notice === 'offerKeepRunning') {
      listOfferTabs(tab.hostId).forEach(({ id }) =>
        updateTab(id, { notice: null }),
      );
      // If the write fails, the next drop repeats the offer.
      offeredHosts.saveRecord({ id: tab.hostId }).catch(() => undefined);
    } else if (tab?.notice) {
      updateTab(tabId, { notice: null });
    }
  }

  /** Turns the host's switch on, and replaces the new shells in which nothing has been typed. */
  async function acceptKeepRunning(tabId: string): Promise<void> {
    const hostId = getTab(tabId)?.hostId;
    if (!hostId) {
      return;
    }
    await hosts.updateHost(hostId, { keepShellRunning: true });
    const liveTabs = listOfferTabs(hostId).filter(
      tab => tab.status.state !== 'ended',
    );
    dismissNotice(tabId);
    for (const { id } of liveTabs) {
      const session = sessions.get(id);
      if (session?.view.hasSentInput) {
        updateTab(id, { notice: 'shellInUse' });
      } else {
        session?.replaceShell();
      }
    }
  }

  /** Reports decoded output with its escape sequences. A restored tmux screen repeats earlier text. */
  function subscribeToOutput(
    tabId: string,
    listener: (text: string) => void,
  ): Unsubscribe {
    const decoder = new TextDecoder();
    const session = sessions.get(tabId);
    const reportChunk = (chunk: Uint8Array) =>
      listener(decoder.decode(chunk, { stream: true }));
    // A command can print before the component that watches it has mounted.
    session?.view.output.listRetainedChunks().forEach(reportChunk);
    const unsubscribe = session?.outputEmitter.subscribe(reportChunk);
    return () => unsubscribe?.();
  }

  async function deleteHostData(hostId: string): Promise<void> {
    const closings = listHostTabs(hostId).map(tab => closeTab(tab.id));
    const status = connections.store.getState().statuses.get(hostId);
    if (status?.state === 'connected') {
      await Promise.all(closings);
    }
    await registry.deleteHostRecords(hostId);
    await offeredHosts.deleteRecord(hostId);
  }

  const sessionSource: SessionSource = {
    listSessions: () => store.getState().tabs.map(toOpenSession),
    subscribe: listener => store.subscribe(listener),
    selectSession: selectTab,
    closeSession(tabId) {
      void closeTab(tabId);
    },
  };

  lifecycle.subscribe(updateVisibility);
  registry.listOpenShells().forEach(record => addTab(record, record));

  return {
    store,
    sessionSource,
    showHostTerminal,
    openTab,
    selectTab,
    closeTab,
    retryTab: connectTab,
    restartTab: connectTab,
    dismissNotice,
    acceptKeepRunning,
    subscribeToOutput,
    deleteHostData,
    /** Sends `text` as typed input. It is dropped unless the tab is connected. */
    sendText: (tabId: string, text: string): void =>
      sessions.get(tabId)?.view.sendText(text),
    attachPage: (tabId: string, page: TerminalPage): PageAttachment =>
      sessions.get(tabId)?.view.attachPage(page) ?? CLOSED_TAB_ATTACHMENT,
    setScreenVisible(isVisible: boolean): void {
      isScreenVisible = isVisible;
      updateVisibility();
    },
  };
}

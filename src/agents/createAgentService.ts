import type { OpenSession, SessionSource } from '../services/sessions/types';
import type { Unsubscribe } from '../utils/emitter';
import { AppError, hasErrorCode } from '../utils/errors';
import { expandUserPath } from '../utils/remotePath';
import { moveDraft } from './chat/chatActions';
import type { ChatContext } from './chat/ChatContext';
import { createChatRegistry } from './chat/createChatRegistry';
import { createAgentMemory } from './memory/createAgentMemory';
import {
  createAgentSetup,
  type SetupDependencies,
} from './setup/createAgentSetup';
import { suggestAgent } from './setup/suggestAgent';
import { buildResumeCommand } from './setup/terminalCommands';

interface Dependencies extends SetupDependencies {
  platform: ChatContext['platform'];
}

export async function createAgentService(dependencies: Dependencies) {
  const { platform, storage, hosts, connections } = dependencies;
  const [memory, setup] = await Promise.all([
    createAgentMemory(storage, hosts),
    createAgentSetup(dependencies),
  ]);
  const registry = await createChatRegistry(storage, {
    platform,
    connections,
    memory,
    setup,
  });

  const getClis = (hostId: string) =>
    setup.store.getState().hosts.get(hostId)?.clis;
  const unloadEarlierItems = () =>
    registry.listHandles().forEach(handle => handle.unloadEarlierItems());

  /** Call while a host's agent screen is mounted. Logs in, checks the CLIs and provides a current chat. */
  function openHost(hostId: string): Unsubscribe {
    const lease = connections.acquireLease(hostId);
    let isSavingChat = false;

    function ensureCurrentChat(): void {
      const clis = getClis(hostId);
      const shownAgent = memory.getCurrentChat(hostId)?.agent;
      const chat = memory.buildMissingChat(
        hostId,
        clis ? suggestAgent(clis, shownAgent) : shownAgent,
      );
      if (chat && !isSavingChat) {
        // Stays set through the rollback of a failed save, which would otherwise start another.
        isSavingChat = true;
        memory.emptyChats
          .saveRecord(chat)
          .finally(() => {
            isSavingChat = false;
          })
          .then(ensureCurrentChat, () => undefined);
      }
    }

    const subscriptions = [
      memory.store.subscribe(ensureCurrentChat),
      setup.store.subscribe(ensureCurrentChat),
      lease.subscribe(
        ({ state }) => state === 'connected' && setup.ensureChecked(hostId),
      ),
    ];
    ensureCurrentChat();
    void setup.ensureChecked(hostId);
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      lease.release();
      // The screen's own `markVisible` may be released after this, in the same tick.
      void Promise.resolve().then(unloadEarlierItems);
    };
  }

  /** A chat with an instruction keeps its directory, so this starts a new one and moves the draft to it. */
  async function setProjectPath(
    hostId: string,
    projectPath: string,
  ): Promise<void> {
    const previous = memory.getCurrentChat(hostId);
    const homeDirectory = setup.store
      .getState()
      .hosts.get(hostId)?.homeDirectory;
    const expandPath = (path: string) =>
      homeDirectory ? expandUserPath(homeDirectory, path) : path;
    if (
      previous?.lastInstructionAt &&
      expandPath(previous.projectPath) === expandPath(projectPath)
    ) {
      return;
    }
    // The default mode has to recognize the home directory offline too.
    await memory.startNewChat(
      hostId,
      projectPath === homeDirectory ? '~' : projectPath,
    );
    const current = memory.getCurrentChat(hostId);
    if (previous && current && previous.id !== current.id) {
      await moveDraft(
        await registry.getHandle(previous.id).getLoadedContext(),
        await registry.getHandle(current.id).getLoadedContext(),
      );
    }
  }

  const sessionSource: SessionSource = {
    listSessions: () =>
      memory.statuses
        .listRecords()
        .flatMap(({ id, activity, startedAt }): OpenSession[] => {
          const chat = memory.findChat(id);
          return chat && activity !== 'idle'
            ? [
                {
                  id,
                  hostId: chat.hostId,
                  kind: 'agent',
                  state: activity,
                  title: chat.title || undefined,
                  startedAt,
                },
              ]
            : [];
        }),
    subscribe: listener => memory.store.subscribe(listener),
    selectSession(chatId) {
      // The chat's screen selects it too, and reports a failure.
      void Promise.allSettled([memory.selectChat(chatId)]);
    },
  };

  // An instruction that waited for setup starts as soon as its agent is ready.
  setup.store.subscribe((_state, previous) => {
    for (const { chat, getRecord } of registry.listHandles()) {
      const { hostId, agent } = getRecord();
      const wasReady = previous.hosts.get(hostId)?.clis?.[agent].isReady;
      const isBlocked = hasErrorCode(
        chat.store.getState().error,
        'agentNotReady',
      );
      if (isBlocked && !wasReady && getClis(hostId)?.[agent].isReady) {
        chat.retry();
      }
    }
  });

  // An open screen asks for a new chat between `deleteHostData` and the deletion of the host itself.
  hosts.collection.subscribeToChanges(changes => {
    const deletedHosts = changes.filter(change => !change.current);
    void Promise.allSettled(
      deletedHosts.map(({ id }) => registry.deleteHostChats(id)),
    );
  });

  // Opening a chat resumes its run and its queue, so that the host's card is right without a visit.
  for (const { id, state } of sessionSource.listSessions()) {
    if (state !== 'unread') {
      registry.getHandle(id);
    }
  }

  return {
    store: memory.store,
    memories: memory.memories,
    chats: memory.chats,
    setup,
    sessionSource,
    openHost,
    selectAgent: memory.selectAgent,
    setMode: memory.setMode,
    setProjectPath,
    startNewChat: (hostId: string) => memory.startNewChat(hostId),
    selectChat: memory.selectChat,
    deleteChat: registry.deleteChat,
    getChat: (chatId: string) => registry.getHandle(chatId).chat,
    buildResumeCommand(chatId: string) {
      const chat = registry.getHandle(chatId).getRecord();
      const cli = getClis(chat.hostId)?.[chat.agent];
      if (cli?.usesApiKey && !cli.isSignedIn) {
        throw new AppError(
          'agentTerminalNeedsSignIn',
          `${chat.agent} has no credentials on host "${chat.hostId}"`,
        );
      }
      return buildResumeCommand(
        chat,
        memory.getMode(chat),
        setup.getSearchPath(chat.hostId),
      );
    },
    async deleteHostData(hostId: string): Promise<void> {
      await memory.memories.deleteRecord(hostId);
      await registry.deleteHostChats(hostId);
    },
  };
}

import { createStore } from 'zustand/vanilla';
import { toAppError } from '../../utils/errors';
import type { Chat } from '../types';
import {
  answerRequest,
  attachImages,
  cancelInstruction,
  removeImage,
  resendLastInstruction,
  sendDraft,
  stopRun,
} from './chatActions';
import type { ChatContext } from './ChatContext';
import { INITIAL_CHAT_STATE } from './chatState';
import type { LoadedChatContext } from './LoadedChatContext';
import { LoadedChat } from './LoadedChat';

export type ChatHandle = ReturnType<typeof createChat>;

/** Usable at once. Calls made before the chat's files have been read wait for them. */
export function createChat(context: ChatContext) {
  const { lifecycle } = context.platform;
  const store = createStore(() => INITIAL_CHAT_STATE);
  const viewers = new Set<object>();
  let loadedChat: LoadedChat | null = null;
  let pendingLoad = loadChat();

  function loadChat(): Promise<LoadedChat> {
    const load = LoadedChat.open(context, store).then(result => {
      loadedChat = result;
      updateVisibility();
      return result;
    });
    load.catch(error => store.setState({ error: toAppError(error) }));
    return load;
  }

  function updateVisibility(): void {
    loadedChat?.setVisible(
      viewers.size > 0 && lifecycle.getState() !== 'background',
    );
  }

  /** Once the chat is loaded, `action` starts synchronously, as a controlled text field needs. */
  function bindAction<Args extends unknown[], Result>(
    action: (
      loadedContext: LoadedChatContext,
      ...args: Args
    ) => Promise<Result>,
  ) {
    return async (...args: Args) =>
      action((loadedChat ?? (await pendingLoad)).context, ...args);
  }

  /** An earlier error must not block what the user asks for next. */
  function bindServerAction<Args extends unknown[]>(
    action: (loadedContext: LoadedChatContext, ...args: Args) => Promise<void>,
  ) {
    return bindAction((loadedContext, ...args: Args) =>
      action(loadedContext, ...args).finally(() => loadedChat?.retry()),
    );
  }

  const setDraftText = bindAction(async ({ outbox }, text: string) =>
    loadedChat?.reportSaveError(
      outbox.updateState({ draft: { ...outbox.state.draft, text } }),
    ),
  );

  const chat: Chat = {
    store,
    markVisible() {
      const viewer = {};
      viewers.add(viewer);
      updateVisibility();
      return () => {
        viewers.delete(viewer);
        updateVisibility();
      };
    },
    loadEarlierItems: bindAction(async ({ transcript }) => {
      await transcript.loadEarlierItems();
      loadedChat?.publishState();
    }),
    // A failure to load or to save is in the store.
    setDraftText: text => Promise.allSettled([setDraftText(text)]),
    attachImages: bindAction(attachImages),
    removeImage: bindAction(removeImage),
    readImageUri: bindAction(({ images }, imageName: string) =>
      images.readImageUri(imageName),
    ),
    sendDraft: bindServerAction(sendDraft),
    resendLastInstruction: bindServerAction(resendLastInstruction),
    cancelInstruction: bindServerAction(cancelInstruction),
    stopRun: bindServerAction(stopRun),
    answerRequest: bindServerAction(answerRequest),
    retry() {
      if (loadedChat) {
        loadedChat.retry();
      } else if (store.getState().error) {
        store.setState({ error: null });
        pendingLoad = loadChat();
      }
    },
  };
  const unsubscribeFromLifecycle = lifecycle.subscribe(updateVisibility);

  return {
    chat,
    getRecord: context.getRecord,
    getLoadedContext: bindAction(async loadedContext => loadedContext),
    findMissingLog: () => loadedChat?.link.findMissingLog(),
    /** The next opening then draws only the latest items. */
    unloadEarlierItems(): void {
      if (viewers.size === 0) {
        loadedChat?.context.transcript.unloadEarlierItems();
        loadedChat?.publishState();
      }
    },
    /** Deletes the chat's device files. Resolves once no command for it is in flight. */
    async dispose(): Promise<void> {
      unsubscribeFromLifecycle();
      await Promise.allSettled([
        context.files.deleteDirectory(),
        loadedChat?.close() ?? pendingLoad.then(result => result.close()),
      ]);
    },
  };
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { AGENTS } from '../../agents/agents';
import type { AgentChat } from '../../agents/memory/records';
import { useHostSetup } from '../../hooks/useAgents';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';
import { getBaseName } from '../../utils/remotePath';
import { ConnectionBanner } from '../connections/ConnectionBanner';
import { DirectoryPicker } from '../files/DirectoryPicker';
import { Banner, useDialogs } from '../ui';
import { ChatViewContext, type ChatCallbacks } from './ChatViewContext';
import { Composer } from './composer/Composer';
import { RunStatusBar } from './composer/RunStatusBar';
import { EmptyChat } from './EmptyChat';
import { ChatFeed } from './feed/ChatFeed';
import { ProjectBar } from './ProjectBar';

interface Props {
  record: AgentChat;
  isFocused: boolean;
  callbacks: ChatCallbacks;
}

/** One chat. Key it by `record.id`. */
export function ChatView({ record, isFocused, callbacks }: Props) {
  const { id, hostId, agent, projectPath } = record;
  const { t } = useTranslation();
  const { agents, projects } = useServices();
  const { showToast, showError } = useDialogs();
  const [chat] = useState(() => agents.getChat(id));
  const [rowStates] = useState(() => createStore(() => ({})));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const error = useStore(chat.store, state =>
    state.isLoaded ? state.error : null,
  );
  const hasMessages = useStore(
    chat.store,
    state => state.items.length + state.queuedInstructions.length > 0,
  );
  const homeDirectory = useHostSetup(hostId)?.homeDirectory;
  const isInHome = projectPath === '~' || projectPath === homeDirectory;
  const directoryName = isInHome ? null : getBaseName(projectPath);
  const { name: agentName, hasModes } = AGENTS[agent];
  const view = useMemo(
    () => ({ ...callbacks, chat, hostId, agentName, rowStates }),
    [callbacks, chat, hostId, agentName, rowStates],
  );

  useEffect(
    () => (isFocused ? chat.markVisible() : undefined),
    [chat, isFocused],
  );

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  async function selectDirectory(path: string) {
    setIsPickerOpen(false);
    await agents.setProjectPath(hostId, path);
    await projects.saveDirectory(hostId, path);
    if (agents.store.getState().hosts.get(hostId)?.currentChat?.id !== id) {
      showToast(t('chat.newChatInDirectory', { directory: getBaseName(path) }));
    }
  }

  return (
    <ChatViewContext value={view}>
      <ProjectBar
        hostId={hostId}
        directoryName={directoryName}
        hasModes={hasModes}
        onChooseDirectory={openPicker}
      />
      <ConnectionBanner hostId={hostId} />
      {error && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={translateError(t, error)}
          action={{ label: t('common.retry'), onPress: chat.retry }}
        />
      )}
      <View style={styles.feed}>
        {hasMessages ? (
          <ChatFeed />
        ) : (
          <EmptyChat
            directoryName={directoryName}
            hasRemoteMessages={record.lastInstructionAt !== null}
            onChooseDirectory={openPicker}
          />
        )}
      </View>
      <View style={styles.footer}>
        <RunStatusBar />
        <Composer />
      </View>
      {isPickerOpen && (
        <DirectoryPicker
          hostId={hostId}
          initialPath={projectPath}
          title={t('chat.projectDirectory')}
          onSelect={path => selectDirectory(path).catch(showError)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ChatViewContext>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  footer: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AgentSelector } from '../components/chat/AgentSelector';
import type { ChatCallbacks } from '../components/chat/ChatViewContext';
import { CurrentChat } from '../components/chat/CurrentChat';
import { OtherChatBanner } from '../components/chat/OtherChatBanner';
import { PendingCheck } from '../components/chat/setup/PendingCheck';
import { useChatMenu } from '../components/chat/useChatMenu';
import { ConnectionBanner } from '../components/connections/ConnectionBanner';
import { ToolScreen } from '../components/tools/ToolScreen';
import { IconButton, Screen, useDialogs } from '../components/ui';
import { useHostAgents } from '../hooks/useAgents';
import { useHost } from '../hooks/useHost';
import { useServices } from '../hooks/useServices';

interface Props {
  hostId: string;
  isFocused: boolean;
  /** Memoized, because every row of the chat depends on it. */
  callbacks: ChatCallbacks;
  onBack(): void;
  onOpenHistory(): void;
  onOpenGit(projectPath: string): void;
  onOpenTerminal(): void;
}

export function AgentChatScreen({
  hostId,
  onBack,
  onOpenHistory,
  onOpenGit,
  ...chatProps
}: Props) {
  const { t } = useTranslation();
  const { agents } = useServices();
  const { showError } = useDialogs();
  const host = useHost(hostId);
  const hostAgents = useHostAgents(hostId);
  const showMenu = useChatMenu({
    onOpenGit,
    onOpenTerminal: chatProps.onOpenTerminal,
    onOpenSetup: chatProps.callbacks.onOpenSetup,
  });

  // Before the first paint, so that a remembered agent never shows as unchosen.
  useLayoutEffect(() => agents.openHost(hostId), [agents, hostId]);

  if (!host || !hostAgents) {
    // It says that the host was deleted.
    return (
      <ToolScreen
        hostId={hostId}
        title={t('sessions.kinds.agent')}
        onBack={onBack}
        children={null}
      />
    );
  }
  const { currentChat, chats } = hostAgents;
  const startedChat = chats.find(chat => chat.id === currentChat?.id);
  return (
    <Screen
      title={<AgentSelector host={host} />}
      onBack={onBack}
      actions={
        currentChat && (
          <>
            <IconButton
              icon={SquarePen}
              iconSize={20}
              label={t('chat.newChat')}
              disabled={!startedChat}
              onPress={() => agents.startNewChat(hostId).catch(showError)}
            />
            <IconButton
              icon={History}
              iconSize={20}
              label={t('chat.history.title')}
              onPress={() => onOpenHistory()}
            />
            <IconButton
              icon={Ellipsis}
              iconSize={20}
              label={t('chat.options')}
              onPress={() => showMenu(startedChat)}
            />
          </>
        )
      }
    >
      <OtherChatBanner chats={chats} currentChat={currentChat} />
      {currentChat ? (
        <CurrentChat key={currentChat.id} record={currentChat} {...chatProps} />
      ) : (
        <>
          <ConnectionBanner hostId={hostId} />
          <PendingCheck hostId={hostId} />
        </>
      )}
    </Screen>
  );
}

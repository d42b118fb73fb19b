import { FlashList } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChatHistoryRow } from '../components/chat/ChatHistoryRow';
import { useChatMenu } from '../components/chat/useChatMenu';
import { ToolScreen } from '../components/tools/ToolScreen';
import { EmptyState, IconButton, useDialogs } from '../components/ui';
import { useHostAgents } from '../hooks/useAgents';
import { useServices } from '../hooks/useServices';
import { spacing } from '../theme';

interface Props {
  hostId: string;
  /** Returns to the chat screen. */
  onBack(): void;
  onOpenTerminal(): void;
}

export function AgentHistoryScreen({ hostId, onBack, onOpenTerminal }: Props) {
  const { t } = useTranslation();
  const { agents } = useServices();
  const { showError } = useDialogs();
  const hostAgents = useHostAgents(hostId);
  const showMenu = useChatMenu({ onOpenTerminal });
  const chats = hostAgents?.chats ?? [];

  function openChat(chatId: string): void {
    agents.selectChat(chatId).catch(showError);
    onBack();
  }

  const newChatAction = {
    label: t('chat.newChat'),
    onPress(): void {
      agents.startNewChat(hostId).catch(showError);
      onBack();
    },
  };

  return (
    <ToolScreen
      hostId={hostId}
      title={t('chat.history.title')}
      onBack={onBack}
      actions={
        chats.length > 0 && (
          <IconButton
            icon={SquarePen}
            iconSize={20}
            color="accent"
            {...newChatAction}
          />
        )
      }
    >
      {chats.length === 0 ? (
        <EmptyState
          icon={MessagesSquare}
          title={t('chat.history.emptyTitle')}
          message={t('chat.history.emptyMessage')}
          action={newChatAction}
        />
      ) : (
        <FlashList
          data={chats}
          keyExtractor={chat => chat.id}
          contentContainerStyle={styles.list}
          renderItem={({ item: chat }) => (
            <ChatHistoryRow
              chat={chat}
              isCurrent={chat.id === hostAgents?.currentChat?.id}
              onOpen={() => openChat(chat.id)}
              onShowMenu={() => showMenu(chat)}
            />
          )}
        />
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });

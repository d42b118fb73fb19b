import { useTranslation } from 'react-i18next';
import { AGENTS } from '../../agents/agents';
import type { HostAgents } from '../../agents/types';
import { useServices } from '../../hooks/useServices';
import { SESSION_ICONS, STATE_TONES } from '../sessions/sessionAppearance';
import { Banner, useDialogs } from '../ui';

/** Leads to the chat that the host's card reports, when that is not the current one. */
export function OtherChatBanner({
  chats,
  currentChat,
}: Pick<HostAgents, 'chats' | 'currentChat'>) {
  const { t } = useTranslation();
  const { agents } = useServices();
  const { showError } = useDialogs();
  const otherChats = chats.filter(({ id }) => id !== currentChat?.id);
  const waitingChat = otherChats.find(
    ({ activity }) => activity === 'needsInput',
  );
  const chat =
    waitingChat ?? otherChats.find(({ activity }) => activity === 'unread');
  if (!chat) {
    return null;
  }
  const { name } = AGENTS[chat.agent];
  return (
    <Banner
      icon={SESSION_ICONS.agent}
      tone={STATE_TONES[waitingChat ? 'needsInput' : 'unread']}
      message={
        waitingChat
          ? t('chat.otherChat.needsInput', { name })
          : t('chat.otherChat.unread', { name })
      }
      action={{
        label: t('chat.otherChat.open'),
        onPress: () => agents.selectChat(chat.id).catch(showError),
      }}
    />
  );
}

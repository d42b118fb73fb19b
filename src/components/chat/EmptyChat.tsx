import { useTranslation } from 'react-i18next';
import { SESSION_ICONS } from '../sessions/sessionAppearance';
import { EmptyState, ErrorState, LoadingState } from '../ui';
import { useChatState, useChatView } from './ChatViewContext';

interface Props {
  /** `null` for the home directory. */
  directoryName: string | null;
  /** The chat was started on another device. */
  hasRemoteMessages: boolean;
  onChooseDirectory(): void;
}

/** Fills a chat that has no message on this device. */
export function EmptyChat({
  directoryName,
  hasRemoteMessages,
  onChooseDirectory,
}: Props) {
  const { t } = useTranslation();
  const { chat, agentName } = useChatView();
  const isLoaded = useChatState(state => state.isLoaded);
  const isCatchingUp = useChatState(state => state.isCatchingUp);
  const error = useChatState(state => state.error);

  if (!isLoaded) {
    // Reading the device takes a few frames, in which a spinner would only flicker.
    return (
      error && (
        <ErrorState
          title={t('chat.openFailed')}
          error={error}
          onRetry={chat.retry}
        />
      )
    );
  }
  if (hasRemoteMessages && isCatchingUp) {
    return <LoadingState message={t('chat.status.catchingUp')} />;
  }
  const heading = {
    icon: SESSION_ICONS.agent,
    title: t('chat.empty.title', { name: agentName }),
  };
  return directoryName ? (
    <EmptyState
      {...heading}
      message={t('chat.empty.inProject', { directory: directoryName })}
    />
  ) : (
    <EmptyState
      {...heading}
      message={t('chat.empty.inHome')}
      action={{
        label: t('chat.empty.chooseDirectory'),
        onPress: onChooseDirectory,
      }}
    />
  );
}

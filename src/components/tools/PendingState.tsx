import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { EmptyState, ErrorState, LoadingState } from '../ui';

interface Props {
  hostId: string;
  errorTitle: string;
  query: { error: unknown; refetch(): unknown };
}

/** Fills the screen while a `useServerQuery` has no data: offline, failed or loading. */
export function PendingState({ hostId, errorTitle, query }: Props) {
  const { t } = useTranslation();
  if (useConnectionStatus(hostId).state === 'failed') {
    return (
      <EmptyState
        icon={Unplug}
        tone="neutral"
        title={errorTitle}
        message={t('errors.connectionClosed')}
      />
    );
  }
  return query.error ? (
    <ErrorState
      title={errorTitle}
      error={query.error}
      onRetry={query.refetch}
    />
  ) : (
    <LoadingState />
  );
}

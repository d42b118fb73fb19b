import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { DEFAULT_CONNECTION_DELAYS } from '../../services/connections/HostConnection';
import type { ConnectionStatus } from '../../services/connections/types';
import { Banner } from '../ui';

interface Props {
  status: ConnectionStatus;
  /** A sentence on what a reconnect means for the current screen. */
  reconnectingNote?: string;
  onRetry(): void;
}

/** Shows a connection that is not up, with its cause and Retry. */
export function ConnectionStatusBanner({
  status,
  reconnectingNote = '',
  onRetry,
}: Props) {
  const { t } = useTranslation();

  switch (status.state) {
    case 'connecting':
      return <Banner isBusy message={t('connections.connecting')} />;
    case 'reconnecting': {
      const progress = t('connections.reconnecting', {
        attempt: status.attempt,
        total: DEFAULT_CONNECTION_DELAYS.retryDelaysMs.length,
      });
      return (
        <Banner
          isBusy
          tone="warning"
          message={`${progress} ${reconnectingNote}`.trim()}
        />
      );
    }
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={translateError(t, status.error)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    default:
      return null;
  }
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import { DEFAULT_CONNECTION_DELAYS } from '../../services/connections/HostConnection';
import { Banner } from '../ui';

/** Shows a connection that is not up, with its cause and Retry. */
export function ConnectionBanner({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const { connections } = useServices();
  const status = useConnectionStatus(hostId);

  switch (status.state) {
    case 'connecting':
      return <Banner isBusy message={t('connections.connecting')} />;
    case 'reconnecting':
      return (
        <Banner
          isBusy
          tone="warning"
          message={t('connections.reconnecting', {
            attempt: status.attempt,
            total: DEFAULT_CONNECTION_DELAYS.retryDelaysMs.length,
          })}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={translateError(t, status.error)}
          action={{
            label: t('common.retry'),
            onPress: () => connections.retryConnection(hostId),
          }}
        />
      );
    default:
      return null;
  }
}

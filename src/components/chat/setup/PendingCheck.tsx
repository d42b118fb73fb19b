import { useTranslation } from 'react-i18next';
import { useHostSetup } from '../../../hooks/useAgents';
import { useConnectionStatus } from '../../../hooks/useConnectionStatus';
import { useServices } from '../../../hooks/useServices';
import { SESSION_ICONS } from '../../sessions/sessionAppearance';
import { EmptyState, ErrorState, LoadingState } from '../../ui';

/** Fills a screen that needs to know the host's CLIs, until it does. */
export function PendingCheck({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const { setup } = useServices().agents;
  const hostSetup = useHostSetup(hostId);
  const { state } = useConnectionStatus(hostId);

  if (state === 'failed') {
    // The connection's banner has the cause and Retry.
    return (
      <EmptyState
        icon={SESSION_ICONS.agent}
        tone="neutral"
        title={t('chat.checkFailed')}
        message={t('chat.checkNeedsConnection')}
      />
    );
  }
  if (hostSetup?.error && !hostSetup.isChecking) {
    return (
      <ErrorState
        title={t('chat.checkFailed')}
        error={hostSetup.error}
        onRetry={() => setup.checkHost(hostId)}
      />
    );
  }
  return <LoadingState message={t('chat.checkingServer')} />;
}

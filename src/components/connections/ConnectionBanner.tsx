import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useServices } from '../../hooks/useServices';
import { ConnectionStatusBanner } from './ConnectionStatusBanner';

export function ConnectionBanner({ hostId }: { hostId: string }) {
  const { connections } = useServices();
  const status = useConnectionStatus(hostId);
  return (
    <ConnectionStatusBanner
      status={status}
      onRetry={() => connections.retryConnection(hostId)}
    />
  );
}

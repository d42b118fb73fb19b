import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { Directory } from '../../hooks/useDirectory';
import { translateError } from '../../i18n/translateError';
import { ConnectionBanner } from '../connections/ConnectionBanner';
import { Banner } from '../ui';

interface Props {
  hostId: string;
  directory: Directory;
  startPath: string;
  deletingName: string | null;
}

/** The most urgent notice. An error that already fills the screen is not repeated. */
export function DirectoryBanner({
  hostId,
  directory,
  startPath,
  deletingName,
}: Props) {
  const { t } = useTranslation();
  const { state } = useConnectionStatus(hostId);
  const { entries, error, isFallback, reload } = directory;

  if (error && !entries?.length && state !== 'reconnecting') {
    return null;
  }
  if (state !== 'connected') {
    return <ConnectionBanner hostId={hostId} />;
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={translateError(t, error)}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  }
  if (deletingName !== null) {
    return (
      <Banner isBusy message={t('files.deleting', { name: deletingName })} />
    );
  }
  return (
    isFallback && (
      <Banner message={t('files.startMissing', { path: startPath })} />
    )
  );
}

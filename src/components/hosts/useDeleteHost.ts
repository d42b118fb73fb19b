import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { Host } from '../../services/hosts/hostSchema';
import { useDialogs } from '../ui';

/** Asks first. Resolves to whether the host was deleted. */
export function useDeleteHost(): (host: Host) => Promise<boolean> {
  const { t } = useTranslation();
  const { hosts, sync } = useServices();
  const { confirmAction } = useDialogs();

  return async host => {
    const dependentNames = hosts.collection
      .listRecords()
      .filter(other => other.jumpHostId === host.id)
      .map(other => other.name);
    const sentences = [
      t('hosts.deleteMessage'),
      sync.store.getState().account && t('hosts.deleteSyncWarning'),
      dependentNames.length > 0 &&
        t('hosts.deleteJumpWarning', { names: dependentNames.join(', ') }),
    ];
    const isConfirmed = await confirmAction({
      title: t('hosts.deleteTitle', { name: host.name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await hosts.deleteHost(host.id);
    }
    return isConfirmed;
  };
}

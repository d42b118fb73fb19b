import { useMutation } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { hasErrorCode } from '../../utils/errors';
import { SwitchRow, useDialogs } from '../ui';

export function LockSettingsRow() {
  const { t } = useTranslation();
  const { lock } = useServices();
  const { confirmAction, showError } = useDialogs();
  const isEnabled = useStore(lock.store, state => state.isEnabled);

  async function confirmAndEnableLock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('lock.setting.confirmTitle'),
      message: t('lock.setting.confirmMessage'),
      confirmLabel: t('lock.setting.confirm'),
    });
    if (isConfirmed) {
      await lock.enableLock(t('lock.setting.enableReason'));
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (shouldEnable: boolean) =>
      shouldEnable
        ? confirmAndEnableLock()
        : lock.disableLock(t('lock.setting.disableReason')),
    onError(error) {
      if (!hasErrorCode(error, 'lockCancelled')) {
        showError(error);
      }
    },
  });

  return (
    <SwitchRow
      icon={ScanFace}
      label={t('lock.setting.label')}
      description={t('lock.setting.description')}
      isChecked={isEnabled}
      disabled={isPending}
      onChange={mutate}
    />
  );
}

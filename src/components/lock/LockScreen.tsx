import { useMutation } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { hasErrorCode } from '../../utils/errors';
import { Button } from '../ui';
import { LockPanel } from './LockPanel';
import { useUnlock } from './useUnlock';

/** Sheets are beneath the lock, so this confirmation replaces the screen instead. */
function ResetConfirmation({ onCancel }: { onCancel(): void }) {
  const { t } = useTranslation();
  const { lock } = useServices();
  const reset = useMutation({
    mutationFn: () => lock.resetLock(t('lock.reset.start')),
  });
  return (
    <LockPanel
      title={t('lock.reset.title')}
      message={t('lock.reset.message')}
      error={reset.error}
    >
      <Button
        variant="danger"
        label={t('lock.reset.confirm')}
        isBusy={reset.isPending}
        onPress={() => reset.mutate()}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </LockPanel>
  );
}

export function LockScreen() {
  const { t } = useTranslation();
  const unlock = useUnlock();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  if (isConfirmingReset) {
    return <ResetConfirmation onCancel={() => setIsConfirmingReset(false)} />;
  }
  return (
    <LockPanel
      title={t('lock.title')}
      message={t('lock.message')}
      error={unlock.error}
    >
      <Button
        icon={LockOpen}
        label={t('lock.unlock')}
        isBusy={unlock.isPending}
        onPress={() => unlock.mutate()}
      />
      {hasErrorCode(unlock.error, 'lockKeyUnavailable') && (
        <Button
          variant="plain"
          label={t('lock.reset.start')}
          onPress={() => setIsConfirmingReset(true)}
        />
      )}
    </LockPanel>
  );
}

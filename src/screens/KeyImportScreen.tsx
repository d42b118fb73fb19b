import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyImportFields,
  KeyImportStatus,
} from '../components/keys/KeyImportFields';
import { Button, Screen, Section, useDialogs } from '../components/ui';
import { useKeyImport } from '../hooks/useKeyImport';

interface Props {
  onDirtyChange(isDirty: boolean): void;
  onDone(): void;
  onBack(): void;
}

export function KeyImportScreen({ onDirtyChange, onDone, onBack }: Props) {
  const { t } = useTranslation();
  const { showToast } = useDialogs();
  const form = useKeyImport(() => {
    showToast(t('keys.imported'));
    onDone();
  });
  useEffect(() => onDirtyChange(form.isDirty), [form.isDirty, onDirtyChange]);

  return (
    <Screen
      scrollable
      title={t('keys.import')}
      onBack={onBack}
      banner={<KeyImportStatus form={form} />}
    >
      <Section padded footer={t('keys.listFooter')}>
        <KeyImportFields form={form} />
      </Section>
      <Button
        label={t('keys.importConfirm')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyImport } from '../../hooks/useKeyImport';
import type { SshKey } from '../../services/keys/createKeyService';
import { Sheet, SheetButtons } from '../ui';
import { KeyImportFields, KeyImportStatus } from './KeyImportFields';

interface Props {
  onImported(key: SshKey): void;
  onCancel(): void;
}

/** Imports a key without leaving the login that needs it. */
export function KeyImportSheet({ onImported, onCancel }: Props) {
  const { t } = useTranslation();
  const form = useKeyImport(onImported);
  return (
    <Sheet
      title={t('keys.import')}
      onDismiss={() => (form.isDirty ? Keyboard.dismiss() : onCancel())}
      footer={
        <>
          <KeyImportStatus rounded form={form} />
          <SheetButtons
            confirmLabel={t('keys.importConfirm')}
            isBusy={form.isSubmitting}
            onConfirm={form.submitForm}
            onCancel={onCancel}
          />
        </>
      }
    >
      <KeyImportFields form={form} />
    </Sheet>
  );
}

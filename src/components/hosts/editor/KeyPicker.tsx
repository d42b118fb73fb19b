import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import FileInput from 'lucide-react-native/icons/file-input';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { translateFieldError } from '../../../i18n/translateError';
import { Button, SelectField, useCopyText, useDialogs } from '../../ui';
import type { HostForm } from './useHostForm';

const GENERATE_OPTION = 'generate';
const IMPORT_OPTION = 'import';

export function KeyPicker({
  form,
  onImportKey,
}: {
  form: HostForm;
  onImportKey(): void;
}) {
  const { t } = useTranslation();
  const { keys } = useServices();
  const { showError } = useDialogs();
  const copyText = useCopyText();
  const keyRecords = useRecords(keys.collection);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'keyId',
  });
  const selectKey = field.onChange;
  const selectedKey = keyRecords.find(key => key.id === field.value);
  const generation = useMutation({
    mutationFn: (label: string) => keys.generateKey(label),
    onError: showError,
  });

  // A key that is generated or imported while this form is open is meant for this host.
  useEffect(
    () =>
      keys.collection.subscribeToChanges(changes => {
        const creation = changes.find(change => !change.previous);
        if (creation) {
          selectKey(creation.id);
        }
      }),
    [keys, selectKey],
  );

  function handleChange(value: string | null) {
    if (value === GENERATE_OPTION) {
      generation.mutate(
        t('hosts.editor.generatedKeyLabel', { number: keyRecords.length + 1 }),
      );
    } else if (value === IMPORT_OPTION) {
      onImportKey();
    } else {
      selectKey(value);
    }
  }

  return (
    <>
      <SelectField<string | null>
        label={t('hosts.editor.sshKey')}
        placeholder={
          field.value
            ? t('hosts.editor.missingKey')
            : t('hosts.editor.chooseKey')
        }
        hint={selectedKey && t('hosts.editor.keyHint')}
        error={translateFieldError(t, fieldState.error)}
        value={field.value}
        options={[
          ...keyRecords.map(key => ({
            value: key.id,
            label: key.label,
            description: key.type,
            icon: KeyRound,
          })),
          {
            value: GENERATE_OPTION,
            label: t('hosts.editor.generateKey'),
            icon: Plus,
          },
          {
            value: IMPORT_OPTION,
            label: t('hosts.editor.importKey'),
            icon: FileInput,
          },
        ]}
        onChange={handleChange}
      />
      {selectedKey && (
        <Button
          compact
          variant="tinted"
          icon={Copy}
          label={t('hosts.editor.copyPublicKey')}
          onPress={() => copyText(selectedKey.publicKey)}
        />
      )}
    </>
  );
}

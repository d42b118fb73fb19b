import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { translateError } from '../i18n/translateError';
import type { SshKey } from '../services/keys/createKeyService';
import { hasErrorCode } from '../utils/errors';
import { toFieldError } from '../utils/fieldSchemas';
import { useServices } from './useServices';

/** Lets the unlocking notice reach the screen before key derivation blocks the JavaScript thread. */
const NOTICE_PAINT_DELAY_MS = 100;

const keyImportSchema = z.object({
  label: z.string().trim(),
  keyText: z.string().trim().min(1, toFieldError('keyTextRequired')),
  passphrase: z.string(),
});

export type KeyImportForm = ReturnType<typeof useKeyImport>;

export function useKeyImport(onImported: (key: SshKey) => void) {
  const { t } = useTranslation();
  const { keys, platform } = useServices();
  const {
    control,
    formState,
    getValues,
    handleSubmit,
    setError,
    setValue,
    clearErrors,
  } = useForm({
    resolver: zodResolver(keyImportSchema),
    defaultValues: { label: '', keyText: '', passphrase: '' },
  });
  const { isDirty, isSubmitting } = formState;
  const [errorMessage, setErrorMessage] = useState('');

  function showError(error: unknown): void {
    if (hasErrorCode(error, 'keyNeedsPassphrase', 'keyWrongPassphrase')) {
      setError('passphrase', { message: error.code }, { shouldFocus: true });
    } else {
      setErrorMessage(translateError(t, error));
    }
  }

  function setKeyText(text: string): void {
    setValue('keyText', text, { shouldDirty: true });
    clearErrors();
    setErrorMessage('');
  }

  async function loadKeyFile(): Promise<void> {
    const file = await keys.pickKeyFile();
    if (file) {
      setKeyText(file.text);
      setValue(
        'label',
        getValues('label') ||
          file.name.replace(/\.(pem|ppk|key|pub|txt)$/i, ''),
      );
    }
  }

  const importKey = handleSubmit(async ({ label, keyText, passphrase }) => {
    setErrorMessage('');
    if (passphrase) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, NOTICE_PAINT_DELAY_MS),
      );
    }
    await keys
      .importKey({
        label: label || t('keys.defaultImportName'),
        keyText,
        passphrase,
      })
      .then(onImported, showError);
  });

  return {
    control,
    errorMessage,
    isDirty,
    isSubmitting,
    isUnlocking: isSubmitting && getValues('passphrase') !== '',
    pasteKey: () => platform.clipboard.readText().then(setKeyText, showError),
    chooseFile: () => loadKeyFile().catch(showError),
    submitForm(): void {
      if (!isSubmitting) {
        void importKey();
      }
    },
  };
}

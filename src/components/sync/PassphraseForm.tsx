import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import {
  newPassphraseFormSchema,
  passphraseFormSchema,
} from '../../services/sync/syncForms';
import { AppText, Banner, Button, FormTextField } from '../ui';

export type PassphraseMode = 'create' | 'unlock' | 'unlockAfterReset' | 'reset';

export function PassphraseForm({ mode }: { mode: PassphraseMode }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isNew = mode === 'create' || mode === 'reset';
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      isNew ? newPassphraseFormSchema : passphraseFormSchema,
    ),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const request = useMutation({
    mutationFn: isNew ? sync.replacePassphrase : sync.unlockWithPassphrase,
  });
  const submitForm = () =>
    handleSubmit(({ passphrase }) => request.mutate(passphrase))();

  return (
    <>
      <AppText>{t(`sync.passphraseModes.${mode}.message`)}</AppText>
      <FormTextField
        secureTextEntry
        control={control}
        name="passphrase"
        label={t('sync.passphrase')}
        enterKeyHint={isNew ? 'next' : 'go'}
        onSubmitEditing={isNew ? () => setFocus('confirmation') : submitForm}
      />
      {isNew && (
        <FormTextField
          secureTextEntry
          control={control}
          name="confirmation"
          label={t('sync.confirmPassphrase')}
        />
      )}
      {request.isError && (
        <Banner
          rounded
          tone="danger"
          message={translateError(t, request.error)}
        />
      )}
      <Button
        variant={mode === 'reset' ? 'danger' : 'primary'}
        label={t(`sync.passphraseModes.${mode}.submit`)}
        isBusy={request.isPending}
        onPress={submitForm}
      />
    </>
  );
}

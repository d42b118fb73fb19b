import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { AuthRequest } from '../../services/sync/authenticateAccount';
import { accountFormSchema } from '../../services/sync/syncForms';
import { Banner, Button, FormTextField, Section } from '../ui';

/** With `knownEmail`, the form only signs in again. */
export function AccountForm({
  knownEmail,
}: {
  knownEmail: string | undefined;
}) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: { email: knownEmail ?? '', password: '' },
  });
  const request = useMutation({ mutationFn: sync.signIn });
  const pendingAction = request.isPending
    ? request.variables.action
    : undefined;
  const submitForm = (action: AuthRequest['action']) =>
    handleSubmit(values => request.mutate({ ...values, action }))();

  return (
    <Section padded title={t('sync.account')} footer={t('sync.explanation')}>
      <FormTextField
        control={control}
        name="email"
        label={t('sync.email')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        secureTextEntry
        control={control}
        name="password"
        label={t('sync.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm('signIn')}
      />
      {request.isError && (
        <Banner
          rounded
          tone="danger"
          message={translateError(t, request.error)}
        />
      )}
      <Button
        label={t('sync.signIn')}
        disabled={request.isPending}
        isBusy={pendingAction === 'signIn'}
        onPress={() => submitForm('signIn')}
      />
      {!knownEmail && (
        <Button
          variant="secondary"
          label={t('sync.createAccount')}
          disabled={request.isPending}
          isBusy={pendingAction === 'createAccount'}
          onPress={() => submitForm('createAccount')}
        />
      )}
    </Section>
  );
}

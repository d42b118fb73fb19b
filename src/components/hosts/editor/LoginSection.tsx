import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import {
  Button,
  Field,
  FormTextField,
  Section,
  SegmentedControl,
  useDialogs,
} from '../../ui';
import { KeyPicker } from './KeyPicker';
import type { HostForm } from './useHostForm';

interface Props {
  form: HostForm;
  hostId: string | undefined;
  onImportKey(): void;
}

function PasswordField({ form, hostId }: Omit<Props, 'onImportKey'>) {
  const { t } = useTranslation();
  const { hosts, secrets } = useServices();
  const { confirmAction, showError } = useDialogs();
  const { data: hasSavedPassword, refetch } = useQuery({
    queryKey: ['hasSavedPassword', hostId],
    queryFn: async () =>
      hostId !== undefined &&
      (await secrets.getSecret('password', hostId)) !== null,
    gcTime: 0,
  });

  async function deletePassword() {
    const isConfirmed = await confirmAction({
      title: t('hosts.editor.forgetPasswordTitle'),
      message: t('hosts.editor.forgetPasswordMessage'),
      confirmLabel: t('hosts.editor.forget'),
      isDestructive: true,
    });
    if (isConfirmed && hostId) {
      await hosts.updateHost(hostId, {}, '');
      await refetch();
    }
  }

  return (
    <>
      <FormTextField
        secureTextEntry
        control={form.control}
        name="password"
        label={t('hosts.editor.password')}
        placeholder={hasSavedPassword ? '••••••••' : undefined}
        hint={
          hasSavedPassword
            ? t('hosts.editor.savedPasswordHint')
            : t('hosts.editor.passwordHint')
        }
      />
      {hasSavedPassword && (
        <Button
          compact
          variant="secondary"
          label={t('hosts.editor.forgetPassword')}
          onPress={() => deletePassword().catch(showError)}
        />
      )}
    </>
  );
}

export function LoginSection({ form, hostId, onImportKey }: Props) {
  const { t } = useTranslation();
  const { protocol, authMethod } = form.values;
  return (
    <Section padded title={t('hosts.editor.loginSection')}>
      <FormTextField
        monospace
        control={form.control}
        name="username"
        label={t('hosts.editor.username')}
      />
      {protocol !== 'ftp' && (
        <Field label={t('hosts.editor.authMethod')}>
          <SegmentedControl
            label={t('hosts.editor.authMethod')}
            options={[
              { value: 'password', label: t('hosts.editor.password') },
              { value: 'key', label: t('hosts.editor.key') },
            ]}
            value={authMethod}
            onChange={value => form.updateValues({ authMethod: value })}
          />
        </Field>
      )}
      {authMethod === 'password' ? (
        <PasswordField form={form} hostId={hostId} />
      ) : (
        <KeyPicker form={form} onImportKey={onImportKey} />
      )}
    </Section>
  );
}

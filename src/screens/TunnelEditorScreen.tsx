import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  RecordFormScreen,
  type RecordFormProps,
} from '../components/tools/RecordFormScreen';
import { FormTextField, Section } from '../components/ui';
import { useServices } from '../hooks/useServices';
import {
  formatTunnel,
  tunnelFormSchema,
  type Tunnel,
} from '../services/tunnels/tunnelSchema';
import { hasErrorCode } from '../utils/errors';

interface Props extends RecordFormProps {
  /** Omitted for a new tunnel. */
  tunnel?: Tunnel;
}

export function TunnelEditorScreen({ tunnel, ...formProps }: Props) {
  const { t } = useTranslation();
  const { tunnels } = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(tunnelFormSchema),
    defaultValues: {
      localPort: String(tunnel?.localPort ?? ''),
      remoteHost: tunnel?.remoteHost ?? 'localhost',
      remotePort: String(tunnel?.remotePort ?? ''),
    },
  });

  const submitForm = handleSubmit(async fields => {
    try {
      await tunnels.saveTunnel(
        { ...fields, hostId: formProps.hostId },
        tunnel?.id,
      );
      formProps.onDone();
    } catch (error) {
      if (!hasErrorCode(error, 'tunnelPortTaken')) {
        throw error;
      }
      setError('localPort', { message: error.code }, { shouldFocus: true });
    }
  });

  return (
    <RecordFormScreen
      {...formProps}
      title={tunnel ? t('tunnels.edit') : t('tunnels.add')}
      formState={formState}
      onSubmit={submitForm}
      deletion={
        tunnel && {
          label: t('tunnels.delete'),
          title: t('tunnels.deleteTitle'),
          message: formatTunnel(tunnel),
          deleteRecord: () => tunnels.deleteTunnel(tunnel),
        }
      }
    >
      <Section padded>
        <FormTextField
          monospace
          control={control}
          name="localPort"
          inputMode="numeric"
          label={t('tunnels.localPort')}
          hint={t('tunnels.localPortHint')}
        />
        <FormTextField
          monospace
          control={control}
          name="remoteHost"
          inputMode="url"
          label={t('tunnels.remoteHost')}
          hint={t('tunnels.remoteHostHint')}
        />
        <FormTextField
          monospace
          control={control}
          name="remotePort"
          inputMode="numeric"
          label={t('tunnels.remotePort')}
        />
      </Section>
    </RecordFormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  RecordFormScreen,
  type RecordFormProps,
} from '../components/tools/RecordFormScreen';
import {
  Banner,
  Field,
  FormTextField,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../components/ui';
import { useServices } from '../hooks/useServices';
import type { DatabaseEngine } from '../platform/remote/database';
import {
  createDatabaseFormValues,
  databaseFormSchema,
  DEFAULT_DATABASE_PORTS,
  type DatabaseConnection,
} from '../services/databases/databaseSchema';

interface Props extends RecordFormProps {
  /** Omitted for a new connection. */
  connection?: DatabaseConnection;
}

export function DatabaseEditorScreen({ connection, ...formProps }: Props) {
  const { t } = useTranslation();
  const { databases } = useServices();
  const form = useForm({
    resolver: zodResolver(databaseFormSchema),
    defaultValues: createDatabaseFormValues(connection),
  });
  const [engine, viaTunnel] = form.watch(['engine', 'viaTunnel']);
  const fieldProps = { control: form.control, monospace: true };

  function changeEngine(newEngine: DatabaseEngine) {
    if (form.getValues('port') === String(DEFAULT_DATABASE_PORTS[engine])) {
      form.setValue('port', String(DEFAULT_DATABASE_PORTS[newEngine]));
    }
    form.setValue('engine', newEngine, { shouldDirty: true });
  }

  const submitForm = form.handleSubmit(async ({ password, ...fields }) => {
    await databases.saveConnection(
      { ...fields, hostId: formProps.hostId },
      password,
      connection?.id,
    );
    formProps.onDone();
  });

  return (
    <RecordFormScreen
      {...formProps}
      title={connection ? t('databases.edit') : t('databases.add')}
      formState={form.formState}
      onSubmit={submitForm}
      deletion={
        connection && {
          label: t('databases.delete'),
          title: t('databases.deleteTitle'),
          message: t('databases.deleteMessage'),
          deleteRecord: () => databases.deleteConnection(connection),
        }
      }
    >
      <Section padded>
        <Field label={t('databases.engine')}>
          <SegmentedControl
            label={t('databases.engine')}
            options={[
              { value: 'postgres', label: t('databases.engines.postgres') },
              { value: 'mysql', label: t('databases.engines.mysql') },
            ]}
            value={engine}
            onChange={changeEngine}
          />
        </Field>
        <FormTextField
          {...fieldProps}
          name="hostname"
          inputMode="url"
          label={t('databases.hostname')}
          hint={
            viaTunnel
              ? t('databases.tunnelHostnameHint')
              : t('databases.directHostnameHint')
          }
        />
        <FormTextField
          {...fieldProps}
          name="port"
          inputMode="numeric"
          label={t('databases.port')}
        />
        <FormTextField
          {...fieldProps}
          name="database"
          label={t('databases.database')}
        />
        <FormTextField
          {...fieldProps}
          name="username"
          label={t('databases.username')}
        />
        <FormTextField
          {...fieldProps}
          secureTextEntry
          name="password"
          label={t('databases.password')}
          hint={connection && t('databases.savedPasswordHint')}
        />
      </Section>
      <Section footer={viaTunnel ? t('databases.tunnelHint') : undefined}>
        <SwitchRow
          icon={Lock}
          label={t('databases.viaTunnel')}
          isChecked={viaTunnel}
          onChange={isChecked =>
            form.setValue('viaTunnel', isChecked, { shouldDirty: true })
          }
        />
        {!viaTunnel && (
          <Banner
            tone="warning"
            icon={LockOpen}
            message={t('databases.directHint')}
          />
        )}
      </Section>
    </RecordFormScreen>
  );
}

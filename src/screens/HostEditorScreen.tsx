import Anchor from 'lucide-react-native/icons/anchor';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressSection } from '../components/hosts/editor/AddressSection';
import { LoginSection } from '../components/hosts/editor/LoginSection';
import { OptionsSection } from '../components/hosts/editor/OptionsSection';
import { useHostForm } from '../components/hosts/editor/useHostForm';
import { useDeleteHost } from '../components/hosts/useDeleteHost';
import {
  Button,
  Row,
  Screen,
  Section,
  SwitchRow,
  useDialogs,
} from '../components/ui';
import { useHost } from '../hooks/useHost';
import { useServices } from '../hooks/useServices';
import type { HostFormOutput } from '../services/hosts/hostForm';
import { hasErrorCode } from '../utils/errors';

interface Props {
  /** `undefined` adds a host. */
  hostId: string | undefined;
  /** The initial group of a new host. */
  groupId: string | undefined;
  onBack(): void;
  onDone(): void;
  onDirtyChange(isDirty: boolean): void;
  onImportKey(): void;
  onHostLimitReached(): void;
}

export function HostEditorScreen({
  hostId,
  groupId,
  onBack,
  onDone,
  onDirtyChange,
  onImportKey,
  onHostLimitReached,
}: Props) {
  const { t } = useTranslation();
  const { hosts } = useServices();
  const { showError } = useDialogs();
  const host = useHost(hostId);
  const form = useHostForm(host, groupId);
  const deleteHost = useDeleteHost();

  useEffect(() => onDirtyChange(form.isDirty), [form.isDirty, onDirtyChange]);

  async function saveHost({ fields, password }: HostFormOutput) {
    if (host) {
      const keepsSavedPassword =
        fields.authMethod === 'password' && password === '';
      await hosts.updateHost(
        host.id,
        fields,
        keepsSavedPassword ? undefined : password,
      );
    } else {
      await hosts.createHost({ ...fields, pinned: false }, password);
    }
    onDone();
  }

  async function submitForm() {
    form.splitAddress();
    try {
      await form.handleSubmit(saveHost)();
    } catch (error) {
      if (hasErrorCode(error, 'hostLimitReached', 'hostReadOnly')) {
        onHostLimitReached();
      } else {
        showError(error);
      }
    }
  }

  async function confirmDeletion() {
    if (host && (await deleteHost(host))) {
      onDone();
    }
  }

  return (
    <Screen
      scrollable
      title={hostId ? t('hosts.editHost') : t('hosts.addHost')}
      onBack={onBack}
      actions={
        <Button
          variant="plain"
          label={t('common.save')}
          isBusy={form.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AddressSection form={form} />
      <LoginSection form={form} hostId={hostId} onImportKey={onImportKey} />
      <OptionsSection form={form} hostId={hostId} />
      {form.values.protocol === 'ssh' && (
        <Section footer={t('hosts.editor.keepShellHint')}>
          <SwitchRow
            icon={Anchor}
            label={t('hosts.editor.keepShell')}
            isChecked={form.values.keepShellRunning}
            onChange={keepShellRunning =>
              form.updateValues({ keepShellRunning })
            }
          />
        </Section>
      )}
      {host && (
        <Section>
          <Row
            icon={Trash}
            tone="danger"
            label={t('hosts.deleteHost')}
            onPress={() => confirmDeletion().catch(showError)}
          />
        </Section>
      )}
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  applyAddress,
  applyProtocol,
  createHostFormValues,
  hostFormSchema,
  type HostFormValues,
} from '../../../services/hosts/hostForm';
import type { Host, Protocol } from '../../../services/hosts/hostSchema';
import { parseHostAddress } from '../../../services/hosts/parseHostAddress';
import { useDialogs } from '../../ui';

export type HostForm = ReturnType<typeof useHostForm>;

export function useHostForm(
  host: Host | undefined,
  groupId: string | undefined,
) {
  const { t } = useTranslation();
  const { showToast } = useDialogs();
  const form = useForm({
    resolver: zodResolver(hostFormSchema),
    defaultValues: createHostFormValues(host, groupId),
  });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;

  function updateValues(changes: Partial<HostFormValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof HostFormValues, value, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
    }
  }

  /** Moves the username, port and other parts of the Host field's text to their own fields. */
  function splitAddress(): void {
    const address = parseHostAddress(form.getValues('hostname'));
    if (address) {
      updateValues(applyAddress(form.getValues(), address));
    }
    if (address?.hasJumpHost) {
      showToast(t('hosts.editor.chooseJumpHost'));
    }
  }

  return {
    control: form.control,
    values: form.watch(),
    handleSubmit: form.handleSubmit,
    isDirty,
    isSubmitting,
    updateValues,
    splitAddress,
    changeProtocol: (protocol: Protocol) =>
      updateValues(applyProtocol(form.getValues(), protocol)),
  };
}

import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Section, useDialogs } from '../ui';
import { ToolScreen } from './ToolScreen';

export interface RecordFormProps {
  hostId: string;
  onBack(): void;
  onDone(): void;
  onDirtyChange(isDirty: boolean): void;
}

interface Props extends RecordFormProps {
  title: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  onSubmit(): Promise<void>;
  /** Omitted for a new record. */
  deletion?: {
    label: string;
    title: string;
    message: string;
    deleteRecord(): Promise<void>;
  };
  children: ReactNode;
}

/** The frame of a form that adds, edits or deletes one of a host's records. */
export function RecordFormScreen({
  formState: { isDirty, isSubmitting },
  deletion,
  onSubmit,
  onDone,
  onDirtyChange,
  children,
  ...screenProps
}: Props) {
  const { t } = useTranslation();
  const { confirmAction, showError } = useDialogs();
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  async function confirmDeletion() {
    const confirmation = {
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (deletion && (await confirmAction({ ...deletion, ...confirmation }))) {
      await deletion.deleteRecord();
      onDone();
    }
  }

  return (
    <ToolScreen
      scrollable
      {...screenProps}
      actions={
        <Button
          variant="plain"
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={() => onSubmit().catch(showError)}
        />
      }
    >
      {children}
      {deletion && (
        <Section>
          <Row
            icon={Trash}
            tone="danger"
            label={deletion.label}
            onPress={() => confirmDeletion().catch(showError)}
          />
        </Section>
      )}
    </ToolScreen>
  );
}

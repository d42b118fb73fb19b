import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormTextField,
  Row,
  Screen,
  Section,
  useDialogs,
} from '../components/ui';
import { useServices } from '../hooks/useServices';
import {
  snippetFormSchema,
  type Snippet,
} from '../services/snippets/createSnippetService';

interface Props {
  /** `undefined` adds a snippet. */
  snippetId: string | undefined;
  onBack(): void;
  onDone(): void;
  onDirtyChange(isDirty: boolean): void;
}

export function SnippetEditorScreen({
  snippetId,
  onBack,
  onDone,
  onDirtyChange,
}: Props) {
  const { t } = useTranslation();
  const { snippets } = useServices();
  const { confirmAction, showError } = useDialogs();
  const [snippet] = useState(() =>
    snippetId ? snippets.collection.getRecord(snippetId) : undefined,
  );
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(snippetFormSchema),
    defaultValues: {
      name: snippet?.name ?? '',
      body: snippet?.body ?? '',
      language: snippet?.language ?? '',
    },
  });

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = handleSubmit(fields =>
    snippets.saveSnippet(fields, snippetId).then(onDone, showError),
  );

  async function confirmDeletion({ id, name }: Snippet): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('files.deleteTitle', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await snippets.deleteSnippet(id).then(onDone, showError);
    }
  }

  return (
    <Screen
      scrollable
      title={t(snippet ? 'editor.snippets.edit' : 'editor.snippets.add')}
      onBack={onBack}
      actions={
        <Button
          variant="plain"
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <Section padded>
        <FormTextField control={control} name="name" label={t('common.name')} />
        <FormTextField
          multiline
          monospace
          control={control}
          name="body"
          label={t('editor.snippets.body')}
        />
        <FormTextField
          control={control}
          name="language"
          label={t('editor.snippets.language')}
          hint={t('editor.snippets.languageHint')}
        />
      </Section>
      {snippet && (
        <Section>
          <Row
            icon={Trash}
            tone="danger"
            label={t('editor.snippets.delete')}
            onPress={() => confirmDeletion(snippet)}
          />
        </Section>
      )}
    </Screen>
  );
}

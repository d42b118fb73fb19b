import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../i18n/translateError';
import { TextField } from '../TextField';
import { Sheet } from './Sheet';
import { SheetButtons } from './SheetButtons';

export interface TextPromptRequest<Result> {
  title: string;
  message?: string;
  label: string;
  confirmLabel: string;
  initialValue?: string;
  placeholder?: string;
  monospace?: boolean;
  secureTextEntry?: boolean;
  inputMode?: 'numeric';
  /** A rejection is shown below the field, and the sheet stays open with the text. */
  onSubmit(text: string): Promise<Result>;
}

export function TextPromptSheet<Result>({
  title,
  message,
  confirmLabel,
  initialValue = '',
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptRequest<Result> & { onClose(result: Result | undefined): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const submission = useMutation({
    mutationFn: () => onSubmit(text),
    onSuccess: onClose,
  });
  const cancelPrompt = () => onClose(undefined);

  function submitText() {
    if (!submission.isPending) {
      submission.mutate();
    }
  }

  return (
    <Sheet
      title={title}
      message={message}
      onDismiss={cancelPrompt}
      footer={
        <SheetButtons
          confirmLabel={confirmLabel}
          isBusy={submission.isPending}
          onConfirm={submitText}
          onCancel={cancelPrompt}
        />
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        enterKeyHint="done"
        value={text}
        error={
          submission.error ? translateError(t, submission.error) : undefined
        }
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}

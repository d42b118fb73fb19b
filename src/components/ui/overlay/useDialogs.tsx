import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { translateError } from '../../../i18n/translateError';
import { createId } from '../../../utils/createId';
import { OptionSheet, type OptionRequest } from './OptionSheet';
import { setOverlayElement, useOverlayStore } from './overlayStore';
import { Sheet } from './Sheet';
import { SheetButtons } from './SheetButtons';
import { TextPromptSheet, type TextPromptRequest } from './TextPromptSheet';

interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Sheets as promises, and toasts. A dismissed sheet resolves to `false` or `undefined`. */
export function useDialogs() {
  const { t } = useTranslation();
  const store = useOverlayStore();

  return useMemo(() => {
    function showDialog<Result>(
      renderDialog: (close: (result: Result) => void) => ReactNode,
    ): Promise<Result> {
      const id = createId();
      return new Promise(resolve => {
        const dialog = renderDialog(result => {
          setOverlayElement(store, 'dialogs', id, null);
          resolve(result);
        });
        setOverlayElement(store, 'dialogs', id, dialog);
      });
    }

    function confirmAction({ title, message, ...buttonProps }: ConfirmRequest) {
      return showDialog<boolean>(close => (
        <Sheet
          title={title}
          message={message}
          onDismiss={() => close(false)}
          footer={
            <SheetButtons
              {...buttonProps}
              onConfirm={() => close(true)}
              onCancel={() => close(false)}
            />
          }
        />
      ));
    }

    function chooseOption<const Value>(request: OptionRequest<Value>) {
      Keyboard.dismiss();
      return showDialog<Value | undefined>(close => (
        <OptionSheet {...request} onClose={close} />
      ));
    }

    function promptText<Result>(request: TextPromptRequest<Result>) {
      return showDialog<Result | undefined>(close => (
        <TextPromptSheet {...request} onClose={close} />
      ));
    }

    function showToast(message: string): void {
      store.setState({ toast: { message, isError: false } });
    }

    function showError(error: unknown): void {
      store.setState({
        toast: { message: translateError(t, error), isError: true },
      });
    }

    return {
      showDialog,
      confirmAction,
      chooseOption,
      promptText,
      showToast,
      showError,
    };
  }, [store, t]);
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useDialogs } from './overlay/useDialogs';

/** Copies to the clipboard and confirms with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices().platform;
  const { showToast, showError } = useDialogs();
  return useCallback(
    text => {
      clipboard
        .writeText(text)
        .then(() => showToast(t('common.copied')), showError);
    },
    [clipboard, showToast, showError, t],
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../components/ui';

/** Props for a form screen. Leaving a dirty form asks first, except through `onDone`. */
export function useDiscardGuard(message?: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const [isDirty, setIsDirty] = useState(false);
  const isDoneRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isDoneRef.current ||
      (await confirmAction({
        title: t('common.discardTitle'),
        message: message ?? t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  const closeForm = useCallback(() => {
    isDoneRef.current = true;
    navigation.goBack();
  }, [navigation]);

  return {
    onDirtyChange: setIsDirty,
    onDone: closeForm,
    onBack: navigation.goBack,
  };
}

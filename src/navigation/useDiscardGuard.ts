import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../components/ui';

/** Props for a form screen. Leaving a dirty form shows it and asks first, except through `onDone`. */
export function useDiscardGuard(message?: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const { confirmAction } = useDialogs();
  const [isDirty, setIsDirty] = useState(false);
  const isDoneRef = useRef(false);

  /** The sidebar can open other screens over a form. */
  function revealForm(): void {
    if (!navigation.isFocused()) {
      navigation.dispatch(({ index, routes }) =>
        StackActions.pop(index - routes.findIndex(route => route.key === key)),
      );
    }
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isDoneRef.current) {
      revealForm();
      isDoneRef.current = await confirmAction({
        title: t('common.discardTitle'),
        message: message ?? t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
    }
    if (isDoneRef.current) {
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

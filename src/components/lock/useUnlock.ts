import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';

/** Prompts once by itself, as soon as the app is active, and keeps the keyboard away meanwhile. */
export function useUnlock() {
  const { t } = useTranslation();
  const { lock, platform } = useServices();
  const isAppActive = useStore(lock.store, state => state.isAppActive);
  const hasPrompted = useRef(false);
  const mutation = useMutation({
    mutationFn: () => lock.unlockApp(t('lock.unlockReason')),
  });
  const { mutate } = mutation;

  useEffect(() => {
    // The prompt itself makes iOS inactive, so prompting on every activation would loop on Cancel.
    if (isAppActive && !hasPrompted.current) {
      hasPrompted.current = true;
      mutate();
    }
  }, [isAppActive, mutate]);

  useEffect(() => {
    const clearFocus = () => platform.screenPrivacy.clearFocus();
    clearFocus();
    // A sheet that opens beneath the lock can focus its field.
    const subscription = Keyboard.addListener('keyboardWillShow', clearFocus);
    return () => subscription.remove();
  }, [platform]);

  return mutation;
}

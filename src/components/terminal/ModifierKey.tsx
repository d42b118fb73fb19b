import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModifierState } from '../../terminal/pageProtocol';
import { KeyCap } from './KeyCap';

const DOUBLE_TAP_MS = 300;

interface Props {
  label: string;
  state: ModifierState;
  disabled: boolean;
  onChange(state: ModifierState): void;
}

/** Works like a phone's Shift key: a tap applies to the next key, and a double tap or a hold locks it. */
export function ModifierKey({ label, state, disabled, onChange }: Props) {
  const { t } = useTranslation();
  const lastPressTimeRef = useRef(0);

  function handlePress(): void {
    const isDoubleTap = Date.now() - lastPressTimeRef.current < DOUBLE_TAP_MS;
    lastPressTimeRef.current = Date.now();
    if (state === 'off') {
      onChange('once');
    } else {
      onChange(state === 'once' && isDoubleTap ? 'locked' : 'off');
    }
  }

  return (
    <KeyCap
      label={label}
      state={state}
      disabled={disabled}
      aria-pressed={state !== 'off'}
      accessibilityValue={{ text: t(`terminal.keys.${state}`) }}
      accessibilityHint={t('terminal.keys.lockHint')}
      onPress={handlePress}
      onLongPress={() => onChange('locked')}
    />
  );
}

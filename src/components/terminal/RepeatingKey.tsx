import { useEffect, useEffectEvent, useState } from 'react';
import { KeyCap, type KeyCapProps } from './KeyCap';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 50;

export function RepeatingKey(props: KeyCapProps & { onPress(): void }) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(() => props.onPress());
  // A key that is disabled while held may report no release.
  if (isHeld && props.disabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    repeatPress();
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <KeyCap
      {...props}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

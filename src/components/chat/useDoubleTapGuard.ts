import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * `true` for a moment after `key` changes. It disables a button that has just taken the position
 * of another, where the second tap of a double tap would land.
 */
export function useDoubleTapGuard(key: string | number): boolean {
  const [settledKey, setSettledKey] = useState<string | number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return settledKey !== key;
}

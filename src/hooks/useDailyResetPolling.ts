import { useEffect } from 'react';
import { useDailyResetCheck } from './useDailyResetCheck';

const POLL_INTERVAL_MS = 60_000;

/** Resets a board that stays open in the foreground overnight. */
export function useDailyResetPolling(isEnabled: boolean): void {
  const checkDailyResets = useDailyResetCheck();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const interval = setInterval(checkDailyResets, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [checkDailyResets, isEnabled]);
}

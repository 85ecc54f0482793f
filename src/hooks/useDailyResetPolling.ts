import { useEffect } from 'react';
import { useDailyResetCheck } from './useDailyResetCheck';

const POLL_INTERVAL_MS = 60_000;

/** Resets the boards of an app that stays in the foreground overnight. */
export function useDailyResetPolling(): void {
  const checkDailyResets = useDailyResetCheck();
  useEffect(() => {
    const interval = setInterval(checkDailyResets, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [checkDailyResets]);
}

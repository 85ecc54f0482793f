import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useServices';

const POLL_INTERVAL_MS = 250;

/** Re-renders on a change only while `isWatching` is true. */
export function useIsSystemUiOpen(isWatching: boolean): boolean {
  const { systemUi } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = isWatching
        ? setInterval(listener, POLL_INTERVAL_MS)
        : undefined;
      return () => clearInterval(interval);
    },
    [isWatching],
  );
  return useSyncExternalStore(subscribe, systemUi.isSystemUiOpen);
}

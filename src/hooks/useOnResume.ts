import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `listener` each time the app returns to the foreground. */
export function useOnResume(listener: () => void): void {
  const { appLifecycle } = useServices().adapters;
  const onResume = useEffectEvent(listener);
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'foreground') {
          onResume();
        }
      }),
    [appLifecycle],
  );
}

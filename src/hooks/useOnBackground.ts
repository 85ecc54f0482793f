import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `listener` each time the app goes to the background. */
export function useOnBackground(listener: () => void): void {
  const { appLifecycle } = useServices().adapters;
  const onBackground = useEffectEvent(listener);
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'background') {
          onBackground();
        }
      }),
    [appLifecycle],
  );
}

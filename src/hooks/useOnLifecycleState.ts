import { useEffect, useEffectEvent } from 'react';
import type { LifecycleState } from '../adapters/appLifecycle';
import { useServices } from './useServices';

/** Calls `listener` each time the app enters `targetState`. */
export function useOnLifecycleState(
  targetState: LifecycleState,
  listener: () => void,
): void {
  const { appLifecycle } = useServices().adapters;
  const onEnter = useEffectEvent(listener);
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === targetState) {
          onEnter();
        }
      }),
    [appLifecycle, targetState],
  );
}

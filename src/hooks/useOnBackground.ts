import { useOnLifecycleState } from './useOnLifecycleState';

/** Calls `listener` each time the app goes to the background. */
export function useOnBackground(listener: () => void): void {
  useOnLifecycleState('background', listener);
}

import { useOnLifecycleState } from './useOnLifecycleState';

/** Calls `listener` each time the app returns to the foreground. */
export function useOnResume(listener: () => void): void {
  useOnLifecycleState('foreground', listener);
}

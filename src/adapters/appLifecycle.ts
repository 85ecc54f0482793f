import type { Unsubscribe } from '../domain/types';

/** iOS's transient `inactive` state counts as `foreground`. */
export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Whether the camera, a picker or the share sheet puts the app in the `background`. */
  isPausedBySystemUi(): boolean;
  getState(): LifecycleState;
  /** Calls `listener` only when the state changes. */
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

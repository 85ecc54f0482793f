import { AppState, type AppStateStatus, Platform } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../appLifecycle';

function getLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' ? 'background' : 'foreground';
}

export const appLifecycle: AppLifecycle = {
  isPausedBySystemUi: () => Platform.OS === 'android',
  getState: () => getLifecycleState(AppState.currentState),
  subscribe(listener) {
    let previousState = getLifecycleState(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      const state = getLifecycleState(status);
      if (state !== previousState) {
        previousState = state;
        listener(state);
      }
    });
    return () => subscription.remove();
  },
};

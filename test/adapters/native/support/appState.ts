import { AppState } from 'react-native';

/** Sends `statuses` to the latest subscriber of `AppState`. */
export function emitAppStatuses(...statuses: string[]) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  statuses.forEach(status => listener(status));
}

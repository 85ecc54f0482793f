import notifee, { type Notification } from '@notifee/react-native';
import type { Unsubscribe } from '../../domain/types';
import { runDetached } from '../../utils/logError';
import { createBufferedEmitter } from './bufferedEmitter';

// Module state, because Android can start the runtime for an event alone,
// before any adapter exists.
const presses = createBufferedEmitter<string>();
const reportedPressKeys = new Set<string>();

/**
 * One press can arrive both as an event and as the initial notification. A
 * board reuses its id, so the scheduled timestamp tells its presses apart.
 */
export function reportPress({ id, data }: Notification): void {
  const pressKey = `${id}@${data?.timestamp}`;
  if (id !== undefined && !reportedPressKeys.has(pressKey)) {
    reportedPressKeys.add(pressKey);
    presses.emit(id);
  }
}

async function reportLaunchPress(): Promise<void> {
  const launch = await notifee.getInitialNotification();
  if (launch) {
    reportPress(launch.notification);
  }
}

export function subscribeToPresses(
  listener: (id: string) => void,
): Unsubscribe {
  runDetached('Reading the launch notification', reportLaunchPress());
  return presses.subscribe(listener);
}

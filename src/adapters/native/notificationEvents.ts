import notifee, { type Event, EventType } from '@notifee/react-native';
import { logError } from '../../utils/logError';
import { reportPress } from './notificationPresses';
import { recordIfSuppressed } from './suppressedNotifications';

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    reportPress(detail.notification);
  } else if (type === EventType.DELIVERED && detail.notification) {
    await recordIfSuppressed(detail.notification).catch((error: unknown) =>
      logError('recordIfSuppressed', error),
    );
  }
}

/** The entry point calls this once, outside any component. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

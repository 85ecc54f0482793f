import notifee, { type Event, EventType } from '@notifee/react-native';
import { logError } from '../../utils/logError';
import { reportPress } from './notificationPresses';
import { recordOutcome } from './soundedNotifications';

const FIRED_EVENT_TYPES = [
  EventType.DELIVERED,
  EventType.PRESS,
  EventType.DISMISSED,
];

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (!detail.notification || !FIRED_EVENT_TYPES.includes(type)) {
    return;
  }
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
  await recordOutcome(detail.notification).catch((error: unknown) =>
    logError('recordOutcome', error),
  );
}

/** The entry point calls this once, outside any component. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

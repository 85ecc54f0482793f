import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  IOSNotificationSetting,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { fileStorage } from './fileStorage';

/** Notifee delays each iOS event by 1 s, and by 2 s during a launch. */
const IOS_EVENT_TIMEOUT_MS = 2500;
const MARKER_POLL_MS = 100;

/** One empty file per id, because the process may end before the app opens. */
function getMarkerDirectory(): string {
  return `${fileStorage.cacheDirectory}/sounded-notifications`;
}

async function hasMarker(id: string): Promise<boolean> {
  return (await fileStorage.listDirectory(getMarkerDirectory())).includes(id);
}

async function waitForMarker(id: string): Promise<boolean> {
  for (let ms = 0; ms < IOS_EVENT_TIMEOUT_MS; ms += MARKER_POLL_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, MARKER_POLL_MS));
    if (await hasMarker(id)) {
      return true;
    }
  }
  return false;
}

/** False when the app's notifications, or those of `channelId`, are off or muted. */
export async function isSoundAllowed(channelId?: string): Promise<boolean> {
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  const channel = channelId ? await notifee.getChannel(channelId) : null;
  const importance = channel?.importance ?? AndroidImportance.DEFAULT;
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    ios.sound !== IOSNotificationSetting.DISABLED &&
    importance >= AndroidImportance.DEFAULT
  );
}

/**
 * For a notification that was delivered, pressed or dismissed. Android reports
 * a delivery even when it shows nothing.
 */
export async function recordIfSounded({
  id,
  android,
}: Notification): Promise<void> {
  // Rewriting a marker would remove it for a moment.
  if (
    id !== undefined &&
    !(await hasMarker(id)) &&
    (await isSoundAllowed(android?.channelId))
  ) {
    await fileStorage.createDirectory(getMarkerDirectory());
    await fileStorage.writeText(`${getMarkerDirectory()}/${id}`, '');
  }
}

export function clearSoundRecord(id: string): Promise<void> {
  return fileStorage.removePath(`${getMarkerDirectory()}/${id}`);
}

export async function hasSounded(id: string): Promise<boolean> {
  // A late alarm is still pending, and so is one that "Force stop" removed.
  if ((await notifee.getTriggerNotificationIds()).includes(id)) {
    return false;
  }
  if (await hasMarker(id)) {
    return true;
  }
  const displayed = (await notifee.getDisplayedNotifications()).find(
    candidate => candidate.id === id,
  );
  if (displayed) {
    return isSoundAllowed(displayed.notification.android?.channelId);
  }
  // iOS reports no delivery in the background, and a press only after the app has resumed.
  return Platform.OS === 'ios' && (await isSoundAllowed()) && waitForMarker(id);
}

import notifee, {
  AuthorizationStatus,
  type Notification,
} from '@notifee/react-native';
import { fileStorage } from './fileStorage';

/** Holds one empty file per id, because the process may end before the app opens. */
function getMarkerDirectory(): string {
  return `${fileStorage.cacheDirectory}/suppressed-notifications`;
}

async function isBlocked({ android }: Notification): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.DENIED ||
    (android?.channelId !== undefined &&
      (await notifee.isChannelBlocked(android.channelId)))
  );
}

/** Android reports a delivery even when it shows nothing; iOS does not. */
export async function recordIfSuppressed(
  notification: Notification,
): Promise<void> {
  if (await isBlocked(notification)) {
    const directory = getMarkerDirectory();
    await fileStorage.createDirectory(directory);
    await fileStorage.writeText(`${directory}/${notification.id}`, '');
  }
}

export function listSuppressedIds(): Promise<string[]> {
  return fileStorage.listDirectory(getMarkerDirectory());
}

export function clearSuppression(id: string): Promise<void> {
  return fileStorage.removePath(`${getMarkerDirectory()}/${id}`);
}

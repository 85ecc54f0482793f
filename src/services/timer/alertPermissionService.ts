import type { AlertPermissions } from '../../adapters/notificationScheduler';
import { logError } from '../../utils/logError';
import type { CoreServices } from '../coreServices';

/** The permissions that a timer's notification needs. */
export interface AlertPermissionService {
  getPermissions(): Promise<AlertPermissions>;
  areNotificationsGranted(): Promise<boolean>;
  /** Shows the system dialog if the user has not answered it. Never rejects. */
  requestPermission(): Promise<void>;
}

export function createAlertPermissionService({
  adapters: { notificationScheduler: scheduler },
  settings,
  systemUi,
}: CoreServices): AlertPermissionService {
  let permissionRequest: Promise<void> | null = null;

  async function getPermissions(): Promise<AlertPermissions> {
    return scheduler.getPermissions((await settings.getSettings()).timerSound);
  }

  async function areNotificationsGranted(): Promise<boolean> {
    return (await getPermissions()).notifications === 'granted';
  }

  async function showPermissionDialog(): Promise<void> {
    try {
      // Android reports `denied` before the first request too.
      if (!(await areNotificationsGranted())) {
        await systemUi.runWithSystemUi(() => scheduler.requestPermission());
      }
    } catch (error) {
      logError('NotificationScheduler.requestPermission', error);
    }
  }

  /** On Android, Notifee never settles a request that a second one overlaps. */
  function requestPermission(): Promise<void> {
    permissionRequest ??= showPermissionDialog().finally(() => {
      permissionRequest = null;
    });
    return permissionRequest;
  }

  return { getPermissions, areNotificationsGranted, requestPermission };
}

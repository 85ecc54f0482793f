import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../permissions';

/**
 * Null when the platform needs no permission: both photo pickers and Android's
 * camera app run outside this app's process.
 */
function getPlatformPermission(name: PermissionName): Permission | null {
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'camera':
      return isIos ? PERMISSIONS.IOS.CAMERA : null;
    case 'microphone':
      return isIos
        ? PERMISSIONS.IOS.MICROPHONE
        : PERMISSIONS.ANDROID.RECORD_AUDIO;
    case 'photoLibrary':
      return null;
  }
}

export const permissions: Permissions = {
  async requestPermission(name) {
    const permission = getPlatformPermission(name);
    return (
      permission === null || (await request(permission)) === RESULTS.GRANTED
    );
  },
  openAppSettings: () => openSettings('application'),
};

import type { PermissionName } from '../../src/adapters/permissions';
import type { FakeNotificationScheduler } from '../fakes/fakeNotificationScheduler';
import type { FakePhone } from '../fakes/fakePhone';

/** The state of a fake phone, besides files and the database, that survives a reload. */
export interface PhoneSettings {
  clockOffsetMs: number;
  deniedPermissionNames: PermissionName[];
  passcodeHash: string | null;
  isKeystoreUnreadable: boolean;
  isDatabaseUnreadable: boolean;
  notifications: Pick<
    FakeNotificationScheduler,
    'permission' | 'areExactAlarmsAllowed' | 'pending' | 'displayed'
  >;
}

export function getPhoneSettings(phone: FakePhone): PhoneSettings {
  const { permission, areExactAlarmsAllowed, pending, displayed } =
    phone.notificationScheduler;
  return {
    clockOffsetMs: phone.clock.offsetMs,
    deniedPermissionNames: [...phone.permissions.deniedNames],
    passcodeHash: phone.passcodeStorage.hash,
    isKeystoreUnreadable: phone.passcodeStorage.isUnreadable,
    isDatabaseUnreadable: phone.database.isUnreadable,
    notifications: { permission, areExactAlarmsAllowed, pending, displayed },
  };
}

export function applyPhoneSettings(
  phone: FakePhone,
  settings: PhoneSettings,
): void {
  settings.deniedPermissionNames.forEach(name => phone.permissions.deny(name));
  phone.passcodeStorage.hash = settings.passcodeHash;
  phone.passcodeStorage.isUnreadable = settings.isKeystoreUnreadable;
  phone.database.isUnreadable = settings.isDatabaseUnreadable;
  Object.assign(phone.notificationScheduler, settings.notifications);
  // Also fires the notifications that came due while the page was closed.
  phone.clock.advance(settings.clockOffsetMs);
}

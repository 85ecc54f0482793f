import type {
  PermissionName,
  Permissions,
} from '../../src/adapters/permissions';
import type { FakeAppLifecycle } from './fakeAppLifecycle';

/** The first request of each permission shows the system dialog. */
export class FakePermissions implements Permissions {
  readonly deniedNames = new Set<PermissionName>();
  readonly requestedNames: PermissionName[] = [];
  openedSettingsCount = 0;

  constructor(private readonly appLifecycle: FakeAppLifecycle) {}

  async requestPermission(name: PermissionName): Promise<boolean> {
    const isFirstRequest = !this.requestedNames.includes(name);
    const getAnswer = (): boolean => !this.deniedNames.has(name);
    this.requestedNames.push(name);
    return isFirstRequest
      ? this.appLifecycle.showSystemScreen(getAnswer)
      : getAnswer();
  }

  async openAppSettings(): Promise<void> {
    this.openedSettingsCount += 1;
  }

  deny(name: PermissionName): void {
    this.deniedNames.add(name);
  }

  allow(name: PermissionName): void {
    this.deniedNames.delete(name);
  }
}

import type {
  AlertPermissions,
  NotificationScheduler,
  TimerNotification,
} from '../../src/adapters/notificationScheduler';
import type { Unsubscribe } from '../../src/domain/types';
import { Emitter, LaunchEmitter } from './emitter';
import type { FakeAppLifecycle } from './fakeAppLifecycle';
import type { FakeClock } from './fakeClock';
import { MethodFaults } from './faults';

interface ScheduledNotification extends TimerNotification {
  isExact: boolean;
}

interface FiredNotification extends ScheduledNotification {
  /** False when notifications were not granted. A vibration counts as a sound. */
  hasSounded: boolean;
}

/** The longest delay that `setTimeout` accepts. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Fires by the clock, also while the app is in the foreground or closed. */
export class FakeNotificationScheduler
  extends MethodFaults<
    'schedule' | 'cancel' | 'getPermissions' | 'getPendingIds' | 'hasSounded'
  >
  implements NotificationScheduler
{
  permission: AlertPermissions['notifications'] = 'granted';
  /** What the user answers when `permission` is `undetermined`. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  permissionRequestCount = 0;
  areExactAlarmsAllowed = true;
  pending: ScheduledNotification[] = [];
  /** In the notification tray. */
  displayed: FiredNotification[] = [];
  readonly fired: FiredNotification[] = [];
  readonly scheduledIds: string[] = [];
  readonly cancelledIds: string[] = [];
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];
  readonly trayChanges = new Emitter<void>();
  private readonly presses = new LaunchEmitter<string>();
  /** Pressed or swiped away since they were last scheduled. */
  private readonly handledIds = new Set<string>();
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly clock: FakeClock,
    private readonly appLifecycle: FakeAppLifecycle,
  ) {
    super();
    clock.changes.subscribe(() => this.fireDueNotifications());
  }

  async getPermissions(): Promise<AlertPermissions> {
    this.throwIfFailing('getPermissions');
    return {
      notifications: this.permission,
      areExactAlarmsAllowed: this.areExactAlarmsAllowed,
    };
  }

  async requestPermission(): Promise<void> {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') {
      await this.appLifecycle.showSystemScreen(() => {
        this.permission = this.permissionAnswer;
      });
    }
  }

  async schedule(notification: TimerNotification): Promise<void> {
    this.throwIfFailing('schedule');
    const { id, timestamp } = notification;
    if (timestamp <= this.clock.getTime()) {
      throw new Error(`timestamp ${timestamp} must be in the future`);
    }
    this.scheduledIds.push(id);
    this.handledIds.delete(id);
    this.pending = [
      ...omitId(this.pending, id),
      { ...notification, isExact: this.areExactAlarmsAllowed },
    ];
    this.resetTimeout();
  }

  async cancel(id: string): Promise<void> {
    this.throwIfFailing('cancel');
    this.cancelledIds.push(id);
    this.pending = omitId(this.pending, id);
    this.dismiss(id);
    this.handledIds.delete(id);
    this.resetTimeout();
  }

  async getPendingIds(): Promise<string[]> {
    this.throwIfFailing('getPendingIds');
    return this.pending.map(({ id }) => id);
  }

  async getDisplayedIds(): Promise<string[]> {
    return this.displayed.map(({ id }) => id);
  }

  async hasSounded(id: string): Promise<boolean> {
    this.throwIfFailing('hasSounded');
    return (
      !hasId(this.pending, id) &&
      (hasId(this.displayed, id) || this.handledIds.has(id))
    );
  }

  subscribeToPresses(listener: (id: string) => void): Unsubscribe {
    return this.presses.subscribe(listener);
  }

  async openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
  }

  fireDueNotifications(): void {
    const now = this.clock.getTime();
    this.pending
      .filter(({ timestamp }) => timestamp <= now)
      .forEach(({ id }) => this.fire(id));
    this.resetTimeout();
  }

  /** Fires a pending notification now, whatever its timestamp. */
  fire(id: string): void {
    const scheduled = this.pending.find(candidate => candidate.id === id);
    if (scheduled === undefined) {
      throw new Error(`No pending notification has the id "${id}"`);
    }
    const notification = {
      ...scheduled,
      hasSounded: this.permission === 'granted',
    };
    this.pending = omitId(this.pending, id);
    this.fired.push(notification);
    if (notification.hasSounded) {
      this.displayed = [...omitId(this.displayed, id), notification];
      this.trayChanges.emit();
    }
  }

  /** While the app is closed, the press is reported to its next launch. */
  press(id: string): void {
    if (!hasId(this.displayed, id)) {
      throw new Error(`No displayed notification has the id "${id}"`);
    }
    this.dismiss(id);
    this.appLifecycle.setState('foreground');
    this.presses.emit(id);
  }

  dismiss(id: string): void {
    this.handledIds.add(id);
    this.displayed = omitId(this.displayed, id);
    this.trayChanges.emit();
  }

  private resetTimeout(): void {
    clearTimeout(this.timeout);
    if (this.pending.length > 0) {
      const delayMs =
        Math.min(...this.pending.map(({ timestamp }) => timestamp)) -
        this.clock.getTime();
      this.timeout = setTimeout(
        () => this.fireDueNotifications(),
        Math.min(delayMs, MAX_TIMEOUT_MS),
      );
    }
  }
}

function hasId(items: { id: string }[], id: string): boolean {
  return items.some(item => item.id === id);
}

function omitId<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

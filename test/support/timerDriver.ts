import type { FakePhone } from '../../dev/fakes/fakePhone';
import type { LifecycleState } from '../../src/adapters/appLifecycle';
import type { WaitTimer } from '../../src/domain/types';
import type { Services } from '../../src/services';
import { openTestServices } from './testServices';
import { flushTasks } from './time';
import { createWaitingBoard } from './timer';

/** Runs the timer service of a fake phone without any UI. */
export class TimerDriver {
  private stopMonitoring: (() => void) | null = null;

  private constructor(
    readonly phone: FakePhone,
    public services: Services,
    readonly profileId: string,
    readonly boardId: string,
  ) {}

  static async launch(): Promise<TimerDriver> {
    const { phone, services, profileId } = await openTestServices();
    const boardId = await createWaitingBoard(services, profileId);
    const driver = new TimerDriver(phone, services, profileId, boardId);
    await driver.restart();
    return driver;
  }

  get isForeground(): boolean {
    return this.phone.appLifecycle.getState() === 'foreground';
  }

  getTimer(boardId = this.boardId): WaitTimer | undefined {
    const { timers } = this.services.timers.store.getState();
    return timers.find(timer => timer.boardId === boardId);
  }

  start(durationSeconds = 60, boardId = this.boardId): Promise<void> {
    return this.services.timers.startTimer({
      boardId,
      stepItemId: null,
      durationSeconds,
    });
  }

  /** In the background no JS timer runs, as on Android. */
  async advanceTime(durationMs: number): Promise<void> {
    if (this.isForeground) {
      await jest.advanceTimersByTimeAsync(durationMs);
    } else {
      this.phone.clock.advance(durationMs);
    }
    await flushTasks();
  }

  async setLifecycleState(state: LifecycleState): Promise<void> {
    this.phone.appLifecycle.setState(state);
    await flushTasks();
  }

  /** The app gets no background event first. */
  kill(): void {
    this.stopMonitoring?.();
    this.phone.killProcess();
    this.phone.appLifecycle.setState('background');
  }

  async restart(): Promise<void> {
    this.kill();
    this.phone.appLifecycle.setState('foreground');
    this.services = (await openTestServices({ phone: this.phone })).services;
    this.stopMonitoring = this.services.timers.startMonitoring();
    await flushTasks();
  }
}

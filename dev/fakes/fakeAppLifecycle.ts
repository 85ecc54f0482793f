import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/adapters/appLifecycle';
import type { Unsubscribe } from '../../src/domain/types';
import { Emitter } from './emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private state: LifecycleState = 'foreground';
  private readonly changes = new Emitter<LifecycleState>();
  private nextSystemScreenClosed: Promise<void> | null = null;

  isPausedBySystemUi(): boolean {
    return true;
  }

  getState(): LifecycleState {
    return this.state;
  }

  subscribe(listener: (state: LifecycleState) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setState(state: LifecycleState): void {
    if (state !== this.state) {
      this.state = state;
      this.changes.emit(state);
    }
  }

  /** Keeps the next system screen open until the returned function is called. */
  holdNextSystemScreen(): () => void {
    let closeScreen: () => void;
    this.nextSystemScreenClosed = new Promise(resolve => {
      closeScreen = resolve;
    });
    return () => closeScreen();
  }

  /** As on Android, a camera, picker, share sheet or permission dialog pauses the app. */
  async showSystemScreen<Result>(
    getResult: () => Result | Promise<Result>,
  ): Promise<Result> {
    const screenClosed = this.nextSystemScreenClosed;
    this.nextSystemScreenClosed = null;
    this.setState('background');
    try {
      await screenClosed;
      return await getResult();
    } finally {
      this.setState('foreground');
    }
  }
}

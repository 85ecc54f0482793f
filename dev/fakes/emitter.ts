import type { Unsubscribe } from '../../src/domain/types';

export class Emitter<Value> {
  protected readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}

/** Keeps a value that has no listener for the first subscriber, like a launch intent. */
export class LaunchEmitter<Value> extends Emitter<Value> {
  private undeliveredValues: Value[] = [];

  override subscribe(listener: (value: Value) => void): Unsubscribe {
    const unsubscribe = super.subscribe(listener);
    // The native modules report the launch value asynchronously.
    Promise.resolve().then(() =>
      this.undeliveredValues.splice(0).forEach(value => this.emit(value)),
    );
    return unsubscribe;
  }

  override emit(value: Value): void {
    if (this.listeners.size === 0) {
      this.undeliveredValues = [value];
    } else {
      super.emit(value);
    }
  }
}

import type { Unsubscribe } from '../../src/domain/types';

type AdapterMethod = (...parameters: unknown[]) => unknown;

/** Synchronous and free of side effects, so they need no guard. */
const GETTER_NAMES = new Set([
  'getCountryCode',
  'getFileUri',
  'getState',
  'getTime',
  'uses24HourClock',
]);

export function createUnsettledPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/**
 * One run of the app. JavaScript cannot stop the code of a killed run, so
 * `kill` makes its adapters inert: calls never settle and listeners are dropped.
 */
export class AppProcess {
  /** Grows with each call and result. It is stable while the app is idle. */
  activityCount = 0;
  private isAlive = true;
  private readonly cleanups = new Set<() => void>();

  addCleanup(cleanup: () => void): void {
    this.cleanups.add(cleanup);
  }

  kill(): void {
    this.isAlive = false;
    this.cleanups.forEach(cleanup => cleanup());
    this.cleanups.clear();
  }

  bindAdapter<Adapter extends object>(adapter: Adapter): Adapter {
    return new Proxy(adapter, {
      get: (target, key) => {
        const member: unknown = Reflect.get(target, key);
        return typeof member === 'function'
          ? this.guardMethod(String(key), member.bind(target))
          : member;
      },
    });
  }

  private guardMethod(name: string, method: AdapterMethod): AdapterMethod {
    if (GETTER_NAMES.has(name)) {
      return method;
    }
    if (name.startsWith('subscribe')) {
      return listener => {
        const unsubscribe = this.isAlive
          ? (method(listener) as Unsubscribe)
          : () => undefined;
        this.addCleanup(unsubscribe);
        return () => {
          this.cleanups.delete(unsubscribe);
          unsubscribe();
        };
      };
    }
    return (...parameters) => {
      if (!this.isAlive) {
        return createUnsettledPromise();
      }
      this.activityCount += 1;
      const result = method(...parameters);
      return result instanceof Promise
        ? result.finally(() => this.waitForeverIfKilled())
        : result;
    };
  }

  private waitForeverIfKilled(): Promise<never> | undefined {
    this.activityCount += 1;
    return this.isAlive ? undefined : createUnsettledPromise();
  }
}

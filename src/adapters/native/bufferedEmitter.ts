import type { Unsubscribe } from '../../domain/types';

interface BufferedEmitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** Holds values emitted while nothing is subscribed for the next subscriber. */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const pendingValues: Value[] = [];

  return {
    emit(value) {
      if (listeners.size === 0) {
        pendingValues.push(value);
      }
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingValues.splice(0).forEach(value => listener(value));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

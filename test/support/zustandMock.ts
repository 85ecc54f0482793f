import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const storeResets = new Set<() => void>();

function createResettableStore<State>(
  initializer: Zustand.StateCreator<State>,
): Zustand.StoreApi<State> {
  const store = zustand.create(initializer);
  storeResets.add(() => store.setState(store.getInitialState(), true));
  return store;
}

/** Supports both `create(initializer)` and `create()(initializer)`. */
export function create<State>(
  initializer?: Zustand.StateCreator<State>,
): unknown {
  return initializer === undefined
    ? createResettableStore
    : createResettableStore(initializer);
}

export const { createStore, useStore } = zustand;

/** Gives every module-level store the state that a new process would have. */
export function resetStores(): void {
  storeResets.forEach(resetStore => resetStore());
}

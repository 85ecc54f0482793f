import { createStore, type StoreApi } from 'zustand';
import type { FeelingSelection } from '../domain/feelingSelection';
import { createId } from '../utils/createId';

interface SelectionState extends FeelingSelection {
  /** The id under which this feeling and size are saved, however often. */
  entryId: string;
}

/** Each card subscribes to its own part, so that a tap renders only what it changes. */
export type SelectionStore = StoreApi<SelectionState>;

export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>(() => ({
    entryId: createId(),
    feeling: null,
    size: null,
    helper: null,
  }));
}

export function clearSelection(store: SelectionStore): void {
  updateSelection(store, { feeling: null, size: null, helper: null });
}

/** Another feeling or size gets a new `entryId`, so that a saved entry is never rewritten. */
export function updateSelection(
  store: SelectionStore,
  changes: Partial<FeelingSelection>,
): void {
  store.setState(previous => {
    const next = { ...previous, ...changes };
    const isSameEntry =
      next.feeling?.id === previous.feeling?.id &&
      next.size?.size === previous.size?.size;
    return isSameEntry ? next : { ...next, entryId: createId() };
  });
}

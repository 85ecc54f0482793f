import { useEffect } from 'react';
import { hasOpenDraft, useDraftStore } from '../store/draftStore';
import { usePersistDrafts } from './usePersistDrafts';
import { useServices } from './useServices';

const AUTOSAVE_DELAY_MS = 400;

/** Stores the drafts shortly after each change, and at once on a lifecycle change or when one closes. */
export function useDraftAutosave(): void {
  const { adapters, media } = useServices();
  const persistDrafts = usePersistDrafts();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function flushDrafts(): Promise<void> {
      clearTimeout(timeout);
      timeout = undefined;
      return persistDrafts();
    }

    const unsubscribeFromStore = useDraftStore.subscribe(
      async (drafts, previousDrafts) => {
        const hasDraftClosed =
          (previousDrafts.board && !drafts.board) ||
          (previousDrafts.item && !drafts.item);
        if (hasDraftClosed) {
          await flushDrafts();
          await media.sweepUnreferenced();
        } else if (adapters.appLifecycle.getState() === 'background') {
          // Android runs no timeout in the background.
          await flushDrafts();
        } else {
          timeout ??= setTimeout(flushDrafts, AUTOSAVE_DELAY_MS);
        }
      },
    );
    const unsubscribeFromLifecycle = adapters.appLifecycle.subscribe(
      async () => {
        // Also with no new change, because the last write may have failed.
        if (hasOpenDraft()) {
          await flushDrafts();
        }
      },
    );

    return () => {
      clearTimeout(timeout);
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
    };
  }, [adapters, media, persistDrafts]);
}

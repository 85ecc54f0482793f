import { useCallback } from 'react';
import { useDraftStore } from '../store/draftStore';
import { useServices } from './useServices';

/** Returns a function that stores the open drafts now. It never rejects. */
export function usePersistDrafts(): () => Promise<void> {
  const { drafts } = useServices();
  return useCallback(
    () => drafts.persistDrafts(useDraftStore.getState()),
    [drafts],
  );
}

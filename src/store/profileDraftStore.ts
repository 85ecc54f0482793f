import { create } from 'zustand';
import type { ProfileOptions } from '../services/profileService';

interface ProfileDraft {
  /** The route that the changes belong to; another visit starts without them. */
  routeKey: string | null;
  changes: Partial<ProfileOptions>;
}

/** Holds a child's unsaved changes while the lock hides the editor. */
export const useProfileDraftStore = create<ProfileDraft>(() => ({
  routeKey: null,
  changes: {},
}));

export function changeProfileDraft(
  routeKey: string,
  changes: Partial<ProfileOptions>,
): void {
  useProfileDraftStore.setState(draft => ({
    routeKey,
    changes: { ...(draft.routeKey === routeKey && draft.changes), ...changes },
  }));
}

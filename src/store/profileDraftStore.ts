import { create } from 'zustand';
import { type DraftKey, getProfileDraftKey } from '../domain/drafts';
import type { ProfileOptions } from '../services/profileService';

type ProfileChanges = Partial<ProfileOptions>;

/** Holds each child's unsaved changes, because the lock can close the editor. */
const useProfileDraftStore = create<Partial<Record<DraftKey, ProfileChanges>>>(
  () => ({}),
);

/** Undefined while nothing has been changed. */
export function useProfileDraft(
  profileId: string | null,
): ProfileChanges | undefined {
  return useProfileDraftStore(drafts => drafts[getProfileDraftKey(profileId)]);
}

/** The store outlives an Android activity, so a launch can find drafts in it. */
export function listProfileDraftKeys(): string[] {
  return Object.keys(useProfileDraftStore.getState());
}

export function changeProfileDraft(
  profileId: string | null,
  changes: ProfileChanges,
): void {
  const draftKey = getProfileDraftKey(profileId);
  useProfileDraftStore.setState(drafts => ({
    [draftKey]: { ...drafts[draftKey], ...changes },
  }));
}

export function clearProfileDraft(profileId: string | null): void {
  useProfileDraftStore.setState({ [getProfileDraftKey(profileId)]: undefined });
}

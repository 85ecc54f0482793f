import { useDraftStore } from '../store/draftStore';
import { useCurrentProfile } from './queries/profileQueries';

/**
 * The child whose library is read and written. An open board draft decides,
 * because the current child can be switched while the editor stays open.
 */
export function useLibraryProfileId(): string {
  const currentProfileId = useCurrentProfile().id;
  return useDraftStore(({ board }) => board?.profileId ?? currentProfileId);
}

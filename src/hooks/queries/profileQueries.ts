import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { ChildProfile } from '../../domain/types';
import type { ProfileOptions } from '../../services/profileService';
import { clearProfileDraft } from '../../store/profileDraftStore';
import { useServices } from '../useServices';
import { ALL_QUERIES, profileKeys } from './queryKeys';
import { useSettings } from './settingsQueries';

export const ProfilesContext = createContext<ChildProfile[]>([]);

export function useProfiles(): ChildProfile[] {
  return useContext(ProfilesContext);
}

export function useCurrentProfile(): ChildProfile {
  const profiles = useProfiles();
  const { currentProfileId } = useSettings();
  // The two queries refetch separately, so they can disagree for one render.
  const profile =
    profiles.find(({ id }) => id === currentProfileId) ?? profiles[0];
  if (!profile) {
    throw new Error('The child_profiles table is empty');
  }
  return profile;
}

export function useSaveProfile(
  profileId: string | null,
): UseMutationResult<string, Error, ProfileOptions> {
  const { profiles } = useServices();
  return useMutation({
    mutationFn: options => profiles.saveProfile(profileId, options),
    onSuccess: () => clearProfileDraft(profileId),
    meta: { invalidates: [profileKeys.all] },
  });
}

export function useDeleteProfile(): UseMutationResult<void, Error, string> {
  const { profiles } = useServices();
  return useMutation({
    mutationFn: profileId => profiles.deleteProfile(profileId),
    onSuccess: (_result, profileId) => clearProfileDraft(profileId),
    meta: { invalidates: [ALL_QUERIES] },
  });
}

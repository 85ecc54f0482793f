import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findUnusedAvatarId } from '../domain/avatars';
import { MAX_PROFILE_NAME_LENGTH } from '../domain/limits';
import type {
  ProfileContents,
  ProfileOptions,
} from '../services/profileService';
import { requestConfirmation } from '../store/confirmationStore';
import {
  changeProfileDraft,
  clearProfileDraft,
  useProfileDraft,
} from '../store/profileDraftStore';
import { getNameError } from '../utils/getNameError';
import { getProfileName } from '../utils/getProfileName';
import { runDetached } from '../utils/logError';
import {
  useDeleteProfile,
  useProfiles,
  useSaveProfile,
} from './queries/profileQueries';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useServices } from './useServices';

interface ProfileForm {
  values: ProfileOptions;
  nameError: string | null;
  isNameOptional: boolean;
  isSaving: boolean;
  canDelete: boolean;
  changeValues(changes: Partial<ProfileOptions>): void;
  saveProfile(): void;
  requestDeletion(): void;
}

const NEW_PROFILE: Omit<ProfileOptions, 'imageId'> = {
  name: '',
  isVoiceEnabled: true,
  isMotionReduced: false,
  isCountdownVisible: true,
};

/** The state and actions of the child editor. A null `profileId` adds a child. */
export function useProfileForm(profileId: string | null): ProfileForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const profiles = useProfiles();
  const saveMutation = useSaveProfile(profileId);
  const deleteMutation = useDeleteProfile();
  const countMutation = useMutation({
    mutationFn: (id: string) => services.profiles.countContents(id),
  });
  const changes = useProfileDraft(profileId);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  /** `isSaving` is true only from the next render, which a double tap can precede. */
  const hasSaveStarted = useRef(false);
  const allowLeaving = useDiscardPrompt(changes !== undefined, () => {
    clearProfileDraft(profileId);
    runDetached(
      'discardProfileDraft',
      services.profiles.discardProfileDraft(profileId),
    );
  });

  const storedProfile = profiles.find(profile => profile.id === profileId);
  const [initialValues] = useState(
    storedProfile ?? { ...NEW_PROFILE, imageId: findUnusedAvatarId(profiles) },
  );
  const isSaving = saveMutation.isPending || saveMutation.isSuccess;
  // Saving clears the draft while the screen is still visible.
  const values = isSaving
    ? saveMutation.variables
    : { ...initialValues, ...changes };
  const name = values.name.trim();
  // The default child may stay unnamed, so that comfort settings need no typing.
  const isNameOptional = storedProfile?.name === '';
  const nameError =
    isNameOptional && name === ''
      ? null
      : getNameError(name, MAX_PROFILE_NAME_LENGTH);

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  function confirmDeletion(
    { boardCount, entryCount, libraryItemCount }: ProfileContents,
    id: string,
  ): void {
    requestConfirmation({
      icon: Trash,
      title: t('profiles.deleteTitle', {
        name: getProfileName(initialValues),
      }),
      message: t('profiles.deleteMessage', {
        boards: t('profiles.boardCount', { count: boardCount }),
        entries: t('profiles.entryCount', { count: entryCount }),
        libraryItems: t('share.counts.libraryItems', {
          count: libraryItemCount,
        }),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(id, { onSuccess: leaveScreen }),
    });
  }

  return {
    values,
    nameError: hasTriedToSave ? nameError : null,
    isNameOptional,
    isSaving,
    canDelete: storedProfile !== undefined && profiles.length > 1,
    changeValues: newChanges => changeProfileDraft(profileId, newChanges),
    saveProfile() {
      setHasTriedToSave(true);
      if (nameError === null && !hasSaveStarted.current) {
        hasSaveStarted.current = true;
        saveMutation.mutate(
          { ...values, name },
          {
            onSuccess: leaveScreen,
            onError() {
              hasSaveStarted.current = false;
            },
          },
        );
      }
    },
    requestDeletion() {
      if (storedProfile) {
        countMutation.mutate(storedProfile.id, { onSuccess: confirmDeletion });
      }
    },
  };
}

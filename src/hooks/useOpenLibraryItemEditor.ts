import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BLANK_ITEM_VALUES } from '../domain/itemDraft';
import type { ItemCategory, LibraryItem } from '../domain/types';
import { startItemDraft } from '../store/draftStore';
import { createId } from '../utils/createId';
import { useLibraryProfileId } from './useLibraryProfileId';

interface NewLibraryItem {
  label: string;
  imageId?: string | null;
  audioId?: string | null;
  category?: ItemCategory;
}

/** Returns a function that opens the Item Editor on a stored library item, or on a new one. */
export function useOpenLibraryItemEditor(): (
  source: LibraryItem | NewLibraryItem,
) => void {
  const navigation = useNavigation();
  const profileId = useLibraryProfileId();
  return useCallback(
    source => {
      const {
        label,
        imageId = null,
        audioId = null,
        category = BLANK_ITEM_VALUES.category,
      } = source;
      const isStored = 'id' in source;
      startItemDraft(
        {
          boardItem: null,
          libraryItemId: isStored ? source.id : createId(),
          profileId,
          isNew: !isStored,
        },
        {
          label,
          imageId,
          audioId,
          category,
          isSavedToLibrary: true,
          isSharedWithAllProfiles: isStored && source.profileId === null,
        },
      );
      navigation.navigate('ItemEditor');
    },
    [navigation, profileId],
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { DraftItem } from '../domain/boardDraft';
import { ROLE_CATEGORIES } from '../domain/itemDraft';
import type { ItemRole } from '../domain/types';
import { startItemDraft } from '../store/draftStore';
import { createId } from '../utils/createId';
import { useLibraryProfileId } from './useLibraryProfileId';

/** Returns a function that opens the Item Editor on an item of the board draft; without `id`, on a new one. */
export function useOpenBoardItemEditor(): (
  item: Partial<DraftItem> & { role: ItemRole },
) => void {
  const navigation = useNavigation();
  const profileId = useLibraryProfileId();
  return useCallback(
    ({ id, role, ...content }) => {
      startItemDraft(
        {
          boardItem: { id: id ?? createId(), role },
          libraryItemId: createId(),
          profileId,
          isNew: id === undefined,
        },
        { ...content, category: ROLE_CATEGORIES[role] },
      );
      // `pop` leaves the library picker, when that is where the call came from.
      navigation.navigate('BoardEditor', undefined, { pop: true });
      navigation.navigate('ItemEditor');
    },
    [navigation, profileId],
  );
}

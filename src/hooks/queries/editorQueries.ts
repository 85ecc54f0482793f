import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { BoardDraft } from '../../domain/boardDraft';
import type { BoardTemplate } from '../../domain/boardTemplate';
import type { ItemDraft } from '../../domain/itemDraft';
import { MAX_BOARD_NAME_LENGTH } from '../../domain/limits';
import { getUniqueName } from '../../domain/text';
import { useServices } from '../useServices';
import { useCurrentProfile } from './profileQueries';
import { boardKeys, libraryKeys } from './queryKeys';

/** Creates a board under a name that the child has not used, and gives its id. */
export function useAddReadyMadeBoard(): UseMutationResult<
  string,
  Error,
  BoardTemplate
> {
  const { boards } = useServices();
  const profileId = useCurrentProfile().id;
  return useMutation({
    async mutationFn({ options, items }) {
      const usedNames = new Set(
        (await boards.listBoards(profileId)).map(board => board.name),
      );
      const name = getUniqueName(
        options.name,
        usedNames,
        MAX_BOARD_NAME_LENGTH,
      );
      return boards.createBoard(profileId, {
        options: { ...options, name },
        items,
      });
    },
    meta: { invalidates: [boardKeys.lists] },
  });
}

/** `onSaved` also runs when a lock has unmounted the editor during the save. */
export function useSaveBoardDraft(
  onSaved: () => void,
): UseMutationResult<void, Error, BoardDraft> {
  const { drafts } = useServices();
  return useMutation({
    mutationFn: draft => drafts.saveBoard(draft),
    onSuccess: onSaved,
    meta: { invalidates: [boardKeys.all] },
  });
}

/** `onSaved` also runs when a lock has unmounted the editor during the save. */
export function useSaveLibraryItem(
  onSaved: (draft: ItemDraft) => void,
): UseMutationResult<void, Error, ItemDraft> {
  const { drafts } = useServices();
  return useMutation({
    mutationFn: draft => drafts.saveLibraryItem(draft),
    onSuccess: (_result, draft) => onSaved(draft),
    meta: { invalidates: [libraryKeys.all] },
  });
}

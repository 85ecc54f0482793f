import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { BoardDraft } from '../../domain/boardDraft';
import type { BoardTemplate } from '../../domain/boardTemplate';
import type { ItemDraft } from '../../domain/itemDraft';
import { hasAnyTimer } from '../../domain/waitTimer';
import { useServices } from '../useServices';
import { useCurrentProfile } from './profileQueries';
import { boardKeys, libraryKeys } from './queryKeys';
import { useRequestAlertPermission } from './timerQueries';

/** Creates a board under a name that the child has not used, and gives its id. */
export function useAddReadyMadeBoard(): UseMutationResult<
  string,
  Error,
  BoardTemplate
> {
  const { boards } = useServices();
  const profileId = useCurrentProfile().id;
  const requestAlertPermission = useRequestAlertPermission();
  return useMutation({
    mutationFn: template => boards.createBoard(profileId, template),
    onSuccess(_boardId, { options, items }) {
      if (hasAnyTimer([options], items)) {
        requestAlertPermission();
      }
    },
    meta: { invalidates: [boardKeys.lists] },
  });
}

/** `onSaved` also runs when a lock has unmounted the editor during the save. */
export function useSaveBoardDraft(
  onSaved: () => void,
): UseMutationResult<void, Error, BoardDraft> {
  const { drafts } = useServices();
  const requestAlertPermission = useRequestAlertPermission();
  return useMutation({
    mutationFn: draft => drafts.saveBoard(draft),
    onSuccess(_result, { values }) {
      onSaved();
      if (hasAnyTimer([values.options], values.items.step)) {
        requestAlertPermission();
      }
    },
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

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { filterChangedDrafts } from '../domain/drafts';
import { startStoredBoardDraft, useDraftStore } from '../store/draftStore';
import { showToast } from '../store/toastStore';
import { useServices } from './useServices';

/** Returns a function that opens the Board Editor on a stored board. */
export function useOpenBoardEditor(): (boardId: string) => void {
  const { t } = useTranslation();
  const { boards } = useServices();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (boardId: string) => boards.findBoard(boardId),
    onSuccess(content, boardId) {
      // The unlock that allowed this call has already reopened a changed draft, which must not be replaced.
      const { board, item } = filterChangedDrafts(useDraftStore.getState());
      if (board || item) {
        if (board?.boardId !== boardId) {
          showToast(t('boardEditor.pendingDraft'), 'info');
        }
      } else if (content) {
        startStoredBoardDraft(content);
        navigation.navigate('BoardEditor');
      }
    },
    meta: { errorMessage: t('boardEditor.openFailed') },
  }).mutate;
}

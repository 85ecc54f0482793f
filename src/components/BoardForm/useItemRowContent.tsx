import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftItem } from '../../domain/boardDraft';
import { useOpenBoardItemEditor } from '../../hooks/useOpenBoardItemEditor';
import { i18n } from '../../i18n';
import { requestConfirmation } from '../../store/confirmationStore';
import { deleteBoardItem } from '../../store/draftStore';
import { formatDuration } from '../../utils/formatDuration';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { Picture } from '../Picture';
import type { RowContent } from '../SortableRow';
import { getAudioDetail } from './getAudioDetail';

function confirmDeletion(item: DraftItem): void {
  requestConfirmation({
    icon: Trash,
    title: i18n.t('boardEditor.deleteTitle', { label: getSpokenLabel(item) }),
    message: i18n.t('boardEditor.deleteMessage'),
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
    onConfirm: () => deleteBoardItem(item),
  });
}

export function useItemRowContent(): (item: DraftItem) => RowContent {
  const { t } = useTranslation();
  const openItemEditor = useOpenBoardItemEditor();

  return useCallback(
    item => ({
      title: getSpokenLabel(item),
      details: [
        getAudioDetail(item.audioId),
        ...(item.durationSeconds === null
          ? []
          : [{ text: formatDuration(item.durationSeconds), icon: Timer }]),
      ],
      leading: <Picture imageId={item.imageId} size={56} tile="always" />,
      actions: [
        {
          title: t('common.edit'),
          icon: Pencil,
          onPress: () => openItemEditor(item),
        },
        {
          title: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion(item),
        },
      ],
      onPress: () => openItemEditor(item),
    }),
    [t, openItemEditor],
  );
}

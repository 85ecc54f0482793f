import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllBoards } from '../../hooks/queries/boardQueries';
import { ActionSheet } from '../ActionSheet';
import { SquareThumbnail } from '../SquareThumbnail';

interface HistoryBoardSheetProps {
  /** Null stands for all boards. */
  boardId: string | null;
  onChange(boardId: string | null): void;
  onClose(): void;
}

/** Chooses the board that the history is filtered by. */
export function HistoryBoardSheet({
  boardId,
  onChange,
  onClose,
}: HistoryBoardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: boards = [], isPending } = useAllBoards();
  if (isPending) {
    return null;
  }
  const boardActions = boards
    .filter(({ type }) => type === 'feelings' || type === 'scale')
    .map(({ id, name, type, thumbnailId }) => ({
      kind: 'radio' as const,
      title: name,
      leading: <SquareThumbnail type={type} imageId={thumbnailId} size={40} />,
      isChecked: id === boardId,
      onPress: () => onChange(id),
    }));
  return (
    <ActionSheet
      title={t('history.filterTitle')}
      onClose={onClose}
      actions={[
        {
          kind: 'radio',
          title: t('history.allBoards'),
          icon: LayoutGrid,
          isChecked: boardId === null,
          onPress: () => onChange(null),
        },
        ...boardActions,
      ]}
    />
  );
}

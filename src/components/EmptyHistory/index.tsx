import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { CardFan } from '../CardFan';
import { StatusMessage } from '../StatusMessage';

interface EmptyHistoryProps {
  /** The board that the history is filtered by, if any. */
  boardName?: string;
  onClearFilter(): void;
}

export function EmptyHistory({
  boardName,
  onClearFilter,
}: EmptyHistoryProps): ReactNode {
  const { t } = useTranslation();
  const isFiltered = boardName !== undefined;
  return (
    <StatusMessage
      artwork={<CardFan imageKeys={['sad', 'happy', 'angry']} />}
      title={t('history.emptyTitle')}
      message={
        isFiltered
          ? t('history.emptyBoardMessage', { name: boardName })
          : t('history.emptyMessage')
      }
    >
      {isFiltered && (
        <Button label={t('history.showAllBoards')} onPress={onClearFilter} />
      )}
    </StatusMessage>
  );
}

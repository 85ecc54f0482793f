import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../hooks/queries/boardQueries';
import { useLayout } from '../../hooks/useLayout';
import { Card } from '../Card';
import { ItemPreviewGrid } from '../ItemPreviewGrid';
import { Section } from '../Section';

const COMPACT_CELL = { minWidth: 95, pictureSize: 72 };
const LARGE_CELL = { minWidth: 160, pictureSize: 128 };

/** The cards of the board that is about to be shared. */
export function SharedCards({ boardId }: { boardId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: content } = useBoard(boardId);
  const { columnWidth, fontScale, isLarge } = useLayout();
  const cell = isLarge ? LARGE_CELL : COMPACT_CELL;
  const minCellWidth = Math.max(
    cell.minWidth,
    COMPACT_CELL.minWidth * fontScale,
  );
  const columnCount = Math.max(1, Math.floor(columnWidth / minCellWidth));

  return (
    content && (
      <Section title={t('share.cards')}>
        <Card>
          <ItemPreviewGrid
            items={content.items}
            columnCount={columnCount}
            pictureSize={cell.pictureSize}
          />
        </Card>
      </Section>
    )
  );
}

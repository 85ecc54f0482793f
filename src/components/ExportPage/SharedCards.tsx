import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../hooks/queries/boardQueries';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useLayout } from '../../hooks/useLayout';
import { Card } from '../Card';
import { ItemPreviewGrid } from '../ItemPreviewGrid';
import { Section } from '../Section';

const MIN_CELL_WIDTH = 100;

/** The cards of the board that is about to be shared. */
export function SharedCards({ boardId }: { boardId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: content } = useBoard(boardId);
  const { fontScale, isWide, isShort } = useLayout();
  const columnWidth = useColumnWidth();
  const columnCount = Math.max(
    1,
    Math.floor(columnWidth / (MIN_CELL_WIDTH * fontScale)),
  );

  return (
    content && (
      <Section title={t('share.cards')}>
        <Card>
          <ItemPreviewGrid
            items={content.items}
            columnCount={columnCount}
            pictureSize={isWide && !isShort ? 84 : 72}
          />
        </Card>
      </Section>
    )
  );
}

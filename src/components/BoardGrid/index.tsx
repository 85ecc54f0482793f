import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { splitIntoChunks } from '../../domain/chunks';
import type { BoardSummary } from '../../domain/types';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayout } from '../../hooks/useLayout';
import { useScrollAnchor } from '../../hooks/useScrollAnchor';
import { CARD_GAP, fontScales, spacing, touchTargets } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Skeleton } from '../Skeleton';
import { BoardCard, type BoardCardActions } from './BoardCard';

interface BoardGridProps extends BoardCardActions {
  /** Undefined while loading. */
  boards: readonly BoardSummary[] | undefined;
  isLocked: boolean;
  onCreate(): void;
  onImport(): void;
  onEndReached(): void;
}

const MIN_CARD_WIDTH = 200;
const CARD_TEXT_HEIGHT = 64;
/** The app bar and the row with "New board". */
const HEADER_HEIGHT = 132;

function getBoardIds(row: BoardSummary[]): string[] {
  return row.map(({ id }) => id);
}

export function BoardGrid({
  boards,
  isLocked,
  onCreate,
  onImport,
  onEndReached,
  ...actions
}: BoardGridProps): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, height, fontScale, isShort, isWide } = useLayout();
  const paddingBottom = useBottomInset();

  const minColumnCount = fontScale >= fontScales.lg && !isWide ? 1 : 2;
  const columnCount = Math.max(
    minColumnCount,
    Math.floor(contentWidth / (MIN_CARD_WIDTH * fontScale)),
  );
  const cardWidth = Math.floor(
    (contentWidth - CARD_GAP * (columnCount - 1)) / columnCount,
  );
  const tileHeight = Math.min(
    Math.round(cardWidth * 0.72),
    isShort ? 104 : 200,
  );
  const rowHeight = tileHeight + CARD_TEXT_HEIGHT;
  // FlatList's own `numColumns` cannot change while it is mounted.
  const rows = boards && splitIntoChunks(boards, columnCount);
  const anchorProps = useScrollAnchor({
    rows,
    columnCount,
    getContentIds: getBoardIds,
  });

  if (!rows) {
    return (
      <Skeleton columnCount={columnCount} rowCount={3} rowHeight={rowHeight} />
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="heading">
        {t('home.boards')}
      </AppText>
      {!isLocked && (
        <Button
          variant="contrast"
          size="compact"
          label={t('home.newBoard')}
          icon={Plus}
          onPress={onCreate}
        />
      )}
    </View>
  );
  return (
    <FlatList
      {...anchorProps}
      data={rows}
      keyExtractor={row => getBoardIds(row).join()}
      initialNumToRender={Math.round((height - HEADER_HEIGHT) / rowHeight)}
      maxToRenderPerBatch={4}
      windowSize={3}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListFooterComponent={
        isLocked ? null : (
          <Button
            variant="plain"
            label={t('home.importBoard')}
            icon={Download}
            onPress={onImport}
            style={styles.importButton}
          />
        )
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(board => (
            <BoardCard
              key={board.id}
              board={board}
              width={cardWidth}
              tileHeight={tileHeight}
              isLocked={isLocked}
              {...actions}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  header: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    minHeight: touchTargets.adult,
  },
  importButton: { alignSelf: 'center' },
  row: { flexDirection: 'row', gap: CARD_GAP },
});

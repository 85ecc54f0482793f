import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { STOCK_ENTRIES } from '../../assets/stock/stockEntries';
import {
  getLibraryRows,
  type LibraryEntry,
  type LibraryFilter,
  type LibraryRow,
} from '../../domain/libraryRows';
import { useLibraryItems } from '../../hooks/queries/libraryQueries';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayout } from '../../hooks/useLayout';
import { useScrollAnchor } from '../../hooks/useScrollAnchor';
import { CARD_GAP, fontScales, getRowShare, spacing } from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { LoadError } from '../LoadError';
import { Picture } from '../Picture';
import { PictureCard } from '../PictureCard';
import { SearchField } from '../SearchField';
import { Skeleton } from '../Skeleton';
import { CategoryFilter, getFilterName } from './CategoryFilter';
import { EmptyLibrary } from './EmptyLibrary';

interface LibraryGridProps {
  isStockOnly?: boolean;
  initialFilter?: LibraryFilter;
  /** Makes the cards checkboxes. */
  selectedIds?: readonly string[];
  onPress(entry: LibraryEntry): void;
  /** Offered when nothing is found. */
  onCreate?(label: string): void;
}

const MIN_CARD_WIDTHS = { narrow: 100, wide: 132 };
const PICTURE_WIDTH_RATIO = 0.54;
const MAX_PICTURE_SIZE = 88;
const CARD_TEXT_HEIGHT = 56;
/** The app bar and the search field. */
const HEADER_HEIGHT = 128;

function getContentIds(row: LibraryRow): string[] {
  return row.kind === 'heading' ? [row.key] : row.entries.map(({ id }) => id);
}

/** Search, category tabs and a virtualized grid. Fills a `Screen` that does not scroll. */
export function LibraryGrid({
  isStockOnly = false,
  initialFilter = 'all',
  selectedIds,
  onPress,
  onCreate,
}: LibraryGridProps): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, height, fontScale, isShort, isLarge } = useLayout();
  const paddingBottom = useBottomInset();
  const { data: ownItems, isError, refetch } = useLibraryItems();
  const [filter, setFilter] = useState(initialFilter);
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);

  const minCardWidth =
    MIN_CARD_WIDTHS[isLarge ? 'wide' : 'narrow'] *
    Math.max(1, fontScale * 0.85);
  const columnCount = Math.max(
    1,
    Math.floor((contentWidth + CARD_GAP) / (minCardWidth + CARD_GAP)),
  );
  const cardWidth =
    Math.floor((contentWidth + CARD_GAP) / columnCount) - CARD_GAP;
  const pictureSize = Math.min(
    Math.round(cardWidth * PICTURE_WIDTH_RATIO),
    MAX_PICTURE_SIZE,
  );
  const cardSize = {
    width: cardWidth,
    minHeight: pictureSize + CARD_TEXT_HEIGHT,
  };

  const rows = useMemo(
    () =>
      ownItems &&
      getLibraryRows({
        ownItems: isStockOnly ? [] : ownItems,
        stockEntries: STOCK_ENTRIES,
        filter,
        searchText,
        columnCount,
      }),
    [columnCount, filter, isStockOnly, ownItems, searchText],
  );
  // A new key starts each result at the top.
  const listKey = `${filter}:${searchText}`;
  const anchorProps = useScrollAnchor({
    rows,
    columnCount,
    getContentIds,
    listKey,
  });

  function renderRow(row: LibraryRow): ReactNode {
    if (row.kind === 'heading') {
      return (
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={fontScales.lg}
        >
          {getFilterName(row.section)}
        </AppText>
      );
    }
    if (columnCount === 1) {
      return row.entries.map(entry => (
        <View key={entry.id} style={styles.fill}>
          <ListCard>
            <ListRow
              kind={selectedIds ? 'checkbox' : 'action'}
              title={getSpokenLabel(entry)}
              leading={<Picture imageId={entry.imageId} size={64} />}
              isChecked={selectedIds?.includes(entry.id)}
              onPress={() => onPress(entry)}
            />
          </ListCard>
        </View>
      ));
    }
    return row.entries.map(entry => (
      <PictureCard
        key={entry.id}
        role={selectedIds ? 'checkbox' : 'button'}
        label={entry.label}
        imageId={entry.imageId}
        pictureSize={pictureSize}
        isSelected={selectedIds?.includes(entry.id)}
        onPress={() => onPress(entry)}
        style={[styles.card, cardSize]}
      />
    ));
  }

  function renderContent(): ReactNode {
    if (isError) {
      return <LoadError onRetry={refetch} />;
    }
    if (!rows) {
      return (
        <Skeleton
          columnCount={columnCount}
          rowCount={5}
          rowHeight={cardSize.minHeight}
        />
      );
    }
    if (rows.length === 0) {
      return <EmptyLibrary searchText={searchText} onCreate={onCreate} />;
    }
    return (
      <FlatList
        key={listKey}
        {...anchorProps}
        data={rows}
        renderItem={({ item }) => (
          <View style={styles.row}>{renderRow(item)}</View>
        )}
        initialNumToRender={Math.ceil(
          (height - HEADER_HEIGHT) / (cardSize.minHeight + CARD_GAP),
        )}
        maxToRenderPerBatch={3}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <View style={isShort ? styles.sideBySide : styles.stacked}>
        <View style={[styles.search, isShort && styles.shortSearch]}>
          <SearchField
            label={t('library.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
        {typedText === '' && (
          <View style={isShort && styles.shortFilter}>
            <CategoryFilter
              filter={filter}
              hasOwnFilter={!isStockOnly}
              onChange={setFilter}
            />
          </View>
        )}
      </View>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stacked: { gap: spacing.xs, paddingBottom: spacing.xs },
  sideBySide: { flexDirection: 'row' },
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  shortSearch: getRowShare(1),
  shortFilter: { ...getRowShare(1.3), marginLeft: -spacing.md },
  // Keeps the pictures of a row level, whatever the line count of their labels.
  card: { justifyContent: 'flex-start', paddingTop: CARD_GAP },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
});

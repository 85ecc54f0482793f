import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';
import type { LibraryRow } from '../../domain/libraryRows';

type AnchorProps = Pick<
  FlatListProps<LibraryRow>,
  | 'onContentSizeChange'
  | 'onScrollBeginDrag'
  | 'onScrollToIndexFailed'
  | 'onViewableItemsChanged'
  | 'viewabilityConfig'
> & { ref: RefObject<FlatList<LibraryRow> | null> };

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** The ids of a row's content, which do not depend on the column count. */
function getContentIds(row: LibraryRow): string[] {
  return row.kind === 'heading' ? [row.key] : row.entries.map(({ id }) => id);
}

/** `FlatList` props that keep the first visible card in view when `columnCount` changes. */
export function useScrollAnchor(
  rows: readonly LibraryRow[] | undefined,
  columnCount: number,
): AnchorProps {
  const ref = useRef<FlatList<LibraryRow>>(null);
  const anchorId = useRef<string | undefined>(undefined);
  const pendingId = useRef<string | undefined>(undefined);

  useLayoutEffect(() => {
    pendingId.current ??= anchorId.current;
  }, [columnCount]);

  const updateAnchor = useCallback(
    ({
      viewableItems: [first],
    }: {
      viewableItems: ViewToken<LibraryRow>[];
    }) => {
      if (first) {
        anchorId.current = getContentIds(first.item)[0];
      }
    },
    [],
  );

  function scrollToPendingRow(): void {
    const id = pendingId.current;
    if (id === undefined || !rows) {
      return;
    }
    pendingId.current = undefined;
    const index = rows.findIndex(row => getContentIds(row).includes(id));
    if (index > 0) {
      ref.current?.scrollToIndex({ index, animated: false });
    }
  }

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: updateAnchor,
    onContentSizeChange: scrollToPendingRow,
    // The row is not measured yet. Scrolling renders more rows, which changes the content size.
    onScrollToIndexFailed({ index, averageItemLength }) {
      const row = rows?.[index];
      pendingId.current = row && getContentIds(row)[0];
      ref.current?.scrollToOffset({
        offset: index * averageItemLength,
        animated: false,
      });
    },
    onScrollBeginDrag() {
      pendingId.current = undefined;
    },
  };
}

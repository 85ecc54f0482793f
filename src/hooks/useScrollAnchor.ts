import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

type AnchorProps<Row> = Pick<
  FlatListProps<Row>,
  | 'onContentSizeChange'
  | 'onScrollBeginDrag'
  | 'onScrollToIndexFailed'
  | 'onViewableItemsChanged'
  | 'viewabilityConfig'
> & { ref: RefObject<FlatList<Row> | null> };

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

interface AnchorOptions<Row> {
  rows: readonly Row[] | undefined;
  columnCount: number;
  /** The ids in a row, the same for any `columnCount`. Must be a stable function. */
  getContentIds(row: Row): string[];
  /** The list's `key`. A new one drops the anchor. */
  listKey?: string;
}

/** `FlatList` props that keep the first visible card in view when `columnCount` changes. */
export function useScrollAnchor<Row>({
  rows,
  columnCount,
  getContentIds,
  listKey,
}: AnchorOptions<Row>): AnchorProps<Row> {
  const ref = useRef<FlatList<Row>>(null);
  const anchorId = useRef<string | undefined>(undefined);
  const pendingId = useRef<string | undefined>(undefined);

  useLayoutEffect(() => {
    pendingId.current ??= anchorId.current;
  }, [columnCount]);

  useLayoutEffect(() => {
    anchorId.current = undefined;
    pendingId.current = undefined;
  }, [listKey]);

  const updateAnchor = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<Row>[] }) => {
      if (first) {
        anchorId.current = getContentIds(first.item)[0];
      }
    },
    [getContentIds],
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

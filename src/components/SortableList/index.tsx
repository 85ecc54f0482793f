import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { CARD_GAP, spacing } from '../../theme';
import { moveElement } from '../../utils/moveElement';
import {
  DRAG_HANDLE_WIDTH,
  type RowContent,
  SortableRow,
  type SortableRowProps,
} from '../SortableRow';
import { useDragCorrections } from './useDragCorrections';

interface SortableListProps<Item> {
  items: Item[];
  getRowContent(item: Item): RowContent;
  /** Must update `items` at once, or the dropped row jumps back. */
  onReorder(items: Item[]): void;
  /** These two scroll with the rows. */
  header?: ReactElement;
  footer?: ReactElement;
  /** `useBottomInset()` on a screen without a footer. */
  bottomInset?: number;
  ref?: RefObject<FlatList<Item> | null>;
}

/** Only a touch in the column of handles can drag; any other one scrolls. */
const DRAG_AREA = { left: 0, width: spacing.md + DRAG_HANDLE_WIDTH };
/** The scroll view's gesture handler would win a quick drag and leave the row lifted. The view scrolls without it. */
const SCROLL_HANDLER_PROPS = { enabled: false };
const DRAG_ACTIVATION_DISTANCE = 5;
/** Critically damped and short: the list reports a drop only once the spring rests. */
const DRAG_SPRING = {
  mass: 1,
  stiffness: 900,
  damping: 60,
  energyThreshold: 1e-4,
};

/** Holds its menu's state, so that opening the menu renders no other row. */
function SortableCell(
  rowProps: Omit<SortableRowProps, 'isMenuOpen' | 'onMenuChange'>,
): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={styles.cell}>
      <SortableRow
        {...rowProps}
        isMenuOpen={isMenuOpen}
        onMenuChange={setIsMenuOpen}
      />
    </View>
  );
}

/** Rows that are reordered by their handles or menus. Fills a `Screen` that does not scroll. */
export function SortableList<Item extends { id: string }>({
  items,
  getRowContent,
  onReorder,
  header,
  footer,
  bottomInset = spacing.md,
  ref,
}: SortableListProps<Item>): ReactNode {
  const ownRef = useRef<FlatList<Item>>(null);
  const listRef = ref ?? ownRef;
  const dragCorrections = useDragCorrections(listRef, onReorder);

  const renderRow = useCallback(
    ({ item, drag, isActive }: RenderItemParams<Item>): ReactNode => {
      const index = items.indexOf(item);
      return (
        <SortableCell
          {...getRowContent(item)}
          index={index}
          rowCount={items.length}
          isDragging={isActive}
          onDragStart={drag}
          onMove={targetIndex =>
            onReorder(moveElement(items, index, targetIndex))
          }
        />
      );
    },
    [items, getRowContent, onReorder],
  );

  return (
    <DraggableFlatList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      {...SCROLL_HANDLER_PROPS}
      dragHitSlop={DRAG_AREA}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={DRAG_SPRING}
      {...dragCorrections}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      containerStyle={styles.container}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Without a positioning context of its own, the scroll offset stays out of the rows' measurements.
  list: { position: 'static', transform: [] },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  cell: { paddingBottom: CARD_GAP },
});

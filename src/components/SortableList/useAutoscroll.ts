import { type RefObject, useCallback } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type DragValues = Parameters<
  Required<DraggableFlatListProps<unknown>>['onAnimValInit']
>[0];

/** The list scrolls while the dragged row is this near to its top or bottom. */
const EDGE_DISTANCE = 32;
/** The scroll distance per frame with the row at the very edge. */
const MAX_SCROLL_STEP = 10;

function getScrollStep(edgeDistance: number): number {
  'worklet';
  const proximity = 1 - Math.max(edgeDistance, 0) / EDGE_DISTANCE;
  return Math.ceil(Math.max(proximity, 0) * MAX_SCROLL_STEP);
}

/** Null when the list must not scroll. */
function getTargetOffset(values: DragValues): number | null {
  'worklet';
  if (!values.isDraggingCell.value || values.touchTranslate.value === 0) {
    return null;
  }
  const scrollOffset = values.scrollOffset.value;
  const listHeight = values.containerSize.value;
  const topDistance = values.hoverOffset.value - scrollOffset;
  const bottomDistance = listHeight - topDistance - values.activeCellSize.value;
  const step = getScrollStep(bottomDistance) - getScrollStep(topDistance);
  const maxOffset = values.scrollViewSize.value - listHeight;
  return step === 0
    ? null
    : Math.max(0, Math.min(scrollOffset + step, maxOffset));
}

/**
 * Scrolls while a row is held at an edge. It replaces the autoscroll of
 * `DraggableFlatList`, which also acts on the first frame of a drag, when
 * `hoverOffset` still includes all the scrolling since the previous drag.
 */
export function useAutoscroll<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  values: DragValues | null,
): void {
  const scrollToOffset = useCallback(
    (offset: number) =>
      listRef.current?.scrollToOffset({ offset, animated: false }),
    [listRef],
  );

  // Each scroll changes `scrollOffset`, which triggers the next step.
  useAnimatedReaction(
    () => values && getTargetOffset(values),
    (offset, previousOffset) => {
      if (offset !== null && offset !== previousOffset) {
        scheduleOnRN(scrollToOffset, offset);
      }
    },
  );
}

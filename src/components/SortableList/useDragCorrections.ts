import { type RefObject, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { type DragValues, useAutoscroll } from './useAutoscroll';

type CorrectionProps<Item> = Pick<
  Required<DraggableFlatListProps<Item>>,
  'autoscrollThreshold' | 'onAnimValInit' | 'onDragBegin' | 'onDragEnd'
>;

/** No distance to an edge is below this, so the list's own autoscroll is off. */
const UNREACHABLE_THRESHOLD = -1;

/** Props that keep the state of one drag in `DraggableFlatList` from disturbing the next. */
export function useDragCorrections<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  onReorder: (items: Item[]) => void,
): CorrectionProps<Item> {
  const [values, setValues] = useState<DragValues | null>(null);
  useAutoscroll(listRef, values);

  return {
    autoscrollThreshold: UNREACHABLE_THRESHOLD,
    onAnimValInit: setValues,
    onDragBegin() {
      // The list keeps the translation of a pan that moved no row.
      values?.touchTranslate.set(0);
    },
    onDragEnd({ data, from, to }) {
      if (from === to) {
        // The list clears its active index only when the order changes.
        values?.activeIndexAnim.set(-1);
      } else {
        onReorder(data);
      }
    },
  };
}

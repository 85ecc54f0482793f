import { useRef } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

type ListProps<Item> = Required<DraggableFlatListProps<Item>>;
type AnimatedValues = Parameters<ListProps<unknown>['onAnimValInit']>[0];

/** Props that keep the state of one drag in `DraggableFlatList` from disturbing the next. */
export function useDragCorrections<Item>(
  onReorder: (items: Item[]) => void,
): Pick<ListProps<Item>, 'onAnimValInit' | 'onDragBegin' | 'onDragEnd'> {
  const animatedValues = useRef<AnimatedValues>(null);

  return {
    onAnimValInit(values) {
      animatedValues.current = values;
    },
    onDragBegin() {
      // The list keeps the translation of a pan that moved no row.
      animatedValues.current?.touchTranslate.set(0);
    },
    onDragEnd({ data, from, to }) {
      if (from === to) {
        // The list clears its active index only when the order changes.
        animatedValues.current?.activeIndexAnim.set(-1);
      } else {
        onReorder(data);
      }
    },
  };
}

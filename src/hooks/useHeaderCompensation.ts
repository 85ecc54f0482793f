import { useLayoutEffect, useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import { useLayout } from './useLayout';

interface HeaderCompensation {
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** For a view that wraps the list's header in both layouts. */
  onHeaderLayout(event: LayoutChangeEvent): void;
}

/**
 * Keeps the same rows in view when part of a list's header moves to the other
 * column, or back. A list whose header was in view starts at the top.
 */
export function useHeaderCompensation(
  scrollToOffset: (offset: number) => void,
): HeaderCompensation {
  const { isWide } = useLayout();
  const offset = useRef(0);
  const headerHeight = useRef(0);
  /** The scroll distance past the header, from a change of `isWide` until the next layout. */
  const pendingDistance = useRef<number | null>(null);

  useLayoutEffect(() => {
    pendingDistance.current = offset.current - headerHeight.current;
  }, [isWide]);

  return {
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onHeaderLayout({ nativeEvent }) {
      const distance = pendingDistance.current;
      pendingDistance.current = null;
      headerHeight.current = nativeEvent.layout.height;
      if (distance !== null) {
        scrollToOffset(distance > 0 ? headerHeight.current + distance : 0);
      }
    },
  };
}

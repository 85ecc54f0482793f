import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CARD_SCALE,
  maxWidths,
  SHORT_LAYOUT_HEIGHT,
  spacing,
  WIDE_LAYOUT_WIDTH,
} from '../theme';

export interface Layout {
  /** The width inside a page's safe area and side padding. */
  contentWidth: number;
  /** The width of one of a wide window's two columns, or of the only column. */
  columnWidth: number;
  /** The window's height inside the safe area. */
  height: number;
  fontScale: number;
  /** How much a picture card grows with `fontScale`. */
  cardScale: number;
  isWide: boolean;
  isShort: boolean;
  /** Wide and not short: a tablet or a Chromebook. */
  isLarge: boolean;
  /** Wide, and wider than tall: a player's parts go side by side. */
  isWideLandscape: boolean;
  /** Short or wide: a screen's main button moves from the footer to the header. */
  isMainButtonInHeader: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isShort = height < SHORT_LAYOUT_HEIGHT;
  const contentWidth =
    Math.min(width - insets.left - insets.right, maxWidths.page) -
    2 * spacing.md;
  const safeHeight = height - insets.top - insets.bottom;
  // A small phone on its side has no height to stack the columns in.
  const isWide = width >= WIDE_LAYOUT_WIDTH || (isShort && width > height);
  return {
    contentWidth,
    columnWidth: isWide ? (contentWidth - spacing.lg) / 2 : contentWidth,
    height: safeHeight,
    fontScale,
    cardScale: Math.min(fontScale, MAX_CARD_SCALE),
    isWide,
    isShort,
    isLarge: isWide && !isShort,
    isWideLandscape: isWide && contentWidth > safeHeight,
    isMainButtonInHeader: isShort || isWide,
  };
}

import type { Layout } from '../hooks/useLayout';
import { CARD_GAP, spacing } from '../theme';
import { clampToInteger } from './clampToInteger';

interface WaitingLayout {
  isSideBySide: boolean;
  ringSize: number;
  columnCount: number;
  pictureSize: number;
}

/** The app bar, the footer and the scroll view's padding. */
const FRAME_HEIGHT = 180;
const SHORT_FRAME_HEIGHT = 164;
const HEADING_HEIGHT = 34;
/** A choice card's padding and one line of its label. */
const CARD_CHROME_HEIGHT = 42;
const PICTURE_WIDTH_RATIO = 0.64;
const PICTURE_SIZES = { min: 36, max: 128 };
const RING_SIZES = { min: 160, shortMin: 112, max: 520 };
const MIN_CARD_WIDTH = 84;

function getColumnCount(
  choiceCount: number,
  width: number,
  cardScale: number,
): number {
  const isNarrow = width < 3 * MIN_CARD_WIDTH * cardScale;
  return isNarrow || choiceCount <= 2 || choiceCount === 4 ? 2 : 3;
}

/** Sizes the ring and the choices so that both fit the window without scrolling. */
export function getWaitingLayout(
  layout: Layout,
  choiceCount: number,
): WaitingLayout {
  const {
    height,
    fontScale,
    cardScale,
    isShort,
    isWideLandscape: isSideBySide,
  } = layout;
  const freeHeight = height - (isShort ? SHORT_FRAME_HEIGHT : FRAME_HEIGHT);
  const columnWidth = isSideBySide ? layout.columnWidth : layout.contentWidth;

  const columnCount = getColumnCount(choiceCount, columnWidth, cardScale);
  const rowCount = Math.max(Math.ceil(choiceCount / columnCount), 1);
  const chromeHeight =
    HEADING_HEIGHT * fontScale +
    rowCount * CARD_CHROME_HEIGHT * cardScale +
    (rowCount - 1) * CARD_GAP;
  const maxChoicesHeight = isSideBySide ? freeHeight : freeHeight / 2;
  const pictureSize = clampToInteger(
    Math.min(
      (columnWidth / columnCount - CARD_GAP) * PICTURE_WIDTH_RATIO,
      (maxChoicesHeight - chromeHeight) / rowCount,
    ),
    PICTURE_SIZES.min * cardScale,
    PICTURE_SIZES.max,
  );

  const choicesHeight = chromeHeight + rowCount * pictureSize;
  const ringHeight = isSideBySide
    ? freeHeight
    : freeHeight - choicesHeight - spacing.lg;
  const ringSize = clampToInteger(
    Math.min(ringHeight, columnWidth - spacing.lg),
    isShort ? RING_SIZES.shortMin : RING_SIZES.min,
    RING_SIZES.max,
  );
  return { isSideBySide, ringSize, columnCount, pictureSize };
}

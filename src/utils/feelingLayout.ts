import type { Layout } from '../hooks/useLayout';
import { CARD_GAP, spacing } from '../theme';
import { clampToInteger } from './clampToInteger';
import type { FeelingOptions } from './feelingOptions';

export interface CardLayout {
  columnCount: number;
  pictureSize: number;
  gap: number;
}

export interface MeterLayout {
  width: number;
  /** Of the tallest bar. */
  height: number;
}

interface ScaleLayout {
  feeling: CardLayout;
  size: MeterLayout;
  helper: CardLayout;
}

/** The width of what a short window shows beside the cards instead of above them. */
export const SLOT_COLUMN_WIDTH = 170;
export const SCALE_HEADING_WIDTH = 64;

const MIN_CARD_WIDTH = 92;
const MIN_PICTURE_SIZE = 36;
const MAX_PICTURE_SIZE = 150;
const PICTURE_WIDTH_RATIO = 0.6;
const MAX_STEP_METER_WIDTH = 720;
/** The height of the scale's meter, relative to a card's picture. */
const SCALE_METER_RATIO = 2.5;
const MIN_METER_HEIGHT = 80;
const MAX_METER_HEIGHT = 520;

/** The heights of the parts whose size is fixed, for text at 100%. */
const HEIGHTS = {
  frame: 92,
  footer: 72,
  slots: 100,
  question: 58,
  scaleHeading: 30,
  cardWithoutPicture: 42,
  labelLine: 20,
};

function getColumnCount(width: number, { height, cardScale }: Layout): number {
  const maxColumnCount = width > height ? 6 : 3;
  return clampToInteger(
    width / (MIN_CARD_WIDTH * cardScale),
    1,
    maxColumnCount,
  );
}

function getPictureSize(
  availableHeight: number,
  cardWidth: number,
  { cardScale }: Layout,
): number {
  return clampToInteger(
    availableHeight,
    MIN_PICTURE_SIZE * cardScale,
    Math.min(cardWidth * PICTURE_WIDTH_RATIO, MAX_PICTURE_SIZE),
  );
}

function getMeterLayout(width: number, height: number): MeterLayout {
  return {
    width,
    height: clampToInteger(height, MIN_METER_HEIGHT, MAX_METER_HEIGHT),
  };
}

/** The space for the options of one step of the feelings player. */
function getStepArea({ contentWidth, height, isShort }: Layout): {
  width: number;
  height: number;
} {
  const areaHeight = height - HEIGHTS.frame - HEIGHTS.footer - HEIGHTS.question;
  return isShort
    ? {
        width: contentWidth - SLOT_COLUMN_WIDTH - spacing.md,
        height: areaHeight + spacing.xl,
      }
    : { width: contentWidth, height: areaHeight - HEIGHTS.slots };
}

export function getStepCardLayout(
  layout: Layout,
  cardCount: number,
): CardLayout {
  const { width, height } = getStepArea(layout);
  const maxColumnCount = getColumnCount(width, layout);
  const rowCount = Math.ceil(cardCount / maxColumnCount);
  // Evens the rows out: ten cards are five and five, not six and four.
  const columnCount =
    rowCount > 1 ? Math.ceil(cardCount / rowCount) : maxColumnCount;
  const gap = layout.isWide ? CARD_GAP : spacing.sm;
  const rowHeight = height / rowCount - gap;
  // Many cards scroll rather than shrink to the minimum.
  const pictureHeight = Math.max(
    rowHeight - HEIGHTS.cardWithoutPicture,
    spacing.xxl * layout.cardScale,
  );
  return {
    columnCount,
    gap,
    pictureSize: getPictureSize(
      pictureHeight,
      (width - gap * columnCount) / columnCount - spacing.sm,
      layout,
    ),
  };
}

export function getStepMeterLayout(layout: Layout): MeterLayout {
  const { width, height } = getStepArea(layout);
  return getMeterLayout(
    Math.min(width, MAX_STEP_METER_WIDTH),
    Math.min(height - 2 * HEIGHTS.labelLine, width),
  );
}

/** Shares the window's height between the three rows, so that a stock board needs no scrolling. */
export function getScaleLayout(
  layout: Layout,
  options: FeelingOptions,
): ScaleLayout {
  const { contentWidth, height, isShort, isLarge } = layout;
  const width = isShort ? contentWidth - SCALE_HEADING_WIDTH : contentWidth;
  const columnCount = getColumnCount(width, layout);
  const gap = isLarge ? CARD_GAP : spacing.sm;
  const feelingRowCount = Math.ceil(options.feeling.length / columnCount);
  const helperRowCount = Math.ceil(options.helper.length / columnCount);
  const cardRowCount = feelingRowCount + helperRowCount;

  const fixedHeight =
    HEIGHTS.frame +
    (isShort ? 0 : 3 * HEIGHTS.scaleHeading) +
    cardRowCount * (HEIGHTS.cardWithoutPicture + gap) +
    // The meter's labels, and a second line for the helpers' longer labels.
    (1 + helperRowCount) * HEIGHTS.labelLine;
  const pictureHeight =
    (height - fixedHeight) / (cardRowCount + SCALE_METER_RATIO);
  const pictureSize = getPictureSize(
    pictureHeight,
    width / columnCount - spacing.lg,
    layout,
  );
  const cardLayout = { columnCount, gap, pictureSize };
  const meterHeight = height - fixedHeight - cardRowCount * pictureSize;
  return {
    feeling: cardLayout,
    size: getMeterLayout(
      width,
      Math.min(meterHeight, (SCALE_METER_RATIO + 1) * pictureSize),
    ),
    helper: cardLayout,
  };
}

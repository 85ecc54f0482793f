import { splitIntoChunks } from './chunks';
import { countCharacters } from './text';

export const PRINT_LAYOUTS = ['strip', 'cards'] as const;
export type PrintLayout = (typeof PRINT_LAYOUTS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
type PaperSize = (typeof PAPER_SIZES)[number];

export interface PrintOptions {
  layout: PrintLayout;
  paperSize: PaperSize;
}

export interface PrintCard {
  label: string;
  /** A smaller second line, such as a duration. */
  caption: string | null;
  imageId: string | null;
  /** The number of a schedule's step, from 1. */
  stepNumber: number | null;
  /** Set on a size card, which shows a disc when it has no picture. */
  size: { level: number; fraction: number } | null;
}

export interface PrintSection {
  heading: string | null;
  cards: PrintCard[];
}

/** One line of cards. A section's first row carries its heading. */
export type PrintRow = PrintSection;

/** All lengths in this module are in PostScript points. */
export const PAPER_DIMENSIONS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

export const PAGE_METRICS = {
  margin: 30,
  contentWidth: 474,
  titleHeight: 56,
  headingHeight: 26,
  rowGap: 8,
  columnGap: 12,
} as const;

/** Cards have the same size on both papers, so that reprints match. */
export const CARD_METRICS = {
  strip: { columnCount: 1, width: 474, height: 74, pictureSize: 62 },
  cards: { columnCount: 3, width: 150, height: 150, pictureSize: 92 },
} as const;

/** The countries for which the Unicode CLDR lists US Letter. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

/** The Hebrew, Arabic, Syriac, Thaana and N'Ko blocks and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function getDefaultPaperSize(countryCode: string): PaperSize {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? 'letter' : 'a4';
}

/** True when most of the non-blank `labels` are in a right-to-left script. */
export function isMostlyRightToLeft(labels: readonly string[]): boolean {
  const texts = labels.filter(label => label !== '');
  const matches = texts.filter(text => RIGHT_TO_LEFT_PATTERN.test(text));
  return matches.length > texts.length / 2;
}

/** Small enough for a label of the widest glyphs to fit its card. */
export function getLabelFontSize(label: string, layout: PrintLayout): number {
  const length = countCharacters(label);
  if (layout === 'strip') {
    return length <= 18 ? 24 : 16;
  }
  return length <= 14 ? 16 : 12;
}

export function getTitleFontSize(title: string): number {
  return countCharacters(title) <= 18 ? 26 : 18;
}

/** The diameter of a size card's disc. */
export function getDiscSize(fraction: number, pictureSize: number): number {
  return pictureSize * (0.4 + 0.6 * fraction);
}

function createSectionRows(
  { heading, cards }: PrintSection,
  columnCount: number,
): PrintRow[] {
  return splitIntoChunks(cards, columnCount).map((rowCards, index) => ({
    heading: index === 0 ? heading : null,
    cards: rowCards,
  }));
}

/**
 * Returns the rows of each page. Pages break between rows, so no card is split,
 * and a section that fits on one page stays together.
 */
export function paginateSections(
  sections: readonly PrintSection[],
  { layout, paperSize }: PrintOptions,
): PrintRow[][] {
  const { margin, titleHeight, headingHeight, rowGap } = PAGE_METRICS;
  const { columnCount, height } = CARD_METRICS[layout];
  const availableHeight =
    PAPER_DIMENSIONS[paperSize].height - 2 * margin - titleHeight;

  const getHeight = (rows: readonly PrintRow[]): number =>
    rows.length * (height + rowGap) -
    rowGap +
    rows.filter(row => row.heading !== null).length * headingHeight;
  const blocks = sections
    .map(section => createSectionRows(section, columnCount))
    .filter(rows => rows.length > 0)
    .flatMap(rows =>
      getHeight(rows) <= availableHeight ? [rows] : rows.map(row => [row]),
    );

  const pages: PrintRow[][] = [];
  for (const block of blocks) {
    const page = pages.at(-1);
    if (page && getHeight([...page, ...block]) <= availableHeight) {
      page.push(...block);
    } else {
      pages.push(block);
    }
  }
  return pages;
}

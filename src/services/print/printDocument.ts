import {
  isMostlyRightToLeft,
  paginateSections,
  type PrintOptions,
  type PrintRow,
} from '../../domain/print';
import type { BoardWithItems } from '../../domain/types';
import { lightColors } from '../../theme/colors';
import { getPrintSections } from './printSections';

/** What both the HTML template and the on-screen preview draw. */
export interface PrintDocument extends PrintOptions {
  title: string;
  isRightToLeft: boolean;
  pages: PrintRow[][];
}

/** Paper is white in both themes. Fills are few and pale, to save ink. */
export const PRINT_COLORS = {
  paper: lightColors.surface,
  text: lightColors.text,
  mutedText: lightColors.textSecondary,
  outline: lightColors.borderStrong,
  accent: lightColors.accent,
  sizeOutline: lightColors.chart,
};

export function getSizeColor(fraction: number): string {
  const { sizeLevels, tile } = lightColors;
  return sizeLevels[Math.round(fraction * (sizeLevels.length - 1))] ?? tile;
}

export function createPrintDocument(
  content: BoardWithItems,
  options: PrintOptions,
): PrintDocument {
  const { board, items } = content;
  return {
    ...options,
    title: board.name,
    isRightToLeft: isMostlyRightToLeft([
      board.name,
      ...items.filter(item => item.role !== 'size').map(item => item.label),
    ]),
    pages: paginateSections(getPrintSections(content), options),
  };
}

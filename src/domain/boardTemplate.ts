import type { BoardOptions, ItemOptions } from './types';

/** The content from which a new board is created. */
export interface BoardTemplate {
  options: BoardOptions;
  items: ItemOptions[];
}

import type { StockEntry } from '../../domain/libraryRows';
import { STOCK_ITEMS } from './catalog';
import { getStockContent, getStockSynonyms } from './stockContent';

/** The whole catalog with its labels. Built when the Library first needs it. */
export const STOCK_ENTRIES: readonly StockEntry[] = STOCK_ITEMS.map(
  ({ key, category }) => ({
    ...getStockContent(key),
    id: key,
    category,
    synonyms: getStockSynonyms(key),
  }),
);

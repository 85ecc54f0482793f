import { ITEM_CATEGORIES, type ItemCategory } from '../../domain/types';
import itemImages from './items.json';

interface StockItem {
  /** Permanent: boards and archives store it, and Android names resources by it. */
  key: string;
  category: ItemCategory;
}

/** In display order. */
export const STOCK_ITEMS: readonly StockItem[] = ITEM_CATEGORIES.flatMap(
  category => Object.keys(itemImages[category]).map(key => ({ key, category })),
);

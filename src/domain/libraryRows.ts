import { splitIntoChunks } from './chunks';
import { searchItems } from './itemSearch';
import {
  ITEM_CATEGORIES,
  type ItemCategory,
  type ItemContent,
  type LibraryItem,
} from './types';

export interface StockEntry extends ItemContent {
  /** The catalog key. */
  id: string;
  category: ItemCategory;
  synonyms: readonly string[];
}

export type LibraryEntry = StockEntry | LibraryItem;

export function isOwnEntry(entry: LibraryEntry): entry is LibraryItem {
  return 'profileId' in entry;
}

export type LibraryFilter = 'all' | 'own' | ItemCategory;

export type LibraryRow =
  | { kind: 'heading'; key: string; section: Exclude<LibraryFilter, 'all'> }
  | { kind: 'entries'; key: string; entries: LibraryEntry[] };

interface LibraryQuery {
  ownItems: readonly LibraryItem[];
  stockEntries: readonly StockEntry[];
  filter: LibraryFilter;
  searchText: string;
  columnCount: number;
}

function createEntryRows(
  entries: readonly LibraryEntry[],
  columnCount: number,
): LibraryRow[] {
  return splitIntoChunks(entries, columnCount).map(rowEntries => ({
    kind: 'entries',
    key: `entries-${rowEntries[0]?.id}`,
    entries: rowEntries,
  }));
}

/** A search covers the whole library, whatever `filter` is. Own items come first. */
export function getLibraryRows({
  ownItems,
  stockEntries,
  filter,
  searchText,
  columnCount,
}: LibraryQuery): LibraryRow[] {
  function getSection(
    section: Exclude<LibraryFilter, 'all'>,
    entries: readonly LibraryEntry[],
  ): LibraryRow[] {
    return entries.length === 0
      ? []
      : [
          { kind: 'heading', key: `heading-${section}`, section },
          ...createEntryRows(entries, columnCount),
        ];
  }

  function groupByCategory(
    entries: readonly LibraryEntry[],
    categories: readonly ItemCategory[],
  ): LibraryRow[] {
    return categories.flatMap(category =>
      getSection(
        category,
        entries.filter(entry => entry.category === category),
      ),
    );
  }

  if (searchText.trim() !== '') {
    const ownEntries = ownItems.map(item => ({ ...item, synonyms: [] }));
    return createEntryRows(
      searchItems([...ownEntries, ...stockEntries], searchText),
      columnCount,
    );
  }
  switch (filter) {
    case 'all':
      return [
        ...getSection('own', ownItems),
        ...groupByCategory(stockEntries, ITEM_CATEGORIES),
      ];
    case 'own':
      return groupByCategory(ownItems, ITEM_CATEGORIES);
    default:
      return groupByCategory([...ownItems, ...stockEntries], [filter]);
  }
}

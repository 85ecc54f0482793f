import type { SqlDriver } from '../../adapters/sqlDriver';
import type { LibraryItem } from '../../domain/types';
import { createTable } from '../table';

export interface LibraryRepository {
  /** The child's own items and those shared with all children, newest first. */
  listVisibleTo(profileId: string): Promise<LibraryItem[]>;
  /** Oldest first. */
  listAll(): Promise<LibraryItem[]>;
  insert(items: readonly LibraryItem[]): Promise<void>;
  update(id: string, changes: Partial<LibraryItem>): Promise<void>;
  delete(id: string): Promise<void>;
}

export function createLibraryRepository(driver: SqlDriver): LibraryRepository {
  const table = createTable<LibraryItem>(driver, 'library_items', {
    id: 'value',
    profileId: 'value',
    category: 'value',
    label: 'value',
    imageId: 'value',
    audioId: 'value',
  });

  return {
    listVisibleTo: profileId =>
      table.select(
        'WHERE profileId = ? OR profileId IS NULL ORDER BY rowid DESC',
        [profileId],
      ),
    listAll: () => table.select('ORDER BY rowid'),
    insert: table.insert,
    update: (id, changes) => table.update(changes, 'WHERE id = ?', [id]),
    delete: id => table.delete('WHERE id = ?', [id]),
  };
}

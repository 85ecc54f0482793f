import type { SqlDriver } from '../../adapters/sqlDriver';
import type { FeelingEntry } from '../../domain/types';
import { createTable } from '../table';

export interface EntryRepository {
  /** Oldest first. */
  listByProfile(profileId: string): Promise<FeelingEntry[]>;
  countByProfile(profileId: string): Promise<number>;
  insert(entries: readonly FeelingEntry[]): Promise<void>;
}

export function createEntryRepository(driver: SqlDriver): EntryRepository {
  const table = createTable<FeelingEntry>(driver, 'feeling_entries', {
    id: 'value',
    boardId: 'value',
    profileId: 'value',
    feelingItemId: 'value',
    feelingLabel: 'value',
    feelingImageId: 'value',
    size: 'value',
    sizeLevels: 'value',
    helperItemId: 'value',
    helperLabel: 'value',
    helperImageId: 'value',
    note: 'value',
    createdAt: 'value',
  });

  return {
    listByProfile: profileId =>
      table.select('WHERE profileId = ? ORDER BY createdAt', [profileId]),
    async countByProfile(profileId) {
      const [row] = await driver.execute(
        'SELECT COUNT(*) AS entryCount FROM feeling_entries WHERE profileId = ?',
        [profileId],
      );
      return Number(row?.entryCount);
    },
    insert: table.insert,
  };
}

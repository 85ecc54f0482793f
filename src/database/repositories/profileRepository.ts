import type { SqlDriver } from '../../adapters/sqlDriver';
import type { ChildProfile } from '../../domain/types';
import { createTable } from '../table';

export interface ProfileRepository {
  /** Sorted by `sortIndex`. */
  listAll(): Promise<ChildProfile[]>;
  insert(profiles: readonly ChildProfile[]): Promise<void>;
  update(id: string, changes: Partial<ChildProfile>): Promise<void>;
  /**
   * Cascades to the child's boards and library items. The commit fails while
   * `settings.currentProfileId` is still `id`.
   */
  delete(id: string): Promise<void>;
}

export function createProfileRepository(driver: SqlDriver): ProfileRepository {
  const table = createTable<ChildProfile>(driver, 'child_profiles', {
    id: 'value',
    name: 'value',
    imageId: 'value',
    sortIndex: 'value',
    isVoiceEnabled: 'boolean',
    isMotionReduced: 'boolean',
    isCountdownVisible: 'boolean',
  });

  return {
    listAll: () => table.select('ORDER BY sortIndex'),
    insert: table.insert,
    update: (id, changes) => table.update(changes, 'WHERE id = ?', [id]),
    delete: id => table.delete('WHERE id = ?', [id]),
  };
}

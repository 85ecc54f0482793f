import type { SqlDriver } from '../../adapters/sqlDriver';
import type { Settings } from '../../domain/types';
import { createTable } from '../table';

export interface SettingsRepository {
  get(): Promise<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsRepository(
  driver: SqlDriver,
): SettingsRepository {
  const table = createTable<Settings>(driver, 'settings', {
    currentProfileId: 'value',
    theme: 'value',
    timerSound: 'value',
    lastBackupAt: 'value',
    childMode: 'boolean',
    passcodeEnabled: 'boolean',
    resetRequestedAt: 'value',
    failedAttemptCount: 'value',
    blockedAt: 'value',
  });

  return {
    async get() {
      const [settings] = await table.select('WHERE id = 1');
      if (!settings) {
        throw new Error('The settings table has no row with id 1');
      }
      return settings;
    },
    update: changes => table.update(changes, 'WHERE id = 1'),
  };
}

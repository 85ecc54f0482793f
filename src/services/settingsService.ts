import type { Database } from '../database/database';
import type { Settings } from '../domain/types';

export interface SettingsService {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsService(database: Database): SettingsService {
  return {
    getSettings: () => database.read(({ settings }) => settings.get()),
    updateSettings: changes =>
      database.write(({ settings }) => settings.update(changes)),
  };
}

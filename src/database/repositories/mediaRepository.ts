import type { SqlDriver } from '../../adapters/sqlDriver';
import type { MediaAsset } from '../../domain/types';
import { createTable } from '../table';

export interface MediaRepository {
  listAll(): Promise<MediaAsset[]>;
  listIds(): Promise<string[]>;
  insert(assets: readonly MediaAsset[]): Promise<void>;
  deleteUnreferenced(): Promise<void>;
}

/** Every column that can hold a media id, by table. */
const REFERENCE_COLUMNS = {
  board_items: ['imageId', 'audioId'],
  boards: ['coverImageId', 'waitImageId', 'finishImageId'],
  child_profiles: ['imageId'],
  draft_media: ['mediaId'],
  feeling_entries: ['feelingImageId', 'helperImageId'],
  library_items: ['imageId', 'audioId'],
};

const IS_UNREFERENCED = Object.entries(REFERENCE_COLUMNS)
  .flatMap(([tableName, columns]) =>
    columns.map(
      column =>
        `NOT EXISTS (SELECT 1 FROM ${tableName} WHERE ${column} = media_assets.id)`,
    ),
  )
  .join(' AND ');

export function createMediaRepository(driver: SqlDriver): MediaRepository {
  const table = createTable<MediaAsset>(driver, 'media_assets', {
    id: 'value',
    kind: 'value',
    source: 'value',
    localPath: 'value',
    mime: 'value',
    durationMs: 'value',
    bytes: 'value',
  });

  return {
    listAll: () => table.select(''),
    async listIds() {
      const rows = await driver.execute('SELECT id FROM media_assets');
      return rows.map(row => String(row.id));
    },
    insert: table.insert,
    deleteUnreferenced: () => table.delete(`WHERE ${IS_UNREFERENCED}`),
  };
}

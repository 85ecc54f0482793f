import { open } from '@op-engineering/op-sqlite';
import { StorageFullError } from '../../domain/errors';
import type { SqlDriver, SqlRow } from '../sqlDriver';
import { hasErrorCode } from './errorCode';
import { fileStorage, prepareDataDirectory } from './fileStorage';

const DATABASE_FILE_NAME = 'daybird.sqlite';
const SQLITE_FULL = 13;

export async function openSqlDriver(): Promise<SqlDriver> {
  await prepareDataDirectory();
  const connection = open({
    name: DATABASE_FILE_NAME,
    location: fileStorage.dataDirectory,
  });

  return {
    async execute(sql, parameters = []) {
      try {
        const { rows } = await connection.execute(sql, [...parameters]);
        // The schema has no BLOB column, and SQLite returns no booleans.
        return rows as SqlRow[];
      } catch (error) {
        throw hasErrorCode(error, SQLITE_FULL)
          ? new StorageFullError('a database write', { cause: error })
          : error;
      }
    },
    close: () => connection.closeAsync(),
  };
}

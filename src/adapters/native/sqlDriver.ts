import { open } from '@op-engineering/op-sqlite';
import { StorageFullError } from '../../domain/errors';
import type { SqlDriver, SqlRow } from '../sqlDriver';
import { hasErrorCode } from './errorCode';
import {
  classifyWriteError,
  fileStorage,
  prepareDataDirectory,
} from './fileStorage';

const DATABASE_FILE_NAME = 'daybird.sqlite';
const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;
const SQLITE_CANTOPEN = 14;

/** On a full disk, creating or syncing the journal fails with another code than SQLITE_FULL. */
async function classifySqlError(error: unknown): Promise<unknown> {
  if (hasErrorCode(error, SQLITE_FULL)) {
    return new StorageFullError('a database write', { cause: error });
  }
  return hasErrorCode(error, SQLITE_IOERR) ||
    hasErrorCode(error, SQLITE_CANTOPEN)
    ? classifyWriteError(error, DATABASE_FILE_NAME)
    : error;
}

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
        throw await classifySqlError(error);
      }
    },
    close: () => connection.closeAsync(),
  };
}

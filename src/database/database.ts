import { Mutex } from 'async-mutex';
import type { SqlDriver } from '../adapters/sqlDriver';
import { logError } from '../utils/logError';
import { MIGRATIONS } from './migrations';
import { createRepositories, type Repositories } from './repositories';

type Operation<Result> = (repositories: Repositories) => Promise<Result>;

/**
 * Runs one operation at a time, so that a read never sees half a transaction.
 * An operation must not call `read` or `write` itself: that would deadlock.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** One transaction: if `operation` or the commit fails, nothing changes. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

async function rollBack(driver: SqlDriver): Promise<void> {
  try {
    await driver.execute('ROLLBACK');
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled the transaction back.
    if (!String(error).includes('no transaction is active')) {
      logError('ROLLBACK', error);
    }
  }
}

async function runTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN');
  try {
    const result = await operation();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBack(driver);
    throw error;
  }
}

async function applyMigrations(driver: SqlDriver): Promise<void> {
  const [row] = await driver.execute('PRAGMA user_version');
  let version = Number(row?.user_version);
  if (version > MIGRATIONS.length) {
    throw new Error(
      `user_version ${version} is above the latest migration ${MIGRATIONS.length}`,
    );
  }
  for (const statements of MIGRATIONS.slice(version)) {
    version += 1;
    const versionStatement = `PRAGMA user_version = ${version}`;
    await runTransaction(driver, async () => {
      for (const statement of [...statements, versionStatement]) {
        await driver.execute(statement);
      }
    });
  }
}

/** On failure it closes `driver` and leaves the file as it was. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await driver.execute('PRAGMA foreign_keys = ON');
    // A large INSERT needs temporary storage, and before Android 13 SQLite
    // finds no writable directory for it.
    await driver.execute('PRAGMA temp_store = MEMORY');
    await applyMigrations(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const mutex = new Mutex();
  const repositories = createRepositories(driver);
  return {
    read: operation => mutex.runExclusive(() => operation(repositories)),
    write: operation =>
      mutex.runExclusive(() =>
        runTransaction(driver, () => operation(repositories)),
      ),
  };
}

import { Mutex } from 'async-mutex';
import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlDriver, SqlRow, SqlValue } from '../../src/adapters/sqlDriver';
import { StorageFullError } from '../../src/domain/errors';
import { createUnsettledPromise } from './appProcess';
import { Emitter } from './emitter';
import { WriteFaults } from './faults';

export interface SqlStatement {
  sql: string;
  parameters: readonly SqlValue[];
}

const BEGIN_PATTERN = /^\s*BEGIN\b/i;
const COMMIT_PATTERN = /^\s*(COMMIT|END)\b/i;
const ROLLBACK_PATTERN = /^\s*ROLLBACK\b(?!.*\bTO\b)/i;
const ROW_CHANGE_PATTERN = /^\s*(UPDATE|DELETE)\b/i;
const WRITE_PATTERN =
  /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER|PRAGMA\s+user_version\s*=|WITH\b[\s\S]*\b(INSERT|UPDATE|DELETE)\b)/i;

/**
 * The database file, on real SQLite. Each modifying statement counts as one
 * write, and so does the commit of a transaction that holds any.
 */
export class FakeDatabase extends WriteFaults {
  /** While true, `openDriver` rejects. */
  isUnreadable = false;
  /** A statement that matches this pattern never settles. */
  stalledSqlPattern: RegExp | null = null;
  /** Reports the modifying statements of each committed transaction that changed the file. */
  readonly commits = new Emitter<SqlStatement[]>();
  private sqlite: Database;
  /** Held during a transaction, so that other drivers wait for its end. */
  private readonly transactionMutex = new Mutex();
  private transaction: { owner: SqlDriver; writes: SqlStatement[] } | null =
    null;
  private shouldFailCommit = false;
  /** Like SQLite, the fake writes nothing for statements that match no row. */
  private hasUnreportedChanges = false;

  constructor(private readonly sqlJs: SqlJsStatic) {
    super();
    this.sqlite = new sqlJs.Database();
  }

  failNextCommit(): void {
    this.shouldFailCommit = true;
  }

  async openDriver(): Promise<SqlDriver> {
    if (this.isUnreadable) {
      throw new Error('Simulated failure: unable to open database file');
    }
    let isClosed = false;
    const driver: SqlDriver = {
      execute: async (sql, parameters = []) => {
        if (this.stalledSqlPattern?.test(sql)) {
          return createUnsettledPromise();
        }
        while (this.transaction !== null && this.transaction.owner !== driver) {
          await this.transactionMutex.waitForUnlock();
        }
        if (isClosed) {
          throw new Error(`The driver is closed: ${sql}`);
        }
        return this.executeStatement(driver, { sql, parameters });
      },
      close: async () => {
        isClosed = true;
        if (this.transaction?.owner === driver) {
          this.rollBack();
        }
      },
    };
    return driver;
  }

  /** Runs `sql` at once, without faults or counting. */
  query(sql: string, parameters: readonly SqlValue[] = []): SqlRow[] {
    const statement = this.sqlite.prepare(sql);
    try {
      statement.bind([...parameters]);
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  /** The rows of every table by table name, for before-and-after comparisons. */
  dumpTables(): Record<string, SqlRow[]> {
    const tables = this.query(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    return Object.fromEntries(
      tables.map(({ name }) => [name, this.query(`SELECT * FROM "${name}"`)]),
    );
  }

  /** Serializes the file once no transaction is open, and passes it to `onExport` synchronously. */
  async exportFile<Result>(
    onExport: (bytes: Uint8Array) => Result,
  ): Promise<Result> {
    while (this.transaction !== null) {
      await this.transactionMutex.waitForUnlock();
    }
    // sql.js reopens the file on export, which resets this pragma.
    const [pragma] = this.query('PRAGMA foreign_keys');
    const bytes = this.sqlite.export();
    this.query(`PRAGMA foreign_keys = ${pragma?.foreign_keys}`);
    return onExport(bytes);
  }

  /** Replaces the file by `bytes`, then applies `statements` to it. */
  importFile(bytes: Uint8Array | null, statements: SqlStatement[]): void {
    this.sqlite.close();
    this.sqlite = new this.sqlJs.Database(bytes);
    this.query('PRAGMA foreign_keys = ON');
    this.query('BEGIN');
    this.query('PRAGMA defer_foreign_keys = ON');
    statements.forEach(({ sql, parameters }) => this.query(sql, parameters));
    this.query('COMMIT');
  }

  private executeStatement(
    driver: SqlDriver,
    statement: SqlStatement,
  ): SqlRow[] {
    const { sql } = statement;
    const isWrite = WRITE_PATTERN.test(sql);
    const isCommit = COMMIT_PATTERN.test(sql);
    const pendingWrites = this.transaction?.writes ?? [];
    if (isWrite || (isCommit && pendingWrites.length > 0)) {
      this.applyWriteFaults(sql, isCommit);
    }

    if (ROLLBACK_PATTERN.test(sql)) {
      // The statement throws if SQLite has already rolled back by itself.
      this.endTransaction();
    }

    const rows = this.runStatement(statement);

    if (isWrite) {
      pendingWrites.push(statement);
      this.hasUnreportedChanges ||=
        !ROW_CHANGE_PATTERN.test(sql) || this.sqlite.getRowsModified() > 0;
    }
    if (BEGIN_PATTERN.test(sql)) {
      this.transaction = { owner: driver, writes: [] };
      this.transactionMutex.acquire();
    } else if (isCommit || (isWrite && this.transaction === null)) {
      this.endTransaction();
      this.reportCommit(pendingWrites);
    }
    return rows;
  }

  private reportCommit(writes: SqlStatement[]): void {
    if (this.hasUnreportedChanges) {
      this.hasUnreportedChanges = false;
      this.commits.emit(writes);
    }
  }

  /** `PRAGMA max_page_count` makes SQLite itself report a full disk. */
  private runStatement({ sql, parameters }: SqlStatement): SqlRow[] {
    try {
      return this.query(sql, parameters);
    } catch (error) {
      throw String(error).includes('database or disk is full')
        ? new StorageFullError(sql, { cause: error })
        : error;
    }
  }

  private applyWriteFaults(sql: string, isCommit: boolean): void {
    try {
      this.countWrite(sql);
      if (isCommit && this.shouldFailCommit) {
        this.shouldFailCommit = false;
        throw new StorageFullError(sql);
      }
    } catch (error) {
      // SQLite has rolled back by the time it reports SQLITE_FULL.
      this.rollBack();
      throw error;
    }
  }

  private rollBack(): void {
    if (this.transaction !== null) {
      this.query('ROLLBACK');
      this.endTransaction();
    }
  }

  private endTransaction(): void {
    this.transaction = null;
    this.transactionMutex.release();
  }
}

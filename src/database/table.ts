import type { SqlDriver, SqlRow, SqlValue } from '../adapters/sqlDriver';
import { splitIntoChunks } from '../domain/chunks';

type FieldValue = SqlValue | boolean;
type ColumnTypes<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean ? 'boolean' : 'value';
};

/** Keeps an INSERT well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 200;

/** Each `clause` is SQL that follows the table name, with `?` placeholders. */
interface Table<Entity> {
  select(clause: string, parameters?: SqlValue[]): Promise<Entity[]>;
  insert(entities: readonly Entity[]): Promise<void>;
  update(
    changes: Partial<Entity>,
    clause: string,
    parameters?: SqlValue[],
  ): Promise<void>;
  delete(clause: string, parameters?: SqlValue[]): Promise<void>;
}

function toSqlValue(value: FieldValue): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Maps `Entity` to a table whose column names equal its field names. */
export function createTable<Entity extends Record<keyof Entity, FieldValue>>(
  driver: SqlDriver,
  tableName: string,
  columnTypes: ColumnTypes<Entity>,
): Table<Entity> {
  const columns = Object.keys(columnTypes) as (keyof Entity & string)[];
  const booleanColumns = columns.filter(
    column => columnTypes[column] === 'boolean',
  );
  const columnList = columns.join(', ');
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;

  function toEntity(row: SqlRow): Entity {
    const entity: Record<string, FieldValue> = { ...row };
    for (const column of booleanColumns) {
      entity[column] = row[column] === 1;
    }
    return entity as Entity;
  }

  return {
    async select(clause, parameters) {
      const rows = await driver.execute(
        `SELECT ${columnList} FROM ${tableName} ${clause}`,
        parameters,
      );
      return rows.map(toEntity);
    },

    async insert(entities) {
      for (const batch of splitIntoChunks(entities, ROWS_PER_INSERT)) {
        const placeholders = batch.map(() => rowPlaceholder).join(', ');
        await driver.execute(
          `INSERT INTO ${tableName} (${columnList}) VALUES ${placeholders}`,
          batch.flatMap(entity =>
            columns.map(column => toSqlValue(entity[column])),
          ),
        );
      }
    },

    async update(changes, clause, parameters = []) {
      const changedColumns = columns.filter(
        column => changes[column] !== undefined,
      );
      const assignments = changedColumns.map(column => `${column} = ?`);
      const values = changedColumns.map(column =>
        toSqlValue(changes[column] ?? null),
      );
      await driver.execute(
        `UPDATE ${tableName} SET ${assignments.join(', ')} ${clause}`,
        [...values, ...parameters],
      );
    },

    async delete(clause, parameters) {
      await driver.execute(`DELETE FROM ${tableName} ${clause}`, parameters);
    },
  };
}

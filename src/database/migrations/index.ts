import { createTables } from './001_createTables';

/**
 * The statements at index N take `PRAGMA user_version` from N to N + 1.
 * A released migration never changes: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [createTables];

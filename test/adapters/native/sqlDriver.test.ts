import { open } from '@op-engineering/op-sqlite';
import { openSqlDriver } from '../../../src/adapters/native/sqlDriver';
import { StorageFullError } from '../../../src/domain/errors';
import { blobUtil, disk, resetDisk } from './support/blobUtilMock';
import { createNativeError, setPlatform } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const connection = { execute: jest.fn(), closeAsync: jest.fn() };

beforeEach(() => {
  resetDisk();
  setPlatform('android');
  jest.mocked(open).mockReturnValue(connection as never);
});

test.each([
  ['android', '/app/documents/daybird'],
  ['ios', '/app/library/daybird'],
] as const)('opens the database on %s in %s', async (os, location) => {
  setPlatform(os);
  await openSqlDriver();
  expect(open).toHaveBeenCalledWith({ name: 'daybird.sqlite', location });
});

test('excludes the data directory from iOS backups on a later launch too', async () => {
  setPlatform('ios');
  await openSqlDriver();
  blobUtil.ios.excludeFromBackupKey.mockClear();
  await openSqlDriver();
  expect(blobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/app/library/daybird',
  );
});

test('returns the rows of a statement with parameters', async () => {
  connection.execute.mockImplementation(async (_sql, [id]) => ({
    rows: [{ id }],
    rowsAffected: 0,
  }));
  const driver = await openSqlDriver();
  expect(await driver.execute('SELECT ? AS id', [7])).toEqual([{ id: 7 }]);
});

test('reports SQLITE_FULL as full storage', async () => {
  connection.execute.mockRejectedValue(createNativeError('disk is full', 13));
  const driver = await openSqlDriver();
  await expect(driver.execute('COMMIT')).rejects.toThrow(StorageFullError);
});

test('passes on another SQLite error', async () => {
  const constraintError = createNativeError('constraint failed', 19);
  connection.execute.mockRejectedValue(constraintError);
  const driver = await openSqlDriver();
  await expect(driver.execute('COMMIT')).rejects.toBe(constraintError);
});

describe.each([
  ['SQLITE_IOERR', 10],
  ['SQLITE_CANTOPEN', 14],
])('%s', (name, code) => {
  const error = createNativeError(name, code);
  beforeEach(() => {
    connection.execute.mockRejectedValue(error);
  });

  test('is reported as full storage on a full disk', async () => {
    const driver = await openSqlDriver();
    disk.freeBytes = 0;
    await expect(driver.execute('COMMIT')).rejects.toThrow(StorageFullError);
  });

  test('is passed on while there is free space', async () => {
    const driver = await openSqlDriver();
    await expect(driver.execute('COMMIT')).rejects.toBe(error);
  });
});

import { fileStorage } from '../../../src/adapters/native/fileStorage';
import { StorageFullError } from '../../../src/domain/errors';
import { blobUtil, disk, resetDisk } from './support/blobUtilMock';
import { setPlatform } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);

beforeEach(() => {
  resetDisk();
  setPlatform('android');
});

function failCopy(message: string) {
  jest.spyOn(blobUtil.fs, 'cp').mockImplementation(async (_source, target) => {
    disk.files.set(target, 'partial');
    throw new Error(message);
  });
}

test.each(['android', 'ios'] as const)(
  'reads free space as a number on %s',
  async os => {
    setPlatform(os);
    expect(await fileStorage.getFreeBytes()).toBe(1e9);
  },
);

test('creates a directory that exists without an error', async () => {
  disk.directories.add('/media');
  await expect(fileStorage.createDirectory('/media')).resolves.toBeUndefined();
});

test('lists a missing directory as empty', async () => {
  expect(await fileStorage.listDirectory('/missing')).toEqual([]);
});

test('removes a missing path without an error', async () => {
  await expect(fileStorage.removePath('/missing')).resolves.toBeUndefined();
});

test.each([
  ['/file', 3],
  ['/directory', null],
  ['/missing', null],
])('reports the size of %s as %s', async (path, expectedSize) => {
  disk.files.set('/file', 'abc');
  disk.directories.add('/directory');
  expect(await fileStorage.getFileSize(path)).toBe(expectedSize);
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  'The file couldn’t be saved because there isn’t enough space.',
])('reports "%s" as full storage', async message => {
  failCopy(message);
  await expect(fileStorage.copyFile('/a', '/b')).rejects.toThrow(
    StorageFullError,
  );
});

test('reports any failed write on a full disk as full storage', async () => {
  failCopy('unknown reasons');
  disk.freeBytes = 1000;
  await expect(fileStorage.copyFile('/a', '/b')).rejects.toThrow(
    StorageFullError,
  );
});

test('passes on a write error that has another cause', async () => {
  failCopy('EACCES');
  await expect(fileStorage.copyFile('/a', '/b')).rejects.toThrow('EACCES');
});

test('leaves no partial file after a failed copy', async () => {
  failCopy('ENOSPC');
  await expect(fileStorage.copyFile('/a', '/b')).rejects.toThrow();
  expect(disk.files.has('/b')).toBe(false);
});

test('keeps a file that is already at the target of a move', async () => {
  disk.files.set('/a', 'new').set('/b', 'old');
  await expect(fileStorage.moveFile('/a', '/b')).rejects.toThrow('exists');
  expect(disk.files.get('/b')).toBe('old');
});

test('replaces the text of a file', async () => {
  disk.files.set('/draft', 'old');
  await fileStorage.writeText('/draft', 'new');
  expect([...disk.files]).toEqual([['/draft', 'new']]);
});

test('keeps the previous text when a write fails', async () => {
  disk.files.set('/draft', 'old');
  jest.spyOn(blobUtil.fs, 'writeFile').mockImplementation(async path => {
    disk.files.set(path, 'ne');
    throw new Error('ENOSPC');
  });
  await expect(fileStorage.writeText('/draft', 'new')).rejects.toThrow();
  expect([...disk.files]).toEqual([['/draft', 'old']]);
});

test('reads the first bytes of a file', async () => {
  disk.files.set('/board', 'PK\x03\xffrest');
  expect(await fileStorage.readPrefix('/board', 4)).toBe('PK\x03\xff');
});

test('leaves no temporary file after reading the first bytes', async () => {
  disk.files.set('/board', 'PK');
  await fileStorage.readPrefix('/board', 4);
  expect([...disk.files.keys()]).toEqual(['/board']);
});

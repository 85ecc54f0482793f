import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { zipArchiver } from '../../../src/adapters/native/zipArchiver';
import { StorageFullError } from '../../../src/domain/errors';
import { disk, resetDisk } from './support/blobUtilMock';

jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);
jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  resetDisk();
  jest.mocked(subscribe).mockReturnValue(subscription);
});

test('reports progress', async () => {
  jest.mocked(zip).mockImplementationOnce(async () => {
    jest.mocked(subscribe).mock.calls[0][0]({ progress: 0.5, filePath: '' });
    return '/board.zip';
  });
  const onProgress = jest.fn();
  await zipArchiver.createZip('/staging', '/board.zip', onProgress);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('refuses an existing zip, to which Android would append', async () => {
  disk.files.set('/board.zip', 'old');
  await expect(
    zipArchiver.createZip('/staging', '/board.zip', jest.fn()),
  ).rejects.toThrow('exists');
});

test('leaves no partial zip after a failure', async () => {
  jest.mocked(zip).mockImplementationOnce(async () => {
    disk.files.set('/board.zip', 'partial');
    throw new Error('unable to zip');
  });
  await expect(
    zipArchiver.createZip('/staging', '/board.zip', jest.fn()),
  ).rejects.toThrow();
  expect(disk.files.size).toBe(0);
});

test('reports an extraction that fills the disk as full storage', async () => {
  disk.freeBytes = 0;
  jest
    .mocked(unzip)
    .mockRejectedValueOnce(new Error('failed to write extracted file'));
  await expect(
    zipArchiver.extractZip('/board.zip', '/target', jest.fn()),
  ).rejects.toThrow(StorageFullError);
});

test('stops listening for progress after a failure', async () => {
  jest.mocked(unzip).mockRejectedValueOnce(new Error('corrupt archive'));
  await expect(
    zipArchiver.extractZip('/board.zip', '/target', jest.fn()),
  ).rejects.toThrow();
  expect(subscription.remove).toHaveBeenCalled();
});

test('reports that an entry is encrypted', async () => {
  jest.mocked(listContents).mockResolvedValueOnce([
    {
      path: 'manifest.json',
      size: 9,
      compressedSize: 9,
      isDirectory: false,
      isEncrypted: true,
    },
  ]);
  expect(await zipArchiver.listEntries('/board.zip')).toMatchObject([
    { isEncrypted: true },
  ]);
});

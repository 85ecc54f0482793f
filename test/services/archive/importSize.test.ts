import { StorageFullError } from '../../../src/domain/errors';
import { openTestServices } from '../../support/testServices';

/** The fake phone has no such file, so a copy would fail with another error. */
const URI = 'content://documents/video.mp4';

test('a file above the size limit is refused before it is copied', async () => {
  const { services } = await openTestServices();

  await expect(
    services.archives.openArchive({ uri: URI, bytes: 3 * 1024 ** 3 }),
  ).rejects.toMatchObject({ problem: 'tooLarge' });
});

test('a file larger than the free space is refused before it is copied', async () => {
  const { services, phone } = await openTestServices();
  phone.fileStorage.freeBytes = 1000;

  await expect(
    services.archives.openArchive({ uri: URI, bytes: 1001 }),
  ).rejects.toThrow(StorageFullError);
});

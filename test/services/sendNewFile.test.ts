import { createBoardWithMedia, FULL_BACKUP } from '../support/archive';
import { openTestServices } from '../support/testServices';

/** The cache files that remain after an export that reports a cancellation. */
async function listFilesAfterCancel(destination: 'share' | 'save') {
  const context = await openTestServices();
  await createBoardWithMedia(context);
  context.phone.fileExchange.cancelNext();
  await context.services.archives.exportArchive(FULL_BACKUP, { destination });
  return context.phone.fileStorage.listFiles('/cache');
}

test('a share that is reported as cancelled keeps its file for the recipient', async () => {
  expect(await listFilesAfterCancel('share')).toEqual([
    expect.stringMatching(/\.cwboard$/),
  ]);
});

test('a cancelled save removes its file', async () => {
  expect(await listFilesAfterCancel('save')).toEqual([]);
});

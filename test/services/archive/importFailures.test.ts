import { createSampleBoards, createSampleChild } from '../../../dev/sampleData';
import {
  createBoardWithMedia,
  describeData,
  dumpState,
  exportFile,
  importFile,
  listBoardNames,
  openFile,
  readFixture,
} from '../../support/archive';
import { openTestServices } from '../../support/testServices';
import { flushTasks } from '../../support/time';

async function createBackup() {
  const source = await openTestServices();
  await createBoardWithMedia(source, 'From the backup');
  await createSampleBoards(source.services, source.profileId, Date.now());
  await createSampleChild(source.services);
  return exportFile(source);
}

async function createUsedPhone() {
  const context = await openTestServices();
  await createBoardWithMedia(context);
  return context;
}

async function countImportWrites(file, store) {
  const context = await createUsedPhone();
  const initialCount = context.phone[store].writeCount;
  await importFile(context, file);
  return context.phone[store].writeCount - initialCount;
}

/** Kills the process, then runs the cleanup of a launch. */
async function restartServices(phone) {
  phone.killProcess();
  const { services } = await openTestServices({ phone });
  await services.transfers.removeTemporaryDirectories();
  await services.media.sweepUnreferenced();
}

test.each(['database', 'fileStorage'])(
  'failing each %s write in turn leaves the old state and no stray file',
  async store => {
    const file = await createBackup();
    const writeCount = await countImportWrites(file, store);
    expect(writeCount).toBeGreaterThan(5);

    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
      const context = await createUsedPhone();
      const stateBefore = dumpState(context.phone);
      context.phone[store].failNthWrite(writeNumber);

      await expect(importFile(context, file)).rejects.toThrow(
        'Storage is full',
      );

      expect(dumpState(context.phone)).toEqual(stateBefore);
      await restartServices(context.phone);
      expect(dumpState(context.phone)).toEqual(stateBefore);
    }
  },
);

test('killing the app at any adapter call leaves the old state or the new one, and no stray file', async () => {
  const file = await createBackup();
  const describeState = phone => ({
    data: describeData(phone),
    fileCount: dumpState(phone).files.length,
  });
  const reference = await createUsedPhone();
  const oldState = describeState(reference.phone);
  const initialCount = reference.phone.activityCount;
  await importFile(reference, file);
  const activityCount = reference.phone.activityCount - initialCount;
  const newState = describeState(reference.phone);

  for (let offset = 1; offset < activityCount; offset += 2) {
    const context = await createUsedPhone();
    const killCount = context.phone.activityCount + offset;
    importFile(context, file);
    while (context.phone.activityCount < killCount) {
      await Promise.resolve();
    }

    await restartServices(context.phone);

    expect([oldState, newState]).toContainEqual(describeState(context.phone));
  }
});

test('importing twice at once adds one copy', async () => {
  const context = await openTestServices();
  const archive = await openFile(context, readFixture());

  await Promise.all([archive.importContent(), archive.importContent()]);

  expect(listBoardNames(context.phone)).toEqual(['Swim lesson']);
});

test('closing during an import lets it finish', async () => {
  const context = await openTestServices();
  const archive = await openFile(context, readFixture());

  archive.importContent();
  await archive.close();
  await flushTasks();

  expect(listBoardNames(context.phone)).toEqual(['Swim lesson']);
  expect(context.phone.fileStorage.listFiles('/cache')).toEqual([]);
});

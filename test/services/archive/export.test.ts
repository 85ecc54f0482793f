import {
  createBoardWithMedia,
  describeData,
  dumpState,
  exportFile,
  FULL_BACKUP,
  importFile,
  listBoardNames,
  readManifest,
} from '../../support/archive';
import { openTestServices } from '../../support/testServices';

async function createSource(name?: string) {
  const context = await openTestServices();
  return {
    ...context,
    scope: {
      kind: 'board',
      boardId: await createBoardWithMedia(context, name),
    },
  };
}

test.each([
  ['AM/PM #1: 100%', 'AM PM 1 100.cwboard'],
  ['Mia\'s "big" day', "Mia's big day.cwboard"],
  ['🛁 Bath', '🛁 Bath.cwboard'],
  ['../..', 'Board.cwboard'],
])(
  'the board %s is shared as %s and keeps its name',
  async (name, fileName) => {
    const source = await createSource(name);
    const target = await openTestServices();

    await source.services.archives.exportArchive(source.scope, {
      destination: 'share',
    });
    const [file] = source.phone.fileExchange.sharedFiles;
    await importFile(target, file);

    expect(file.name).toBe(fileName);
    expect(listBoardNames(target.phone)).toEqual([name]);
  },
);

test('a backup is named after the date', async () => {
  expect((await exportFile(await createSource())).name).toBe(
    'Daybird backup 2027-03-10.cwboard',
  );
});

test('a shared board says nothing about the child', async () => {
  const source = await createSource();

  const manifest = readManifest(await exportFile(source, source.scope));

  expect(Object.keys(manifest)).toEqual([
    'formatVersion',
    'exportedAt',
    'boards',
    'items',
    'media',
  ]);
  expect(manifest.boards[0].profileId).toBeNull();
});

test('a board whose photo is missing still exports, and the result imports', async () => {
  const source = await createSource();
  const photoPath = source.phone.fileStorage
    .listFiles('/data/media')
    .find(path => path.endsWith('.jpg'));
  await source.phone.fileStorage.removePath(photoPath);
  const target = await openTestServices();

  await importFile(target, await exportFile(source, source.scope));

  expect(describeData(target.phone).items[0]).toMatchObject({
    label: 'Wake up',
    imageId: null,
    audioId: expect.any(String),
  });
});

test('media above 2 GB is refused before any of it is copied', async () => {
  const { services, phone } = await createSource();
  jest
    .spyOn(phone.fileStorage, 'getFileSize')
    .mockImplementation(async path =>
      path.startsWith('/data') ? 1024 ** 3 : 100,
    );
  const copyFile = jest.spyOn(phone.fileStorage, 'copyFile');

  await expect(
    services.archives.exportArchive(FULL_BACKUP, { destination: 'share' }),
  ).rejects.toMatchObject({ problem: 'tooLarge' });

  expect(copyFile).not.toHaveBeenCalled();
});

test.each([1, 2, 3, 4])(
  'failing file write %i changes nothing and leaves no file',
  async writeNumber => {
    const source = await createSource();
    const stateBefore = dumpState(source.phone);
    source.phone.fileStorage.failNthWrite(writeNumber);

    await expect(exportFile(source)).rejects.toThrow('Storage is full');

    expect(dumpState(source.phone)).toEqual(stateBefore);
  },
);

test('only the shared file stays in the cache, for its recipient to read', async () => {
  const { services, phone, scope } = await createSource();

  await services.archives.exportArchive(scope, { destination: 'share' });

  expect(phone.fileStorage.listFiles('/cache')).toEqual([
    expect.stringMatching(/\/Morning\.cwboard$/),
  ]);
});

test('saving leaves no file in the cache', async () => {
  const source = await createSource();

  await exportFile(source);

  expect(source.phone.fileStorage.listFiles('/cache')).toEqual([]);
});

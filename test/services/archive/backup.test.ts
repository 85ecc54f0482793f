import { createSampleBoards, createSampleChild } from '../../../dev/sampleData';
import {
  createBoardWithMedia,
  describeData,
  editManifest,
  exportFile,
  FULL_BACKUP,
  importFile,
  readEntries,
  readFixture,
  readManifest,
} from '../../support/archive';
import { seedPasscode } from '../../support/lock';
import { openTestServices } from '../../support/testServices';

/** The default child with sample boards and a photo, and Sam. */
async function createFamily() {
  const context = await openTestServices();
  await createSampleBoards(context.services, context.profileId, Date.now());
  await createBoardWithMedia(context);
  return { ...context, samId: await createSampleChild(context.services) };
}

async function listProfileNames({ services }) {
  return (await services.profiles.listProfiles()).map(profile => profile.name);
}

test('a backup replaces the empty default child', async () => {
  const family = await createFamily();
  const target = await openTestServices();

  await importFile(
    target,
    await exportFile(family, { kind: 'backup', profileId: family.samId }),
  );

  expect(await listProfileNames(target)).toEqual(['Sam']);
});

test('a default child with a board is kept', async () => {
  const family = await createFamily();
  const target = await openTestServices();
  await importFile(target, readFixture());

  await importFile(
    target,
    await exportFile(family, { kind: 'backup', profileId: family.samId }),
  );

  expect(await listProfileNames(target)).toEqual(['', 'Sam']);
});

test('restored children whose names clash are numbered', async () => {
  const family = await createFamily();

  await importFile(family, await exportFile(family));

  expect(await listProfileNames(family)).toEqual([
    '',
    'Sam',
    'My child (2)',
    'Sam (2)',
  ]);
});

test('the first restored child with boards becomes the current child', async () => {
  const source = await openTestServices();
  await createSampleChild(source.services);
  const target = await openTestServices();

  await importFile(target, await exportFile(source));

  const [, sam] = await target.services.profiles.listProfiles();
  expect((await target.services.settings.getSettings()).currentProfileId).toBe(
    sam.id,
  );
});

test('a shared board goes to the current child', async () => {
  const family = await createFamily();
  await family.services.settings.updateSettings({
    currentProfileId: family.samId,
  });

  await importFile(family, readFixture());

  expect(
    (await family.services.boards.listBoards(family.samId)).at(-1).name,
  ).toBe('Swim lesson');
});

test("one child's backup holds no board, history or photo of another", async () => {
  const family = await createFamily();

  const file = await exportFile(family, {
    kind: 'backup',
    profileId: family.samId,
  });

  const { boards, feelingEntries } = readManifest(file);
  expect(boards.map(board => board.profileId)).toEqual([
    family.samId,
    family.samId,
  ]);
  expect(feelingEntries).toEqual([]);
  expect(Object.keys(readEntries(file))).toEqual(['manifest.json']);
});

test("one child's backup holds their library items and those for all children", async () => {
  const family = await createFamily();
  const owners = { own: family.samId, shared: null, other: family.profileId };
  await family.services.database.write(({ libraryItems }) =>
    libraryItems.insert(
      Object.entries(owners).map(([label, profileId]) => ({
        id: label,
        label,
        profileId,
        category: 'play',
        imageId: null,
        audioId: null,
      })),
    ),
  );

  const file = await exportFile(family, {
    kind: 'backup',
    profileId: family.samId,
  });

  expect(readManifest(file).libraryItems.map(item => item.label)).toEqual([
    'own',
    'shared',
  ]);
});

test('a backup holds the theme and timer sound, and no other setting', async () => {
  const family = await createFamily();
  await seedPasscode(family.services);

  const manifest = readManifest(await exportFile(family));

  expect(manifest.preferences).toEqual({
    theme: 'system',
    timerSound: 'chime',
  });
  expect(JSON.stringify(manifest)).not.toMatch(/passcode|childMode/i);
});

describe('preferences', () => {
  async function createDarkBackup() {
    const family = await createFamily();
    await family.services.settings.updateSettings({
      theme: 'dark',
      timerSound: 'harp',
    });
    return exportFile(family);
  }

  test('are applied on an install with no boards', async () => {
    const target = await openTestServices();

    await importFile(target, await createDarkBackup());

    expect(await target.services.settings.getSettings()).toMatchObject({
      theme: 'dark',
      timerSound: 'harp',
    });
  });

  test('are ignored when any child has a board', async () => {
    const target = await openTestServices();
    await createSampleChild(target.services);

    await importFile(target, await createDarkBackup());

    expect(await target.services.settings.getSettings()).toMatchObject({
      theme: 'system',
      timerSound: 'chime',
    });
  });

  test('that this version lacks are skipped', async () => {
    const target = await openTestServices();
    const file = editManifest(
      ({ preferences }) => (preferences.timerSound = 'trumpet'),
      { file: await createDarkBackup() },
    );

    await importFile(target, file);

    expect(await target.services.settings.getSettings()).toMatchObject({
      theme: 'dark',
      timerSound: 'chime',
    });
  });
});

describe('lastBackupAt', () => {
  test.each(['share', 'save'])('is set after %s', async destination => {
    const { services } = await createFamily();

    await services.archives.exportArchive(FULL_BACKUP, { destination });

    expect((await services.settings.getSettings()).lastBackupAt).toBe(
      Date.now(),
    );
  });

  test.each(['share', 'save'])(
    'stays unset when %s is cancelled',
    async destination => {
      const { services, phone } = await createFamily();
      phone.fileExchange.cancelNext();

      await services.archives.exportArchive(FULL_BACKUP, { destination });

      expect((await services.settings.getSettings()).lastBackupAt).toBeNull();
    },
  );

  test('stays unset after a backup of one child among several', async () => {
    const family = await createFamily();

    await exportFile(family, { kind: 'backup', profileId: family.samId });

    expect(
      (await family.services.settings.getSettings()).lastBackupAt,
    ).toBeNull();
  });

  test('needs no confirmation after a backup of one child among several', async () => {
    const { services, phone, samId } = await createFamily();
    phone.fileExchange.isShareResultKnown = false;
    const onUnconfirmedBackup = jest.fn();

    await services.archives.exportArchive(
      { kind: 'backup', profileId: samId },
      { destination: 'share', onUnconfirmedBackup },
    );

    expect(onUnconfirmedBackup).not.toHaveBeenCalled();
  });

  test('is set after a backup of the only child', async () => {
    const context = await openTestServices();

    await exportFile(context, { kind: 'backup', profileId: context.profileId });

    expect((await context.services.settings.getSettings()).lastBackupAt).toBe(
      Date.now(),
    );
  });

  test('stays unset after sharing one board', async () => {
    const context = await openTestServices();

    await exportFile(context, {
      kind: 'board',
      boardId: await createBoardWithMedia(context),
    });

    expect(
      (await context.services.settings.getSettings()).lastBackupAt,
    ).toBeNull();
  });
});

test('5,000 entries are restored in batches', async () => {
  const file = editManifest(
    manifest => {
      const [entry] = manifest.feelingEntries;
      manifest.feelingEntries = Array.from({ length: 5000 }, (_, index) => ({
        ...entry,
        id: `entry-${index}`,
      }));
    },
    { file: await exportFile(await createFamily()) },
  );
  const target = await openTestServices();
  const initialWriteCount = target.phone.database.writeCount;

  await importFile(target, file);

  expect(describeData(target.phone).entries).toHaveLength(5000);
  expect(target.phone.database.writeCount - initialWriteCount).toBeLessThan(50);
});

import { exportFile, importFile } from '../../support/archive';
import { buildSchedule, FOX } from '../../support/boardTemplates';
import { storePhoto } from '../../support/storePhoto';
import { openTestServices } from '../../support/testServices';

/** The default child and Fox, with one library photo for all children. */
async function createFamily() {
  const context = await openTestServices();
  await storePhoto(context, ({ libraryItems }, imageId) =>
    libraryItems.insert([
      {
        id: 'shared',
        profileId: null,
        category: 'people',
        label: 'Grandma',
        imageId,
        audioId: null,
      },
    ]),
  );
  const foxId = await context.services.profiles.saveProfile(null, FOX);
  return { ...context, foxId };
}

/** One name for each library item; null for an item for all children. */
function listOwnerNames({ phone }) {
  return phone.database
    .query(
      `SELECT name FROM library_items
       LEFT JOIN child_profiles ON child_profiles.id = profileId ORDER BY name`,
    )
    .map(({ name }) => name);
}

describe('an item for all children', () => {
  test('stays so when a backup is restored on a fresh install', async () => {
    const file = await exportFile(await createFamily());
    const device = await openTestServices();

    await importFile(device, file);

    expect(listOwnerNames(device)).toEqual([null]);
  });

  test('goes only to the imported children on a device that has others', async () => {
    const file = await exportFile(await createFamily());
    const device = await openTestServices();
    await device.services.boards.createBoard(device.profileId, buildSchedule());

    await importFile(device, file);

    expect(listOwnerNames(device)).toEqual(['Fox', 'My child (2)']);
  });

  test("becomes that child's in one child's backup", async () => {
    const family = await createFamily();
    const file = await exportFile(family, {
      kind: 'backup',
      profileId: family.foxId,
    });
    const device = await openTestServices();

    await importFile(device, file);

    expect(listOwnerNames(device)).toEqual(['Fox']);
  });
});

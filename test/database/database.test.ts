import { StorageFullError } from '../../src/domain/errors';
import { buildSchedule, buildStockItems } from '../support/boardTemplates';
import { openTestServices } from '../support/testServices';

const TEMP_STORE_MEMORY = 2;

test('a write that throws leaves nothing stored', async () => {
  const { services } = await openTestServices();

  const write = services.database.write(async ({ settings }) => {
    await settings.update({ theme: 'dark' });
    throw new Error('Failure after the first statement');
  });

  await expect(write).rejects.toThrow('Failure after the first statement');
  expect((await services.settings.getSettings()).theme).toBe('system');
});

test('SQLite needs no temporary directory', async () => {
  const { phone } = await openTestServices();

  expect(phone.database.query('PRAGMA temp_store')).toEqual([
    { temp_store: TEMP_STORE_MEMORY },
  ]);
});

test('a read never sees a transaction that is later rolled back', async () => {
  const { services, phone } = await openTestServices();
  phone.database.failNextCommit();

  const [, read] = await Promise.allSettled([
    services.settings.updateSettings({ theme: 'dark' }),
    services.settings.getSettings(),
  ]);

  expect(read).toMatchObject({ value: { theme: 'system' } });
});

test("SQLite's own full-disk error becomes StorageFullError and stores nothing", async () => {
  const { services, phone, profileId } = await openTestServices();
  phone.database.query('PRAGMA max_page_count = 1');
  const steps = buildStockItems('step', Array(300).fill('wake_up'));

  await expect(
    services.boards.createBoard(profileId, buildSchedule({}, steps)),
  ).rejects.toThrow(StorageFullError);

  expect(await services.boards.listBoards(profileId)).toEqual([]);
});

test('text with SQL in it is stored as text', async () => {
  const { services, profileId } = await openTestServices();
  const name = "'); DROP TABLE boards; --";

  await services.boards.createBoard(profileId, buildSchedule({ name }));

  expect(await services.boards.listBoards(profileId)).toMatchObject([{ name }]);
});

test('a database from a newer version is refused and left unchanged', async () => {
  const { services, phone, profileId } = await openTestServices();
  await services.boards.createBoard(profileId, buildSchedule());
  phone.database.query('PRAGMA user_version = 99');
  const tablesBefore = phone.database.dumpTables();
  phone.killProcess();

  await expect(openTestServices({ phone })).rejects.toThrow('user_version 99');

  expect(phone.database.dumpTables()).toEqual(tablesBefore);
});

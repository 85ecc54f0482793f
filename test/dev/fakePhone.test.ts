import { strToU8, zipSync } from 'fflate';
import { StorageFullError } from '../../src/domain/errors';
import { createTestPhone } from '../support/testPhone';
import { flushTasks, setTimeZone } from '../support/time';

async function openPhoneWithTable() {
  const phone = await createTestPhone();
  const driver = await phone.createAdapters().openSqlDriver();
  await driver.execute('CREATE TABLE notes (text TEXT)');
  return { phone, driver };
}

function createNotification(timestamp: number) {
  return {
    id: 'timer',
    timestamp,
    title: 'Title',
    body: 'Body',
    sound: 'chime',
    channelName: 'Chime',
  } as const;
}

test('a failed commit stores nothing', async () => {
  const { phone, driver } = await openPhoneWithTable();
  phone.database.failNthWrite(2);
  await driver.execute('BEGIN');
  await driver.execute("INSERT INTO notes VALUES ('a')");

  await expect(driver.execute('COMMIT')).rejects.toThrow(StorageFullError);
  expect(phone.database.dumpTables()).toEqual({ notes: [] });
});

test('killing the process rolls back its open transaction', async () => {
  const { phone, driver } = await openPhoneWithTable();
  await driver.execute('BEGIN');
  await driver.execute("INSERT INTO notes VALUES ('a')");

  phone.killProcess();

  const nextDriver = await phone.createAdapters().openSqlDriver();
  expect(await nextDriver.execute('SELECT * FROM notes')).toEqual([]);
});

test('a second driver waits for the open transaction', async () => {
  const { phone, driver } = await openPhoneWithTable();
  const secondDriver = await phone.createAdapters().openSqlDriver();
  await driver.execute('BEGIN');
  await driver.execute("INSERT INTO notes VALUES ('a')");

  const rows = secondDriver.execute('SELECT * FROM notes');
  await driver.execute('ROLLBACK');

  expect(await rows).toEqual([]);
});

test('a killed process cannot write', async () => {
  const phone = await createTestPhone();
  const { fileStorage } = phone.createAdapters();
  phone.killProcess();

  fileStorage.writeText('/data/note.txt', 'a');
  await flushTasks();

  expect(phone.fileStorage.listFiles('/data')).toEqual([]);
});

test('a notification fires while the app is closed', async () => {
  const phone = await createTestPhone();
  await phone
    .createAdapters()
    .notificationScheduler.schedule(createNotification(Date.now() + 1000));
  phone.killProcess();

  jest.advanceTimersByTime(1000);

  expect(phone.notificationScheduler.fired).toMatchObject([
    { id: 'timer', hasSounded: true },
  ]);
});

test('a notification press reaches the launch that it causes', async () => {
  const phone = await createTestPhone();
  await phone.notificationScheduler.schedule(
    createNotification(Date.now() + 1000),
  );
  phone.clock.advance(1000);
  phone.notificationScheduler.press('timer');
  const listener = jest.fn();

  phone.createAdapters().notificationScheduler.subscribeToPresses(listener);
  await flushTasks();

  expect(listener.mock.calls).toEqual([['timer']]);
});

test('the camera sends the app to the background and back', async () => {
  const phone = await createTestPhone();
  const listener = jest.fn();
  phone.appLifecycle.subscribe(listener);

  await phone.imagePicker.pickImage('camera');

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

test('a zip round trip keeps the content', async () => {
  const { fileStorage, zipArchiver } = await createTestPhone();
  await fileStorage.writeText('/data/note.txt', 'héllo');

  await zipArchiver.createZip('/data', '/cache/a.zip', jest.fn());
  await zipArchiver.extractZip('/cache/a.zip', '/cache/output', jest.fn());

  expect(await fileStorage.readText('/cache/output/note.txt')).toBe('héllo');
});

test('extraction rejects an entry with a changed byte', async () => {
  const { fileStorage, zipArchiver } = await createTestPhone();
  const zip = zipSync({ a: strToU8('content') }, { level: 0 });
  zip[Buffer.from(zip).indexOf('content')] = 0;
  await fileStorage.writeBytes('/cache/a.zip', zip);

  await expect(
    zipArchiver.extractZip('/cache/a.zip', '/cache/output', jest.fn()),
  ).rejects.toThrow('CRC-32');
});

test('setTimeZone changes local time', () => {
  setTimeZone('Asia/Tokyo');

  expect(new Date(0).getHours()).toBe(9);
});

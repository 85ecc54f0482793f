import { screen } from '@testing-library/react-native';
import { renderWithBoards } from '../support/boards';
import { buildSchedule } from '../support/boardTemplates';
import { allowConsoleErrors } from '../support/consoleErrors';
import { pressButton, queryButton } from '../support/userActions';

async function writeStrayFile({ fileStorage }) {
  await fileStorage.createDirectory('/data/media');
  await fileStorage.writeBytes('/data/media/photo.jpg', Uint8Array.of(1));
}

test('a database that fails to open shows an error, and Retry finds every board', async () => {
  const app = await renderWithBoards(buildSchedule());
  app.phone.database.isUnreadable = true;
  await app.restartApp();
  expect(screen.getByText("Daybird can't open your boards")).toBeOnTheScreen();

  app.phone.database.isUnreadable = false;
  await pressButton('Retry');

  expect(queryButton('Morning')).toBeOnTheScreen();
});

test('no media file is swept after a failed database open', async () => {
  const app = await renderWithBoards();
  await writeStrayFile(app.phone);
  app.phone.database.isUnreadable = true;

  await app.restartApp();
  await app.advanceTime(10_000);

  expect(app.phone.fileStorage.listFiles('/data/media')).toHaveLength(1);
});

test('a media file without a row is swept after launch', async () => {
  const app = await renderWithBoards();
  await writeStrayFile(app.phone);

  await app.restartApp();
  await app.advanceTime(10_000);

  expect(app.phone.fileStorage.listFiles('/data/media')).toEqual([]);
});

test('Home does not wait for the removal of old exports', async () => {
  const app = await renderWithBoards(buildSchedule());
  jest
    .spyOn(app.phone.fileStorage, 'removePath')
    .mockReturnValue(new Promise(() => {}));

  await app.restartApp();

  expect(queryButton('Morning')).toBeOnTheScreen();
});

test('boards open when storage is full', async () => {
  const app = await renderWithBoards(buildSchedule({ resetPolicy: 'daily' }));
  app.phone.setStorageFull(true);

  await app.restartApp();

  expect(queryButton('Morning')).toBeOnTheScreen();
});

test('an error during rendering shows a calm screen that leads back to the boards', async () => {
  allowConsoleErrors(/Render failure/);
  const app = await renderWithBoards(buildSchedule());
  const getFileUri = jest
    .spyOn(app.phone.fileStorage, 'getFileUri')
    .mockImplementation(() => {
      throw new Error('Render failure');
    });
  app.phone.database.query(
    "UPDATE board_items SET imageId = 'photo.jpg' WHERE position = 1",
  );
  await pressButton('Morning');
  expect(screen.getByText("Let's start again")).toBeOnTheScreen();

  getFileUri.mockRestore();
  await pressButton('Back to boards');

  expect(queryButton('Options for Morning')).toBeOnTheScreen();
});

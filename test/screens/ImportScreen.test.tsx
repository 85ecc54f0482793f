import { screen } from '@testing-library/react-native';
import { listBoardNames, readFixture } from '../support/archive';
import { holdFileWrites } from '../support/holdFileWrites';
import {
  enterPasscode,
  queryKeypad,
  seedPasscode,
  unlockWithPasscode,
} from '../support/lock';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  doublePressButton,
  pressButton,
  queryButton,
} from '../support/userActions';

async function renderImportScreen(file = readFixture(), options = {}) {
  const app = await renderApp(options);
  await settle(() => app.phone.fileExchange.openFile(file));
  return app;
}

test('the preview names the board and writes nothing', async () => {
  const { phone } = await renderImportScreen();

  expect(screen.getByText('Swim lesson')).toBeOnTheScreen();
  expect(screen.getByText('Schedule · 3 cards')).toBeOnTheScreen();
  expect(listBoardNames(phone)).toEqual([]);
});

test('cancelling the picker stays on Home', async () => {
  await renderApp();

  await pressButton('Import a board');

  expect(screen.getByText('No boards yet')).toBeOnTheScreen();
});

test('a picker failure shows a message', async () => {
  const { phone } = await renderApp();
  phone.fileExchange.failNext('pickFile');

  await pressButton('Import a board');

  expect(screen.getByText(/picker could not be opened/)).toBeOnTheScreen();
});

test('going back removes the temporary files', async () => {
  const { phone } = await renderImportScreen();

  await pressButton('Back');

  expect(phone.fileStorage.listFiles('/cache')).toEqual([]);
});

test('a double tap imports once', async () => {
  const { phone } = await renderImportScreen();

  await doublePressButton('Import');

  expect(listBoardNames(phone)).toEqual(['Swim lesson']);
});

test('a file that launches the app is previewed', async () => {
  const app = await renderApp();
  await app.killApp();

  app.phone.fileExchange.openFile(readFixture());
  await app.restartApp();

  expect(screen.getByText('Swim lesson')).toBeOnTheScreen();
});

test('an opened file is not read until the app is unlocked', async () => {
  const { phone } = await renderImportScreen(readFixture(), {
    seed: seedPasscode,
  });
  expect(phone.zipArchiver.extractionCount).toBe(0);

  await enterPasscode();

  expect(screen.getByText('Swim lesson')).toBeOnTheScreen();
});

test('an import that the lock interrupts finishes, and is not offered again', async () => {
  const app = await renderApp({ seed: seedPasscode });
  await unlockWithPasscode();
  await settle(() => app.phone.fileExchange.openFile(readFixture()));
  const resumeWrites = holdFileWrites(app.phone);

  await pressButton('Import');
  await app.backgroundApp();
  await app.resumeApp();
  await settle(resumeWrites);

  expect(listBoardNames(app.phone)).toEqual(['Swim lesson']);
  expect(queryKeypad()).toBeNull();
  expect(queryButton('Import')).toBeNull();
});

test('an import that fails after Back shows a message', async () => {
  const { phone } = await renderImportScreen();
  const resumeWrites = holdFileWrites(phone);
  await pressButton('Import');
  await pressButton('Back');

  phone.database.failNextCommit();
  await settle(resumeWrites);

  expect(
    screen.getByText(/^Nothing was imported. Storage is full/),
  ).toBeOnTheScreen();
});

test('after storage was full, Retry imports the file', async () => {
  const { phone } = await renderImportScreen();
  phone.database.failNextCommit();
  await pressButton('Import');
  expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();

  await pressButton('Retry');
  await pressButton('Import');

  expect(listBoardNames(phone)).toEqual(['Swim lesson']);
});

test('a file that cannot be read says so', async () => {
  await renderImportScreen(readFixture(), {
    seed: (_services, { phone }) =>
      phone.fileExchange.failNext('copyExternalFile'),
  });

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('after a bad file, another can be chosen', async () => {
  const { phone } = await renderImportScreen(
    readFixture('invalid_truncated.cwboard'),
  );
  phone.fileExchange.setNextPickedFile(readFixture());

  await pressButton('Choose another file');

  expect(screen.getByText('Swim lesson')).toBeOnTheScreen();
});

test('the display stays on while the file is read', async () => {
  const { phone } = await renderApp();
  jest
    .spyOn(phone.fileExchange, 'copyExternalFile')
    .mockReturnValue(new Promise(() => undefined));

  await settle(() => phone.fileExchange.openFile(readFixture()));

  expect(phone.device.isKeptAwake).toBe(true);
});

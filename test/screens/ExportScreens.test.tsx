import { screen } from '@testing-library/react-native';
import { createSampleChild } from '../../dev/sampleData';
import {
  createBoardWithMedia,
  dumpState,
  readManifest,
} from '../support/archive';
import {
  enterPasscode,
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

function renderWithBoard(seed?) {
  return renderApp({
    async seed(services, context) {
      await createBoardWithMedia({ services, ...context });
      await seed?.(services, context);
    },
  });
}

async function renderShareScreen(seed?) {
  const app = await renderWithBoard(seed);
  await pressButton('Options for Morning');
  await pressButton('Share');
  return app;
}

async function openBackupScreen() {
  await pressButton('Settings');
  await pressButton('Backup all');
}

/** Holds the next `createZip` half done until the returned function is called. */
function holdZipping({ zipArchiver }) {
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  const createZip = zipArchiver.createZip.bind(zipArchiver);
  jest
    .spyOn(zipArchiver, 'createZip')
    .mockImplementation(async (source, target, onProgress) => {
      onProgress(0.5);
      await resumed;
      await createZip(source, target, onProgress);
    });
  return resume;
}

test('the adult is told which cards lack their photo or recording', async () => {
  await renderShareScreen((_services, { phone }) =>
    phone.fileStorage.removePath('/data/media'),
  );

  expect(
    screen.getByText(
      /Photo for “Wake up” on Morning.*Recording for “Wake up” on Morning/s,
    ),
  ).toBeOnTheScreen();
});

test('progress shows while the file is made', async () => {
  const { phone } = await renderShareScreen();
  holdZipping(phone);

  await pressButton('Share');

  expect(
    screen.getByRole('progressbar', { name: 'Making the file' }),
  ).toHaveAccessibilityValue({ now: 70 });
});

test('leaving while the file is made opens no share sheet and leaves no file', async () => {
  const { phone } = await renderShareScreen();
  const resumeZipping = holdZipping(phone);
  await pressButton('Share');

  await pressButton('Back');
  await settle(resumeZipping);

  expect(phone.fileExchange.sharedFiles).toEqual([]);
  expect(phone.fileStorage.listFiles('/cache')).toEqual([]);
});

test('a double tap shares once', async () => {
  const { phone } = await renderShareScreen();

  await doublePressButton('Share');

  expect(phone.fileExchange.sharedFiles).toHaveLength(1);
});

test('a share failure shows a message and changes nothing', async () => {
  const { phone } = await renderWithBoard();
  await openBackupScreen();
  const stateBefore = dumpState(phone);
  phone.fileExchange.failNext('shareFile');

  await pressButton('Share');

  expect(screen.getByText(/could not be sent/)).toBeOnTheScreen();
  expect(dumpState(phone)).toEqual(stateBefore);
});

test('a full device says so', async () => {
  const { phone } = await renderShareScreen();
  phone.setStorageFull(true);

  await pressButton('Save to Files');

  expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
});

test('Settings shows the backup that was just made', async () => {
  await renderWithBoard();
  await openBackupScreen();

  await pressButton('Save to Files');
  await pressButton('Back');

  expect(screen.getByText(/^Last backup/)).toBeOnTheScreen();
});

test('a fresh install has nothing to back up', async () => {
  await renderApp();

  await openBackupScreen();

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

test('with one child there is no choice of child', async () => {
  await renderWithBoard();

  await openBackupScreen();

  expect(queryButton(/^Back up:/)).toBeNull();
});

test('with several children, one can be backed up alone', async () => {
  const { phone } = await renderWithBoard(createSampleChild);
  await openBackupScreen();

  await pressButton('Back up: All children');
  await pressButton('Sam');
  await pressButton('Save to Files');

  const [file] = phone.fileExchange.savedFiles;
  expect(file.name).toBe('Daybird backup Sam 2027-03-10.cwboard');
  expect(readManifest(file).profiles).toMatchObject([{ name: 'Sam' }]);
});

test('the chosen child outlives a lock', async () => {
  const app = await renderWithBoard(async services => {
    await createSampleChild(services);
    await seedPasscode(services);
  });
  await unlockWithPasscode();
  await openBackupScreen();
  await pressButton('Back up: All children');
  await pressButton('Sam');

  await app.backgroundApp();
  await app.resumeApp();
  await enterPasscode();
  await pressButton('Share');

  const [file] = app.phone.fileExchange.sharedFiles;
  expect(readManifest(file).profiles).toMatchObject([{ name: 'Sam' }]);
});

test('the display stays on only while the file is made', async () => {
  const { phone } = await renderShareScreen();
  const resumeZipping = holdZipping(phone);

  await pressButton('Share');
  expect(phone.device.isKeptAwake).toBe(true);

  await settle(resumeZipping);
  expect(phone.device.isKeptAwake).toBe(false);
});

test('the cards of the shared board are shown', async () => {
  await renderShareScreen();

  expect(screen.getByText('Wake up')).toBeOnTheScreen();
});

test('a backup lists its boards', async () => {
  await renderWithBoard();

  await openBackupScreen();

  expect(screen.getByText('Morning')).toBeOnTheScreen();
});

test('an empty backup offers a new board', async () => {
  await renderApp();
  await openBackupScreen();

  await pressButton('New board');

  expect(screen.getByText('Make your own')).toBeOnTheScreen();
});

test('a rotation does not interrupt the file being made', async () => {
  const app = await renderShareScreen();
  const resumeZipping = holdZipping(app.phone);
  await pressButton('Share');

  await app.resizeWindow({ width: 740, height: 360 });
  await settle(resumeZipping);

  expect(app.phone.fileExchange.sharedFiles).toHaveLength(1);
});

import { screen } from '@testing-library/react-native';
import { createBoardWithMedia } from '../support/archive';
import { renderApp, type TestApp } from '../support/renderApp';
import { settle } from '../support/settle';
import { pressButton, pressButtons } from '../support/userActions';

const QUESTION = 'Did you send the backup?';

let app: TestApp;

function shareBackup() {
  return pressButtons('Settings', 'Backup all', 'Share');
}

beforeEach(async () => {
  app = await renderApp({
    async seed(services, context) {
      await createBoardWithMedia({ services, ...context });
    },
  });
  app.phone.fileExchange.isShareResultKnown = false;
});

test('a backup that the adult confirms becomes the last backup', async () => {
  await shareBackup();

  await pressButton('Yes, I did');
  await pressButton('Back');

  expect(screen.getByText(/^Last backup/)).toBeOnTheScreen();
});

test('a backup that the adult does not confirm is not recorded', async () => {
  await shareBackup();

  await pressButton('Not yet');
  await pressButton('Back');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a share that is known to be cancelled asks nothing', async () => {
  app.phone.fileExchange.isShareResultKnown = true;
  app.phone.fileExchange.cancelNext();

  await shareBackup();

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('a shared board asks nothing', async () => {
  await pressButton('Options for Morning');
  await pressButton('Share');

  await pressButton('Share');

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('nothing is asked after the backup screen has closed', async () => {
  const closeShareSheet = app.phone.appLifecycle.holdNextSystemScreen();
  await shareBackup();

  await pressButton('Back');
  await settle(closeShareSheet);

  expect(screen.queryByText(QUESTION)).toBeNull();
});

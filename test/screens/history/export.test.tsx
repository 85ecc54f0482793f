import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { FOX } from '../../support/boardTemplates';
import { pressSlowly, renderHistory } from '../../support/feelings';
import {
  createOldEntry,
  SAD_ENTRY,
  seedHistory,
} from '../../support/historyData';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

function readSharedCsv({ phone }) {
  return strFromU8(phone.fileExchange.sharedFiles[0].bytes);
}

test('the export shares the period and the board on the screen', async () => {
  const app = await renderHistory([{}, createOldEntry(10, SAD_ENTRY)], {
    scaleEntries: [SAD_ENTRY],
  });

  await pressSlowly(app, 'Board: All boards', 'My feelings', 'Export history');
  expect(screen.getByText('March 4 to March 10')).toBeOnTheScreen();
  await pressButton('Share');

  expect(readSharedCsv(app)).toContain('Angry');
  expect(readSharedCsv(app)).not.toContain('Sad');
});

test('the export can share all history', async () => {
  const app = await renderHistory([createOldEntry(100, SAD_ENTRY)]);

  await pressSlowly(app, 'Export history', 'All history', 'Share');

  expect(readSharedCsv(app)).toContain('Sad');
});

test('the export shows a message when sharing fails', async () => {
  const app = await renderHistory([{}]);
  app.phone.fileExchange.failNext('shareFile');

  await pressSlowly(app, 'Export history', 'Share');

  expect(screen.getByText(/^The file could not be sent/)).toBeOnTheScreen();
});

describe('with several children', () => {
  async function renderSecondChild(name: string) {
    const app = await renderApp({
      async seed(services) {
        const id = await services.profiles.saveProfile(null, { ...FOX, name });
        await seedHistory(services, id, [{}]);
        await services.settings.updateSettings({ currentProfileId: id });
      },
    });
    await pressSlowly(app, 'History');
    return app;
  }

  test('the title names the child', async () => {
    await renderSecondChild('Fox');

    expect(screen.getByText("Fox's feelings")).toBeOnTheScreen();
  });

  test.each([
    ['Fox', 'Feelings history Fox 2027-03-10.csv'],
    ['Fox 2/B', 'Feelings history Fox 2 B 2027-03-10.csv'],
  ])('the file of %s is named %s', async (name, expectedFileName) => {
    const app = await renderSecondChild(name);

    await pressSlowly(app, 'Export history', 'Share');

    expect(app.phone.fileExchange.sharedFiles[0].name).toBe(expectedFileName);
  });
});

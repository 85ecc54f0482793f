import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { pressSlowly, renderHistory } from '../../support/feelings';
import { createOldEntry, SAD_ENTRY } from '../../support/historyData';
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

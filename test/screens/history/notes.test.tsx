import { screen } from '@testing-library/react-native';
import { MAX_NOTE_LENGTH } from '../../../src/domain/limits';
import { pressSlowly, renderHistory } from '../../support/feelings';
import { seedHistory } from '../../support/historyData';
import { seedPasscode, unlockWithPasscode } from '../../support/lock';
import { renderApp } from '../../support/renderApp';
import { findButton, pressButton, typeText } from '../../support/userActions';

const ENTRY_ROW = /^Angry, 4 of 5\./;

async function typeNote(text: string) {
  await pressButton(ENTRY_ROW);
  await typeText('Note', text);
}

test('a note shows on its entry once saved', async () => {
  await renderHistory([{}]);
  await typeNote(' After the bus ');

  await pressButton('Save');

  expect(screen.getByText('After the bus')).toBeOnTheScreen();
});

test('a note is refused above the limit', async () => {
  await renderHistory([{}]);

  await typeNote('a'.repeat(MAX_NOTE_LENGTH + 1));

  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(await findButton('Save')).toBeDisabled();
});

test('a note is not discarded without a question', async () => {
  const app = await renderHistory([{}]);
  await typeNote('After the bus');

  await pressSlowly(app, 'Cancel', 'Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('After the bus');
});

test('a note survives a failed save', async () => {
  const app = await renderHistory([{}]);
  await typeNote('After the bus');
  app.phone.database.failNextWrite();

  await pressButton('Save');

  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('After the bus');
});

test('a note is hidden by the lock and returns after it', async () => {
  const app = await renderApp({
    async seed(services, { profileId }) {
      await seedHistory(services, profileId, [{}]);
      await seedPasscode(services);
    },
  });
  await unlockWithPasscode();
  await pressButton('History');
  await typeNote('After the bus');

  await app.backgroundApp();
  await app.resumeApp();
  expect(screen.queryByLabelText('Note')).toBeNull();
  await unlockWithPasscode();
  await pressButton('History');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('After the bus');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { getStepLabels, renderWithBoards } from '../support/boards';
import { buildSchedule } from '../support/boardTemplates';
import { getRowLabels, startSchedule } from '../support/editor';
import {
  enterPasscode,
  seedPasscode,
  unlockWithPasscode,
} from '../support/lock';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  findButton,
  pressButton,
  queryButton,
  typeText,
} from '../support/userActions';

async function previewBedtime() {
  await pressButton('New board');
  await pressButton('Bedtime');
}

describe('ready-made boards', () => {
  test('a routine is playing three taps after a fresh install, with Home beneath it', async () => {
    await renderApp();

    await previewBedtime();
    expect(screen.getByText('Lights off')).toBeOnTheScreen();
    await pressButton('Use this board');

    expect(getStepLabels('to-do')).toContain('Lights off');
    await pressButton('Back');
    expect(queryButton('Options for Bedtime')).toBeOnTheScreen();
  });

  test('a name that the child already has gets a number', async () => {
    await renderWithBoards(buildSchedule({ name: 'Bedtime' }));

    await previewBedtime();
    await pressButton('Use this board');

    expect(
      screen.getByRole('heading', { name: 'Bedtime (2)' }),
    ).toBeOnTheScreen();
  });

  test('a double tap adds one board', async () => {
    const app = await renderApp();
    await previewBedtime();
    const button = await findButton('Use this board');

    await settle(() => [fireEvent.press(button), fireEvent.press(button)]);

    expect(app.phone.database.query('SELECT name FROM boards')).toEqual([
      { name: 'Bedtime' },
    ]);
  });
});

describe('making a board', () => {
  test('a new board starts with no items', async () => {
    await renderApp();

    await startSchedule('Swimming');

    expect(screen.getByText(/^No steps yet/)).toBeOnTheScreen();
  });

  test('"Start with stock items" fills the board', async () => {
    await renderApp();
    await pressButton('New board');
    await pressButton('Feelings scale');
    await typeText('Name', 'Check');

    await pressButton('Start with stock items');
    await pressButton('Create board');

    expect(getRowLabels()).toEqual(
      expect.arrayContaining(['Happy', 'Not sure']),
    );
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('the name "%s" gets a message', async (name, message) => {
    await renderApp();

    await startSchedule(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryButton('Save')).toBeNull();
  });

  test('a typed name survives a lock', async () => {
    const app = await renderApp({ seed: seedPasscode });
    await unlockWithPasscode();
    await pressButton('New board');
    await pressButton('Schedule');
    await typeText('Name', 'Swimming');

    await app.backgroundApp();
    await app.resumeApp();
    await enterPasscode();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Swimming');
  });
});

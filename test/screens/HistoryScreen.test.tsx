import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { strFromU8 } from 'fflate';
import { createSampleChild } from '../../dev/sampleData';
import { MAX_NOTE_LENGTH } from '../../src/domain/limits';
import {
  listSavedEntries,
  pressSlowly,
  renderHistory,
} from '../support/feelings';
import { seedHistory } from '../support/historyData';
import { seedPasscode, unlockWithPasscode } from '../support/lock';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import { findButton, pressButton, typeText } from '../support/userActions';

const NOW = Date.UTC(2027, 2, 10, 9);
const ENTRY_ROW = /^Angry, 4 of 5\./;
const SAD = { feelingLabel: 'Sad', size: 2 };

function createOldEntry(dayCount: number, fields = {}) {
  return { ...fields, createdAt: subDays(NOW, dayCount).getTime() };
}

describe('patterns', () => {
  test('each feeling shows its count and average size', async () => {
    await renderHistory([{ size: 4 }, { size: 5 }, SAD]);

    expect(screen.getByText('Average size 3.7 of 5')).toBeOnTheScreen();
    expect(await findButton('Angry, size 4.5 of 5, 2 times')).toBeOnTheScreen();
  });

  test('30 days counts what 7 days leaves out', async () => {
    await renderHistory([createOldEntry(10)]);
    expect(
      screen.getByText('No feelings in the last 7 days'),
    ).toBeOnTheScreen();

    await pressButton('30 days');

    expect(screen.getByText('1 feeling')).toBeOnTheScreen();
  });

  test('the charts have text alternatives', async () => {
    await renderHistory([{}, { createdAt: Date.UTC(2027, 2, 9, 23) }]);

    expect(
      screen.getByLabelText(
        'Time of day. Morning: 1, Midday: 0, Afternoon: 0, Evening: 0, Night: 1',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        /^Feelings per day\. March 4: 0, .* March 9: 1, March 10: 1$/,
      ),
    ).toBeOnTheScreen();
  });

  test('a feeling opens its sizes and helpers', async () => {
    await renderHistory([
      { helperLabel: 'Hug' },
      { helperLabel: 'Hug', size: 5 },
      { ...SAD, helperLabel: 'Hug' },
    ]);

    await pressButton(/^Angry, size/);

    expect(
      screen.getByLabelText(
        'How big it was. 1 of 5: 0, 2 of 5: 0, 3 of 5: 0, 4 of 5: 1, 5 of 5: 1',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Hug, 2 times')).toBeOnTheScreen();
  });

  test('the window and the headings move on at midnight', async () => {
    const app = await renderHistory([{}, createOldEntry(6)], {
      now: Date.UTC(2027, 2, 10, 23, 59, 59),
    });
    expect(screen.getByText('2 feelings')).toBeOnTheScreen();

    await app.advanceTime(1000);

    expect(screen.getByText('1 feeling')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday, March 10')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('includes entries from before the window', async () => {
    await renderHistory([createOldEntry(365)]);

    expect(screen.getByText('Tuesday, March 10, 2026')).toBeOnTheScreen();
  });

  test('follows a 24-hour clock', async () => {
    await renderHistory([{ createdAt: Date.UTC(2027, 2, 9, 15, 40) }], {
      seed: (_services, { phone }) =>
        Object.assign(phone.device, { is24HourClock: true }),
    });

    expect(screen.getByText('No helper · 15:40')).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    await renderHistory(Array.from({ length: 45 }, () => ({})));
    const getList = () =>
      screen.UNSAFE_getAllByProps({ testID: 'history-list' })[0];
    expect(getList().props.sections[0].data).toHaveLength(30);

    await settle(() => fireEvent(getList(), 'endReached'));

    expect(getList().props.sections[0].data).toHaveLength(45);
  });

  test('can be filtered by board', async () => {
    const app = await renderHistory([{}], { scaleEntries: [SAD] });

    await pressSlowly(app, 'Board: All boards', 'Check in');

    expect(screen.getByText('Sad, 2 of 5')).toBeOnTheScreen();
    expect(screen.queryByText(/Angry/)).toBeNull();
  });

  test('drops the filter when its board is deleted', async () => {
    const app = await renderHistory([{}], { scaleEntries: [SAD] });
    await pressSlowly(app, 'Board: All boards', 'Check in');

    await pressSlowly(
      app,
      'Boards',
      'Options for Check in',
      'Delete',
      'Delete',
      'History',
    );

    expect(await findButton('Board: All boards')).toBeOnTheScreen();
    expect(screen.getByText('Angry, 4 of 5')).toBeOnTheScreen();
  });

  test('one child never sees another’s history', async () => {
    const app = await renderHistory([{}], {
      seed: async services =>
        seedHistory(services, await createSampleChild(services), [SAD]),
    });
    expect(screen.queryByText(/Sad/)).toBeNull();

    await pressSlowly(app, 'Boards', /^Switch child/, 'Sam', 'History');

    expect(screen.getByText('Sad, 2 of 5')).toBeOnTheScreen();
    expect(screen.queryByText(/Angry/)).toBeNull();
  });
});

describe('deleting', () => {
  test('one entry goes only after confirmation', async () => {
    const app = await renderHistory([{}, SAD]);

    await pressButton('Delete Angry, 4 of 5, 9:00 AM');
    expect(listSavedEntries(app)).toHaveLength(2);
    await pressButton('Delete');

    expect(listSavedEntries(app)).toMatchObject([SAD]);
    expect(screen.queryByText(/Angry/)).toBeNull();
  });

  test('all entries leaves the empty state', async () => {
    const app = await renderHistory([{}], { scaleEntries: [SAD] });

    await pressSlowly(app, 'Delete all entries', 'Delete all');

    expect(screen.getByText('No feelings logged yet')).toBeOnTheScreen();
  });

  test('all entries names the filtered board and spares the others', async () => {
    const app = await renderHistory([{}, createOldEntry(100)], {
      scaleEntries: [SAD],
    });

    await pressSlowly(
      app,
      'Board: All boards',
      'My feelings',
      'Delete all entries',
    );
    expect(screen.getByText('Delete all 2 entries?')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Every entry from “My feelings”/),
    ).toBeOnTheScreen();
    await pressButton('Delete all');

    expect(listSavedEntries(app)).toMatchObject([SAD]);
  });
});

describe('a note', () => {
  async function typeNote(text: string) {
    await pressButton(ENTRY_ROW);
    await typeText('Note', text);
  }

  test('shows on its entry once saved', async () => {
    await renderHistory([{}]);
    await typeNote(' After the bus ');

    await pressButton('Save');

    expect(screen.getByText('After the bus')).toBeOnTheScreen();
  });

  test('is refused above the limit', async () => {
    await renderHistory([{}]);

    await typeNote('a'.repeat(MAX_NOTE_LENGTH + 1));

    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(await findButton('Save')).toBeDisabled();
  });

  test('is not discarded without a question', async () => {
    const app = await renderHistory([{}]);
    await typeNote('After the bus');

    await pressSlowly(app, 'Cancel', 'Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After the bus');
  });

  test('survives a failed save', async () => {
    const app = await renderHistory([{}]);
    await typeNote('After the bus');
    app.phone.database.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After the bus');
  });

  test('is hidden by the lock and returns after it', async () => {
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
});

describe('export', () => {
  function readSharedCsv({ phone }) {
    return strFromU8(phone.fileExchange.sharedFiles[0].bytes);
  }

  test('shares the period and the board on the screen', async () => {
    const app = await renderHistory([{}, createOldEntry(10, SAD)], {
      scaleEntries: [SAD],
    });

    await pressSlowly(
      app,
      'Board: All boards',
      'My feelings',
      'Export history',
    );
    expect(screen.getByText('March 4 to March 10')).toBeOnTheScreen();
    await pressButton('Share');

    expect(readSharedCsv(app)).toContain('Angry');
    expect(readSharedCsv(app)).not.toContain('Sad');
  });

  test('can share all history', async () => {
    const app = await renderHistory([createOldEntry(100, SAD)]);

    await pressSlowly(app, 'Export history', 'All history', 'Share');

    expect(readSharedCsv(app)).toContain('Sad');
  });

  test('shows a message when sharing fails', async () => {
    const app = await renderHistory([{}]);
    app.phone.fileExchange.failNext('shareFile');

    await pressSlowly(app, 'Export history', 'Share');

    expect(screen.getByText(/^The file could not be sent/)).toBeOnTheScreen();
  });
});

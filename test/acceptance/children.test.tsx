import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  finishSteps,
  renderPlayer,
  renderWithBoards,
  TAP_GUARD_MS,
} from '../support/boards';
import { buildSchedule, buildStockItems, FOX } from '../support/boardTemplates';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import { storePhoto } from '../support/storePhoto';
import {
  pressButton,
  pressButtons,
  queryButton,
  typeText,
} from '../support/userActions';

/** The default child has "Morning"; Fox has "Swimming", with a photo. */
function renderTwoChildren() {
  return renderApp({
    async seed(services, { phone, profileId }) {
      await services.boards.createBoard(profileId, buildSchedule());
      const foxId = await services.profiles.saveProfile(null, FOX);
      const boardId = await services.boards.createBoard(
        foxId,
        buildSchedule({ name: 'Swimming' }),
      );
      await storePhoto({ services, phone }, ({ items }, imageId) =>
        items.updateByBoard(boardId, { imageId }),
      );
    },
  });
}

describe('child profiles', () => {
  test('no switcher shows while there is one child', async () => {
    await renderWithBoards(buildSchedule());

    expect(queryButton(/^Switch child/)).toBeNull();
  });

  test('an added child starts with no boards', async () => {
    await renderWithBoards(buildSchedule());
    await pressButtons('Settings', 'Children', 'Add a child');
    await typeText('Name', 'Owl');

    await pressButtons('Save', 'Back', 'Boards', /^Switch child/, 'Owl');

    expect(screen.getByText('No boards yet')).toBeOnTheScreen();
  });

  test("a new child's unsaved photo outlasts a new Android activity", async () => {
    const app = await renderWithBoards(buildSchedule());
    await pressButtons('Settings', 'Children', 'Add a child', 'Camera');

    await app.recreateActivity();
    await app.advanceTime(10_000);

    expect(app.phone.fileStorage.listFiles('/data/media')).toHaveLength(1);
  });

  test('a new child needs a name', async () => {
    const app = await renderApp();

    await pressButtons('Settings', 'Children', 'Add a child', 'Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(
      app.phone.database.query('SELECT id FROM child_profiles'),
    ).toHaveLength(1);
  });

  test("one child never sees another's boards", async () => {
    await renderTwoChildren();
    expect(queryButton('Swimming')).toBeNull();

    await pressButtons(/^Switch child/, 'Fox');

    expect(queryButton('Swimming')).toBeOnTheScreen();
    expect(queryButton('Morning')).toBeNull();
  });

  test('switching needs the unlock', async () => {
    await renderTwoChildren();

    await pressButtons('Lock', /^Switch child/);

    expect(screen.getByText('For grown-ups')).toBeOnTheScreen();
    expect(queryButton('Fox')).toBeNull();
  });

  test('a board can be copied to another child', async () => {
    await renderTwoChildren();

    await pressButtons(
      'Options for Morning',
      'Copy to other children',
      'Fox',
      'Copy',
      /^Switch child/,
      'Fox',
    );

    expect(queryButton('Morning')).toBeOnTheScreen();
  });

  test('deleting a child first says what will go', async () => {
    await renderTwoChildren();

    await pressButtons(
      /^Switch child/,
      'Manage children',
      'Fox',
      'Delete this child',
    );

    expect(
      screen.getByText(
        /Their 1 board, 0 logged feelings and 0 library items will be deleted/,
      ),
    ).toBeOnTheScreen();
  });

  test("deleting the current child removes their boards and photos and shows the other's", async () => {
    const app = await renderTwoChildren();
    await pressButtons(/^Switch child/, 'Fox');

    await pressButtons(
      /^Switch child/,
      'Manage children',
      'Fox',
      'Delete this child',
      'Delete',
      'Back',
    );

    expect(app.phone.database.query('SELECT name FROM boards')).toEqual([
      { name: 'Morning' },
    ]);
    expect(app.phone.fileStorage.listFiles('/data/media')).toEqual([]);
    expect(queryButton('Morning')).toBeOnTheScreen();
  });

  test('leaving the editor with changes asks first', async () => {
    await renderTwoChildren();
    await pressButtons(/^Switch child/, 'Manage children', 'Fox');
    await typeText('Name', 'Red fox');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Red fox');
  });
});

describe('comfort', () => {
  async function toggleComfortOption(name) {
    await pressButtons(
      'Back',
      'Settings',
      'Comfort',
      name,
      'Save',
      'Boards',
      'Morning',
    );
  }

  test('with the voice off, a step is silent', async () => {
    const app = await renderPlayer();
    await toggleComfortOption('Voice');

    await pressButton('Breakfast');

    expect(app.phone.audioPlayer.playedNames).toEqual([]);
  });

  test('with reduced motion, the celebration is still', async () => {
    const app = await renderPlayer(
      buildSchedule({}, buildStockItems('step', ['wake_up'])),
    );
    await toggleComfortOption('Reduced motion');
    await app.advanceTime(TAP_GUARD_MS);

    await finishSteps(app, 'Wake up');

    expect(screen.getByText('All done!')).toBeOnTheScreen();
    expect(
      screen.queryByTestId('completion-animation', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test("the system's reduced motion setting is honoured too", async () => {
    const app = await renderPlayer(
      buildSchedule({}, buildStockItems('step', ['wake_up'])),
    );
    await settle(() =>
      jest
        .mocked(AccessibilityInfo.addEventListener)
        .mock.calls.filter(([eventName]) => eventName === 'reduceMotionChanged')
        .forEach(([, listener]) => listener(true)),
    );

    await finishSteps(app, 'Wake up');

    expect(screen.getByText('All done!')).toBeOnTheScreen();
    expect(
      screen.queryByTestId('completion-animation', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { buildRewardSchedule } from '../support/boardTemplates';
import { renderBoardEditor } from '../support/editor';
import {
  pressButton,
  pressButtons,
  queryButton,
  typeText,
} from '../support/userActions';

const PORTRAIT = { width: 360, height: 740 };
const LANDSCAPE = { width: 740, height: 360 };

describe.each([
  ['landscape', PORTRAIT, LANDSCAPE],
  ['portrait', LANDSCAPE, PORTRAIT],
])('a rotation to %s', (_orientation, initialSize, rotatedSize) => {
  async function renderEditor() {
    const app = await renderBoardEditor(buildRewardSchedule(['bubbles']));
    await app.resizeWindow(initialSize);
    return app;
  }

  test('keeps the picture sheet open', async () => {
    const app = await renderEditor();
    await pressButton('Board picture');

    await app.resizeWindow(rotatedSize);

    expect(queryButton('Gallery')).toBeOnTheScreen();
  });

  test("keeps the search text of the picture sheet's stock picker", async () => {
    const app = await renderEditor();
    await pressButtons('Board picture', 'Stock');
    await typeText('Search pictures', 'bus');

    await app.resizeWindow(rotatedSize);

    expect(screen.getByLabelText('Search pictures')).toHaveDisplayValue('bus');
  });

  test('keeps the menu that adds a reward open', async () => {
    const app = await renderEditor();
    await pressButton('Add a reward');

    await app.resizeWindow(rotatedSize);

    expect(queryButton('New reward')).toBeOnTheScreen();
  });

  test("keeps a reward's menu open", async () => {
    const app = await renderEditor();
    await pressButton('Options for Bubbles');

    await app.resizeWindow(rotatedSize);

    expect(queryButton('Delete')).toBeOnTheScreen();
  });

  test('keeps the name field mounted, and with it the keyboard', async () => {
    const app = await renderEditor();
    const nameField = screen.getByLabelText('Name');

    await app.resizeWindow(rotatedSize);

    expect(nameField).toBeOnTheScreen();
  });

  test("keeps the library picker's selection", async () => {
    const app = await renderEditor();
    await pressButtons('Library', 'Good morning');

    await app.resizeWindow(rotatedSize);

    expect(queryButton('Add 1')).toBeOnTheScreen();
  });

  test("keeps the Item Editor's recording running", async () => {
    const app = await renderEditor();
    await pressButtons('New step', 'My voice');

    await app.resizeWindow(rotatedSize);
    await app.advanceTime(2000);
    await pressButton('Stop');

    expect(queryButton('Record again')).toBeOnTheScreen();
  });
});

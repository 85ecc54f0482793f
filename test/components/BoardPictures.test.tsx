import { BOARD_TYPES } from '../../src/domain/types';
import { buildSchedule } from '../support/boardTemplates';
import {
  AUTOSAVE_MS,
  buildStarterBoard,
  listMediaFiles,
  renderBoardEditor,
} from '../support/editor';
import { pressButton, pressButtons } from '../support/userActions';

function readCoverId({ phone }) {
  return phone.database.query('SELECT coverImageId FROM boards')[0]
    .coverImageId;
}

test.each(BOARD_TYPES)(
  'a photo is saved as the picture of a %s board',
  async type => {
    const app = await renderBoardEditor(buildStarterBoard(type));

    await pressButtons('Board picture', 'Gallery', 'Save');

    expect(listMediaFiles(app)).toEqual([`/data/media/${readCoverId(app)}`]);
  },
);

test('the standard board picture can be put back', async () => {
  const app = await renderBoardEditor(
    buildSchedule({ coverImageId: 'stock:image:school' }),
  );

  await pressButtons('Board picture', 'Use the standard picture', 'Save');

  expect(readCoverId(app)).toBeNull();
});

test('an unsaved board picture survives a restart', async () => {
  const app = await renderBoardEditor();
  await pressButtons('Board picture', 'Gallery');
  await app.advanceTime(AUTOSAVE_MS);

  await app.restartApp();
  await pressButton('Save');

  expect(listMediaFiles(app)).toEqual([`/data/media/${readCoverId(app)}`]);
});

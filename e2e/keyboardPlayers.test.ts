import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl } from './support/controls';
import {
  activateControls,
  openChromebook,
  openSampleBoards,
} from './support/keyboard';
import { controlPhone, seedPreview } from './support/previewPage';

const FINISH_COOLDOWN_MS = 800;

test('a finished step is put back by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(
    page,
    'Morning routine',
    'Finish Wake up',
    'Change of plan',
    'Wake up, Put back in To Do',
  );

  await page.getByRole('button', { name: 'Finish Wake up' }).waitFor();
});

test('a step is marked "Not today" by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(
    page,
    'Morning routine',
    'Change of plan',
    'Wake up, Mark “Not today”',
  );

  await findControl(page, 'Wake up, not today').waitFor();
});

test('a schedule is reset by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Morning routine', 'Finish Wake up');

  await activateControls(page, 'Reset', 'Start again');

  await findControl(page, 'Finish Wake up').waitFor();
});

test('a reward is picked and a step timer started by keyboard', async context => {
  const page = await openChromebook(context);
  await seedPreview(page, ({ services, profileId, getStarterTemplate }) => {
    const { options, items } = getStarterTemplate('schedule', true);
    const rewards = getStarterTemplate('waiting', true).items.slice(0, 3);
    return services.boards.createBoard(profileId, {
      options: { ...options, name: 'Morning' },
      items: [{ ...items[0], durationSeconds: 60 }, ...rewards],
    });
  });

  await activateControls(page, 'Morning', 'Draw', "Let's go", 'Start timer');

  await findControl(page, 'Pause').waitFor();
});

test('a wait is started and paused by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(page, 'Waiting for dinner', 'Draw', 'Start', 'Pause');

  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  assert.equal(await page.getByRole('button', { name: 'Pause' }).count(), 0);
});

test('a wait is given another time by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(
    page,
    'Waiting for dinner',
    'Change the time',
    '1 min',
    'Done',
    'Start',
  );

  await page.getByRole('timer', { name: /^(1:00|0:\d\d) left/ }).waitFor();
});

test('a wait is extended and cancelled by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Waiting for dinner', 'Start');

  await activateControls(page, '+1 min', 'Cancel');

  await findControl(page, 'Change the time').waitFor();
});

test('"Time\'s up" is dismissed by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(page, 'Waiting for dinner', 'Start');
  await controlPhone(page, phone => phone.clock.advance(7_200_000));
  await findControl(page, 'Done').waitFor();
  await page.waitForTimeout(FINISH_COOLDOWN_MS);

  await activateControls(page, 'Done');

  await page.getByText('Waiting is finished.').waitFor({ state: 'detached' });
});

test('a feeling is logged by keyboard', async context => {
  const page = await openSampleBoards(context);

  await activateControls(
    page,
    'Quick check-in',
    'Angry',
    'Big, 4 of 5',
    'Headphones',
  );

  await page.getByText('Thank you for telling me').waitFor();
});

test('a feelings board leads to its breathing activity by keyboard', async context => {
  const page = await openSampleBoards(context);
  await activateControls(
    page,
    'How I feel',
    'Angry',
    'Next',
    'Big, 4 of 5',
    'Next',
  );

  await activateControls(page, 'Deep breaths', 'Confirm', 'Breathe with me');

  await page.getByText('Breathe in').first().waitFor();
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl } from './support/controls';
import { openPreview } from './support/openPreview';
import { reloadPreview } from './support/previewPage';
import { finishSteps, openSchedule } from './support/seedSchedule';

async function swipeCard(page, label, distance) {
  const card = await findControl(page, label).boundingBox();
  const startX = card.x + 40;
  const y = card.y + card.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y, { steps: 12 });
  await page.mouse.up();
}

async function getAreaBoxes(page) {
  return {
    toDo: await page.getByTestId('to-do').boundingBox(),
    allDone: await page.getByTestId('all-done').boundingBox(),
  };
}

test('a swipe moves a step to All Done', async context => {
  const page = await openPreview(context);
  await openSchedule(page);

  await swipeCard(page, 'Wake up', 200);

  await page.getByTestId('all-done').getByText('Wake up').waitFor();
});

test('a short swipe leaves the step in To Do', async context => {
  const page = await openPreview(context);
  await openSchedule(page);

  await swipeCard(page, 'Wake up', 50);
  await page.waitForTimeout(500);

  assert.equal(
    await page.getByTestId('all-done').getByText('Wake up').count(),
    0,
  );
});

test('progress survives a reload', async context => {
  const page = await openPreview(context);
  await openSchedule(page);
  await finishSteps(page, 2);

  await reloadPreview(page);

  await page.getByText(/^2 of \d done$/).waitFor();
});

test('To Do is above All Done on a phone', async context => {
  const page = await openPreview(context);
  await openSchedule(page);

  const { toDo, allDone } = await getAreaBoxes(page);

  assert.ok(toDo.y + toDo.height <= allDone.y + 1);
});

test('To Do is beside All Done in a wide window', async context => {
  const page = await openPreview(context, {
    viewport: { width: 1366, height: 768 },
  });
  await openSchedule(page);

  const { toDo, allDone } = await getAreaBoxes(page);

  assert.ok(toDo.x + toDo.width <= allDone.x + 1);
});

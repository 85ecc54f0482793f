import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pressControls } from './support/controls';
import { openPreview } from './support/openPreview';
import {
  reloadPreview,
  seedPreview,
  waitUntilIdle,
} from './support/previewPage';

const ROW_HEIGHT = 86;
/** Longer than any animated scroll. */
const SCROLL_DURATION_MS = 1000;

async function openEditor(page, stepCount) {
  await seedPreview(
    page,
    async ({ services, profileId, getStarterTemplate }, count) => {
      const { options, items } = getStarterTemplate('schedule', true);
      await services.boards.createBoard(profileId, {
        options: { ...options, name: 'Morning' },
        items: Array.from({ length: count }, (_item, index) => ({
          ...items[0],
          label: `Step ${index + 1}`,
        })),
      });
    },
    stepCount,
  );
  await pressControls(page, 'Options for Morning');
  await pressControls(page, 'Edit');
}

async function scrollList(page, rowCount) {
  await page.mouse.move(180, 500);
  await page.mouse.wheel(0, rowCount * ROW_HEIGHT);
  await page.waitForTimeout(SCROLL_DURATION_MS);
}

async function liftRow(page, label) {
  // After a drop, the list resets its drag state asynchronously.
  await waitUntilIdle(page);
  await page.getByTestId(`drag-handle-${label}`).hover();
  await page.mouse.down();
  await waitUntilIdle(page);
}

async function getRowTop(page, label) {
  return (await page.getByTestId(`drag-handle-${label}`).boundingBox()).y;
}

async function dragRow(page, label, targetLabel) {
  await liftRow(page, label);
  const { x, y, width, height } = await page
    .getByTestId(`drag-handle-${targetLabel}`)
    .boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 6 });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.mouse.up();
}

/** Waits until the step buttons follow each other as in `numbers`. */
function waitUntilOrdered(page, numbers) {
  return page.waitForFunction(
    expected =>
      [...document.querySelectorAll('[aria-label^="Step "]')]
        .filter(element => element.checkVisibility())
        .map(element => element.ariaLabel.split(',')[0])
        .join()
        .includes(expected),
    numbers.map(number => `Step ${number}`).join(),
  );
}

test('a step dragged with the mouse keeps its new position after a reload', async context => {
  const page = await openPreview(context);
  await openEditor(page, 3);

  await dragRow(page, 'Step 3', 'Step 1');
  await waitUntilOrdered(page, [3, 1, 2]);
  await pressControls(page, 'Save');
  await page.getByRole('button', { name: 'Options for Morning' }).waitFor();
  await reloadPreview(page);
  await pressControls(page, 'Morning');

  await waitUntilOrdered(page, [3, 1, 2]);
});

test('steps can be dragged repeatedly in a scrolled list', async context => {
  const page = await openPreview(context);
  await openEditor(page, 20);
  await scrollList(page, 7);

  await dragRow(page, 'Step 9', 'Step 12');
  await waitUntilOrdered(page, [8, 10, 11, 12, 9, 13]);
  await dragRow(page, 'Step 9', 'Step 11');

  await waitUntilOrdered(page, [8, 10, 9, 11, 12, 13]);
});

test('lifting a row does not move a scrolled list', async context => {
  const page = await openPreview(context);
  await openEditor(page, 20);
  await scrollList(page, 7);
  const initialTop = await getRowTop(page, 'Step 8');

  await liftRow(page, 'Step 9');
  await page.waitForTimeout(SCROLL_DURATION_MS);

  assert.equal(await getRowTop(page, 'Step 8'), initialTop);
});

test('lifting a row does not move a list that was scrolled back after a drag', async context => {
  const page = await openPreview(context);
  await openEditor(page, 20);
  await scrollList(page, 12);
  await dragRow(page, 'Step 14', 'Step 15');
  await waitUntilOrdered(page, [15, 14]);
  await scrollList(page, -5);
  const initialTop = await getRowTop(page, 'Step 8');

  await liftRow(page, 'Step 9');
  await page.waitForTimeout(SCROLL_DURATION_MS);

  assert.equal(await getRowTop(page, 'Step 8'), initialTop);
});

test('a row held at the bottom edge scrolls the list', async context => {
  const page = await openPreview(context);
  await openEditor(page, 20);
  await scrollList(page, 7);

  await liftRow(page, 'Step 9');
  await page.mouse.move(40, 730, { steps: 6 });

  await page.waitForFunction(
    () =>
      document
        .querySelector('[aria-label^="Step 19,"]')
        ?.getBoundingClientRect().bottom < window.innerHeight,
  );
});

test('a row held at the top edge scrolls the list and drops first', async context => {
  const page = await openPreview(context);
  await openEditor(page, 20);
  await scrollList(page, 7);

  await liftRow(page, 'Step 9');
  await page.mouse.move(40, 10, { steps: 6 });
  await page.waitForFunction(
    () => document.querySelector('input').getBoundingClientRect().top > 72,
  );
  await page.mouse.up();

  await waitUntilOrdered(page, [9, 1, 2]);
});

test('every row is rendered while the browser withholds idle callbacks', async context => {
  const page = await openPreview(context);
  await page.addInitScript('window.requestIdleCallback = () => 1;');

  await openEditor(page, 20);

  await waitUntilOrdered(page, [19, 20]);
});

test('a click on a handle leaves the rows usable', async context => {
  const page = await openPreview(context);
  await openEditor(page, 3);

  await page.getByTestId('drag-handle-Step 2').click();
  await pressControls(page, 'Step 1');

  assert.equal(
    await page.getByRole('textbox', { name: 'Label' }).inputValue(),
    'Step 1',
  );
});

test('a blank name is scrolled into view with its message', async context => {
  const page = await openPreview(context);
  await openEditor(page, 12);
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByText('Add a reward').scrollIntoViewIfNeeded();

  await pressControls(page, 'Save');

  await page.waitForFunction(
    () =>
      document.querySelector('[role="alert"]')?.getBoundingClientRect().top >
      72,
  );
});

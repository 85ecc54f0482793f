import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { pressControls } from './support/controls';
import { openPreview } from './support/openPreview';
import { loadSampleBoards, seedPreview } from './support/previewPage';

const OUTPUT_DIRECTORY = join(__dirname, '../output/print');
const PAPER_SIZES = { A4: [595, 842], Letter: [612, 792] };
const LAYOUTS = ['Strip', 'Cut-out cards'];
const POINTS_PER_PIXEL = 0.75;
const HARD_LABELS = [
  'W'.repeat(30),
  '歯'.repeat(30),
  '😀'.repeat(30),
  'WWWWWWW WWWWWW',
  'दाँत साफ़ करो',
  'اغسل يديك بالصابون',
  '<img src=x> & "</div>',
  '',
];

/** Creates a schedule whose steps repeat `labels`, each with a duration. */
function loadSchedule(page, name, labels, stepCount = labels.length) {
  return seedPreview(
    page,
    ({ services, profileId, getStarterTemplate }, board) => {
      const { options, items } = getStarterTemplate('schedule', true);
      return services.boards.createBoard(profileId, {
        options: { ...options, name: board.name },
        items: Array.from({ length: board.stepCount }, (_, index) => ({
          ...items[index % items.length],
          label: board.labels[index % board.labels.length],
          durationSeconds: 90,
        })),
      });
    },
    { name, labels, stepCount },
  );
}

/** Prints through the app. Returns a page with the HTML that the PDF renderer received. */
async function openPrintout(page, boardName, layout, paper) {
  await page.getByRole('button', { name: `Options for ${boardName}` }).click();
  await pressControls(page, 'Print');
  await page.getByRole('radio', { name: layout }).click();
  await page.getByRole('radio', { name: paper }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save to Files' }).click();
  const html = await readFile(await (await download).path(), 'utf8');
  await pressControls(page, 'Back');

  const printout = await page.context().newPage();
  await printout.emulateMedia({ media: 'print' });
  await printout.setContent(html);
  await page.bringToFront();
  return printout;
}

/** The text of each element that does not lie inside its closest `containerSelector`. */
function findOverflowing(
  printout,
  selector,
  containerSelector,
  marginPixels = 0,
) {
  return printout.locator(selector).evaluateAll(
    (elements, options) =>
      elements
        .filter(element => {
          const box = element.getBoundingClientRect();
          const container = element
            .closest(options.containerSelector)
            .getBoundingClientRect();
          const distances = [
            box.top - container.top,
            container.bottom - box.bottom,
            box.left - container.left,
            container.right - box.right,
          ];
          return Math.min(...distances) < options.marginPixels - 0.5;
        })
        .map(element => element.textContent),
    { containerSelector, marginPixels },
  );
}

async function assertFitsPaper(printout, paper, outputName) {
  const [width, height] = PAPER_SIZES[paper];
  const pdf = await printout.pdf({
    path: join(OUTPUT_DIRECTORY, `${outputName}.pdf`),
    width: `${width / 72}in`,
    height: `${height / 72}in`,
  });
  const pdfPageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  assert.equal(pdfPageCount, await printout.locator('.page').count());
  assert.deepEqual(
    await findOverflowing(printout, '.card', '.page', 24 / POINTS_PER_PIXEL),
    [],
  );
  assert.deepEqual(await findOverflowing(printout, '.text, img', '.card'), []);
  assert.deepEqual(await findOverflowing(printout, 'h1', 'header'), []);
}

test('30 steps in any script fit their cards, and no card crosses a page', async context => {
  const page = await openPreview(context);
  const name = '朝'.repeat(40);
  await loadSchedule(page, name, HARD_LABELS, 30);

  for (const layout of LAYOUTS) {
    for (const paper of Object.keys(PAPER_SIZES)) {
      const printout = await openPrintout(page, name, layout, paper);
      assert.equal(await printout.locator('.card').count(), 30);
      await assertFitsPaper(printout, paper, `scripts ${layout} ${paper}`);
    }
  }
});

test('every board type fits the paper, with all its pictures loaded', async context => {
  const page = await openPreview(context);
  await loadSampleBoards(page);

  for (const name of [
    'Morning routine',
    'Waiting for dinner',
    'How I feel',
    'Quick check-in',
  ]) {
    for (const layout of LAYOUTS) {
      const printout = await openPrintout(page, name, layout, 'Letter');
      await assertFitsPaper(printout, 'Letter', `${name} ${layout}`);
      const widths = await printout
        .locator('img')
        .evaluateAll(images => images.map(image => image.naturalWidth));
      assert.ok(
        widths.length > 0 && !widths.includes(0),
        `naturalWidth values: ${widths}`,
      );
    }
  }
});

test('markup in a name or label prints as text', async context => {
  const page = await openPreview(context);
  const name = '</title><b>Tom & Jo</b>';
  const labels = ['<img src=x>', '&amp; "a" \'b\' <!--'];
  await loadSchedule(page, name, labels);

  const printout = await openPrintout(page, name, 'Strip', 'A4');

  assert.equal(await printout.locator('h1').textContent(), name);
  assert.deepEqual(
    await printout.locator('.text > bdi').allTextContents(),
    labels,
  );
});

test('the cards of a right-to-left board start on the right', async context => {
  const page = await openPreview(context);
  await loadSchedule(page, 'בוקר טוב', ['לקום', 'שירותים', 'להתלבש']);

  const printout = await openPrintout(page, 'בוקר טוב', 'Cut-out cards', 'A4');

  const [firstX, secondX] = await printout
    .locator('.card')
    .evaluateAll(cards => cards.map(card => card.getBoundingClientRect().x));
  assert.ok(
    firstX > secondX,
    `firstX ${firstX} is not above secondX ${secondX}`,
  );
});

import { screen } from '@testing-library/react-native';
import { getStarterTemplate } from '../../src/assets/readyMadeBoards';
import { renderWithBoards } from '../support/boards';
import { buildSchedule, buildStockItems } from '../support/boardTemplates';
import { pressButton, queryButton } from '../support/userActions';

async function renderPrintScreen(template = buildSchedule()) {
  const app = await renderWithBoards(template);
  await pressButton(`Options for ${template.options.name}`);
  await pressButton('Print');
  return app;
}

async function printHtml(template) {
  const { phone } = await renderPrintScreen(template);
  await pressButton('Save to Files');
  return phone.pdfRenderer.requests[0].html;
}

test('an adult shares a routine as cut-out cards on A4', async () => {
  const { phone } = await renderPrintScreen();

  await pressButton('Cut-out cards');
  await pressButton('A4');
  await pressButton('Share');

  expect(phone.fileExchange.sharedFiles).toMatchObject([
    { name: 'Morning.pdf', mime: 'application/pdf' },
  ]);
  expect(phone.pdfRenderer.requests).toMatchObject([
    {
      pageWidth: 595,
      pageHeight: 842,
      html: expect.stringMatching(
        /class="cards".*Wake up.*Breakfast.*Brush teeth/s,
      ),
    },
  ]);
});

test("the paper starts as the device's country uses it", async () => {
  await renderPrintScreen();

  expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
});

test('the preview shows every page', async () => {
  await renderPrintScreen(
    buildSchedule({}, buildStockItems('step', Array(10).fill('wake_up'))),
  );

  expect(screen.getAllByRole('img', { name: /^Page \d of 2$/ })).toHaveLength(
    2,
  );
});

test('a waiting board prints its duration', async () => {
  const { options, items } = getStarterTemplate('waiting', false);

  expect(
    await printHtml({ options: { ...options, name: 'Queue' }, items }),
  ).toContain('5 min');
});

test('a feelings board without size cards prints the standard sizes', async () => {
  const template = buildSchedule(
    { type: 'feelings', sizeLevels: 3 },
    buildStockItems('feeling', ['happy']),
  );

  expect(await printHtml(template)).toMatch(/Happy.*Small.*Medium.*Big/s);
});

test('a card whose photo is missing prints its label alone', async () => {
  const [step] = buildStockItems('step', ['wake_up']);

  const html = await printHtml(
    buildSchedule({}, [{ ...step, imageId: 'missing.jpg' }]),
  );

  expect(html).toContain('Wake up');
  expect(html).not.toContain('<img');
});

test('a board with no cards offers nothing to send', async () => {
  await renderPrintScreen(buildSchedule({}, []));

  expect(screen.getByText('Nothing to print yet')).toBeOnTheScreen();
  expect(queryButton('Share')).toBeNull();
});

test('a rendering failure shows a message and leaves no file', async () => {
  const { phone } = await renderPrintScreen();
  phone.pdfRenderer.failNext('renderPdf');

  await pressButton('Share');

  expect(screen.getByText(/could not be sent/)).toBeOnTheScreen();
  expect(phone.fileStorage.listFiles('/cache')).toEqual([]);
});

test('a board with nothing to print offers its editor', async () => {
  await renderPrintScreen(buildSchedule({}, []));

  await pressButton('Edit board');

  expect(queryButton('New step')).toBeOnTheScreen();
});

test('a rotation keeps the chosen layout', async () => {
  const app = await renderPrintScreen();
  await pressButton('Cut-out cards');

  await app.resizeWindow({ width: 740, height: 360 });

  expect(queryButton('Cut-out cards')).toBeChecked();
});

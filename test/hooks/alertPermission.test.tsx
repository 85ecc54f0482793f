import { editManifest } from '../support/archive';
import { buildSchedule, buildStockItems } from '../support/boardTemplates';
import { buildStarterBoard, renderBoardEditor } from '../support/editor';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import { pressButton, pressButtons } from '../support/userActions';

const [STEP] = buildStockItems('step', ['wake_up']);

test.each([
  ['a waiting board', 1, buildStarterBoard('waiting')],
  ['a timed step', 1, buildSchedule({}, [{ ...STEP, durationSeconds: 60 }])],
  ['a schedule without a timer', 0, buildSchedule()],
])(
  'saving %s makes %i notification permission requests',
  async (_name, expectedCount, template) => {
    const { notificationScheduler } = (await renderBoardEditor(template)).phone;
    notificationScheduler.permission = 'undetermined';

    await pressButton('Save');

    expect(notificationScheduler.permissionRequestCount).toBe(expectedCount);
  },
);

test('adding a ready-made waiting board requests the permission', async () => {
  const { notificationScheduler } = (await renderApp()).phone;
  notificationScheduler.permission = 'undetermined';

  await pressButtons('New board', 'Waiting room', 'Use this board');

  expect(notificationScheduler.permissionRequestCount).toBe(1);
});

test('importing a timed step requests the permission', async () => {
  const { notificationScheduler, fileExchange } = (await renderApp()).phone;
  notificationScheduler.permission = 'undetermined';
  const file = editManifest(({ items }) => {
    items[0].durationSeconds = 60;
  });
  await settle(() => fileExchange.openFile(file));

  await pressButton('Import');

  expect(notificationScheduler.permissionRequestCount).toBe(1);
});

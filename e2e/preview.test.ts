import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPreview } from './support/openPreview';
import {
  controlPhone,
  loadSampleBoards,
  reloadPreview,
} from './support/previewPage';

test('the control panel loads the sample boards', async context => {
  const page = await openPreview(context, { hasControls: true });

  await page.getByText('Preview controls').click();
  await page.getByRole('button', { name: 'Load sample boards' }).click();

  await page.getByText('Morning routine').waitFor();
});

test('the control panel erases the data', async context => {
  const page = await openPreview(context, { hasControls: true });
  await loadSampleBoards(page);

  await page.getByText('Preview controls').click();
  await page.getByRole('button', { name: 'Erase data' }).click();

  await page.getByText('No boards yet').waitFor();
});

test('a write survives an immediate reload', async context => {
  const page = await openPreview(context);
  await loadSampleBoards(page);

  await controlPhone(page, async phone => {
    const driver = await phone.database.openDriver();
    await driver.execute(
      "UPDATE boards SET name = 'Renamed' WHERE type = 'schedule'",
    );
  });
  await reloadPreview(page);

  await page.getByText('Renamed').waitFor();
});

test('a file survives a reload', async context => {
  const page = await openPreview(context);

  await controlPhone(page, phone =>
    phone.fileStorage.writeText('/data/note.txt', 'content'),
  );
  await reloadPreview(page);

  assert.equal(
    await controlPhone(page, phone =>
      phone.fileStorage.readText('/data/note.txt'),
    ),
    'content',
  );
});

test('a recording plays to its end', async context => {
  const page = await openPreview(context);

  const result = await controlPhone(
    page,
    async ({ audioPlayer, audioRecorder }) => {
      await audioRecorder.start(() => undefined);
      const { path } = await audioRecorder.stop();
      return audioPlayer.play({ kind: 'file', path });
    },
  );

  assert.equal(result, 'ended');
});

test('a fired notification shows as a banner', async context => {
  const page = await openPreview(context, { hasControls: true });

  await controlPhone(page, async ({ clock, notificationScheduler }) => {
    const content = {
      title: 'Title',
      body: 'Body',
      sound: 'chime',
      channelName: 'Chime',
    } as const;
    await notificationScheduler.schedule({
      ...content,
      id: 'sample',
      timestamp: clock.getTime() + 100,
    });
  });

  await page.getByRole('button', { name: 'Title Body' }).waitFor();
});

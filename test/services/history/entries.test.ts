import { createSampleChild } from '../../../dev/sampleData';
import { getFeelingOptions } from '../../../src/utils/feelingOptions';
import { seedHistory } from '../../support/historyData';
import { openHistory } from '../../support/historyService';
import { storePhoto } from '../../support/storePhoto';

test('pages hold every entry once, newest first, also when times are equal', async () => {
  const times = Array.from({ length: 70 }, (_entry, index) =>
    Math.floor(index / 9),
  );
  const { history, filter } = await openHistory(
    times.map(createdAt => ({ createdAt })),
  );

  const entries = [];
  let cursor = null;
  do {
    const page = await history.getEntryPage(filter, cursor);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect(entries.map(entry => entry.createdAt)).toEqual(times.reverse());
  expect(new Set(entries.map(entry => entry.id)).size).toBe(70);
});

test('another child’s board matches nothing', async () => {
  const { services, history, boardId } = await openHistory([{}]);
  const filter = { profileId: await createSampleChild(services), boardId };

  expect((await history.getEntryPage(filter, null)).entries).toEqual([]);
  expect((await history.getStatistics(filter, 7)).entryCount).toBe(0);
});

test('deleting all entries spares another child’s', async () => {
  const { services, history, filter } = await openHistory([{}]);
  const profileId = await createSampleChild(services);
  await seedHistory(services, profileId, [{}]);

  await history.deleteEntries(filter);

  expect(await history.countEntries(filter)).toBe(0);
  expect(await history.countEntries({ profileId, boardId: null })).toBe(1);
});

test('an entry keeps its labels, pictures and scale when the board changes', async () => {
  const { services, phone, history, filter, boardId } = await openHistory([]);
  const content = await services.boards.findBoard(boardId);
  const { feeling, size, helper } = getFeelingOptions(content);
  await history.saveEntry('entry', content.board, {
    feeling: feeling[0],
    size: size[3],
    helper: helper[0],
  });

  phone.database.query('DELETE FROM board_items');
  phone.database.query('UPDATE boards SET sizeLevels = 3');

  expect((await history.getEntryPage(filter, null)).entries).toMatchObject([
    {
      feelingLabel: 'Happy',
      feelingImageId: 'stock:image:happy',
      size: 4,
      sizeLevels: 5,
      helperLabel: 'Deep breaths',
      helperImageId: 'stock:image:deep_breaths',
    },
  ]);
});

test.each([
  ['one entry', ({ history }) => history.deleteEntry('entry')],
  ['all entries', ({ history, filter }) => history.deleteEntries(filter)],
])(
  'deleting %s removes a photo that nothing else uses',
  async (_name, deleteEntries) => {
    const context = await openHistory([{ id: 'entry' }]);
    await storePhoto(context, ({ entries }, feelingImageId) =>
      entries.update('entry', { feelingImageId }),
    );

    await deleteEntries(context);

    expect(context.phone.fileStorage.listFiles('/data/media')).toEqual([]);
  },
);

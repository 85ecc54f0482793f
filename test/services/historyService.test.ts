import fc from 'fast-check';
import { createSampleChild } from '../../dev/sampleData';
import { createEntryRepository } from '../../src/database/repositories/entryRepository';
import { groupEntriesByDay } from '../../src/domain/feelingPeriods';
import { getFeelingOptions } from '../../src/utils/feelingOptions';
import { seedHistory } from '../support/historyData';
import { storePhoto } from '../support/storePhoto';
import { openTestServices } from '../support/testServices';
import { setTimeZone } from '../support/time';

const HOUR_MS = 3_600_000;

async function openHistory(entries, now?: number) {
  const context = await openTestServices({ now });
  const boardId = await seedHistory(
    context.services,
    context.profileId,
    entries,
  );
  const filter = { profileId: context.profileId, boardId: null };
  return { ...context, boardId, filter, history: context.services.history };
}

async function getStatistics(entries, dayCount = 7, now?: number) {
  const { history, filter } = await openHistory(entries, now);
  return history.getStatistics(filter, dayCount);
}

describe('sizes', () => {
  test('3 of 3 counts as the largest and 1 of 3 as the smallest beside a 5-level board', async () => {
    const statistics = await getStatistics([
      { size: 3, sizeLevels: 3 },
      { size: 1, sizeLevels: 3 },
      { size: 5 },
    ]);

    expect(statistics).toMatchObject({
      sizeLevels: 5,
      hasMixedScales: true,
      averageSize: 11 / 3,
      feelings: [{ sizeCounts: [1, 0, 0, 0, 2] }],
    });
  });

  test('a history from 3-level boards alone stays on their scale', async () => {
    const statistics = await getStatistics([
      { size: 3, sizeLevels: 3 },
      { size: 2, sizeLevels: 3 },
    ]);

    expect(statistics).toMatchObject({
      sizeLevels: 3,
      averageSize: 2.5,
      feelings: [{ sizeCounts: [0, 1, 1] }],
    });
  });
});

describe('grouping', () => {
  test('feelings with one label are one feeling, with the latest picture', async () => {
    const { feelings } = await getStatistics([
      { feelingImageId: 'old.jpg', createdAt: Date.UTC(2027, 2, 8) },
      { feelingImageId: 'new.jpg', createdAt: Date.UTC(2027, 2, 9) },
      { feelingImageId: 'old.jpg', createdAt: Date.UTC(2027, 2, 7) },
    ]);

    expect(feelings).toMatchObject([
      { label: 'Angry', imageId: 'new.jpg', entryCount: 3 },
    ]);
  });

  test('feelings without a label are told apart by their pictures', async () => {
    const { feelings } = await getStatistics(
      ['a.jpg', 'b.jpg', 'b.jpg'].map(feelingImageId => ({
        feelingLabel: '',
        feelingImageId,
      })),
    );

    expect(feelings).toMatchObject([
      { imageId: 'b.jpg', entryCount: 2 },
      { imageId: 'a.jpg', entryCount: 1 },
    ]);
  });

  test('helpers without a label are counted by picture, for one feeling only', async () => {
    const createEntry = (feelingImageId, helperImageId) => ({
      feelingLabel: '',
      feelingImageId,
      helperLabel: '',
      helperImageId,
    });
    const { history, filter } = await openHistory([
      createEntry('a.jpg', 'x.jpg'),
      createEntry('a.jpg', 'y.jpg'),
      createEntry('a.jpg', 'y.jpg'),
      createEntry('b.jpg', 'x.jpg'),
      { feelingLabel: '', feelingImageId: 'a.jpg' },
    ]);

    expect(
      await history.listHelperCounts(filter, 7, {
        label: '',
        imageId: 'a.jpg',
      }),
    ).toEqual([
      { label: '', imageId: 'y.jpg', entryCount: 2 },
      { label: '', imageId: 'x.jpg', entryCount: 1 },
    ]);
  });
});

// Each window holds the zone's daylight-saving change, if it has one.
describe.each([
  [
    'America/New_York',
    '2027-03-16T00:00-04:00',
    '2027-03-10T00:00-05:00',
    '2027-02-15T00:00-05:00',
  ],
  [
    'America/Los_Angeles',
    '2027-11-09T00:00-08:00',
    '2027-11-03T00:00-07:00',
    '2027-10-11T00:00-07:00',
  ],
  [
    'Pacific/Auckland',
    '2027-04-06T00:00+12:00',
    '2027-03-31T00:00+13:00',
    '2027-03-08T00:00+13:00',
  ],
  [
    'Asia/Kolkata',
    '2027-03-16T00:00+05:30',
    '2027-03-10T00:00+05:30',
    '2027-02-15T00:00+05:30',
  ],
  // The first day of the 7 has no midnight.
  [
    'America/Havana',
    '2027-03-20T00:00-04:00',
    '2027-03-14T01:00-04:00',
    '2027-02-19T00:00-05:00',
  ],
])('in %s', (timeZone, ...boundaries) => {
  const [midnight, weekStart, monthStart] = boundaries.map(Date.parse);
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    [7, weekStart],
    [30, monthStart],
  ])(
    'the %i-day window starts with its first local day',
    async (dayCount, windowStart) => {
      const entries = [windowStart - 1, windowStart, midnight].map(
        createdAt => ({ createdAt }),
      );

      const { entryCount, days } = await getStatistics(
        entries,
        dayCount,
        midnight,
      );

      expect(entryCount).toBe(2);
      expect(days.map(day => day.entryCount)).toEqual([
        1,
        ...Array(dayCount - 2).fill(0),
        1,
      ]);
    },
  );

  test('the list starts a new day at local midnight', () => {
    const groups = groupEntriesByDay(
      [midnight + 1, midnight, midnight - 1].map(createdAt => ({
        createdAt,
      })) as never,
    );

    expect(groups.map(group => group.entries.length)).toEqual([2, 1]);
  });

  test('the statistics equal a count by local calendar and clock', async () => {
    const { services, profileId, history } = await openHistory([], midnight);
    const entryArbitrary = fc.record({
      feelingLabel: fc.constantFrom('Angry', 'Sad'),
      size: fc.integer({ min: 1, max: 5 }),
      createdAt: fc
        .noBias(fc.integer({ min: -9 * 48, max: 3 * 48 }))
        .map(halfHours => midnight + (halfHours * HOUR_MS) / 2),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, { minLength: 20, maxLength: 80 }),
        async entries => {
          const boardId = await seedHistory(services, profileId, entries);
          const { days, timesOfDay, feelings } = await history.getStatistics(
            { profileId, boardId },
            7,
          );

          const inWindow = entries.filter(
            ({ createdAt }) =>
              createdAt >= weekStart && createdAt < midnight + 24 * HOUR_MS,
          );
          const dates = inWindow.map(({ createdAt }) => new Date(createdAt));
          const countHours = (start, end) =>
            dates.filter(
              date => date.getHours() >= start && date.getHours() < end,
            ).length;
          for (const { dayStart, entryCount } of days) {
            expect(entryCount).toBe(
              dates.filter(
                date => date.getDate() === new Date(dayStart).getDate(),
              ).length,
            );
          }
          expect(timesOfDay.map(part => part.entryCount)).toEqual([
            countHours(6, 11),
            countHours(11, 14),
            countHours(14, 17),
            countHours(17, 21),
            countHours(21, 24) + countHours(0, 6),
          ]);
          for (const { label, entryCount, averageSize } of feelings) {
            const sizes = inWindow
              .filter(entry => entry.feelingLabel === label)
              .map(entry => entry.size);
            expect(entryCount).toBe(sizes.length);
            expect(averageSize).toBeCloseTo(
              sizes.reduce((total, size) => total + size) / sizes.length,
            );
          }
        },
      ),
      { numRuns: 8 },
    );
  });
});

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

describe.each([
  ['all boards', null, 'feeling_entries_by_profile (profileId=?'],
  ['one board', 'board', 'feeling_entries_by_board (boardId=?'],
])('the query plan for %s', (_name, boardId, index) => {
  const filter = { profileId: 'child', boardId };
  const range = { startAt: 0, endAt: 1 };

  async function getQueryPlan(runQuery) {
    const { phone } = await openTestServices();
    let plan = '';
    const execute = async (sql, parameters) => {
      plan = phone.database
        .query(`EXPLAIN QUERY PLAN ${sql}`, parameters)
        .map(row => row.detail)
        .join('\n');
      return [];
    };
    await runQuery(
      createEntryRepository({ execute, close: async () => undefined }),
    );
    return plan;
  }

  test.each([
    ['feelings', entries => entries.countPerFeelingAndSize(filter, range)],
    [
      'helpers',
      entries =>
        entries.countPerHelper(filter, range, { label: '', imageId: 'a.jpg' }),
    ],
    ['periods', entries => entries.countPerRange(filter, [range, range])],
  ])('counts %s inside an index range', async (_query, runQuery) => {
    expect(await getQueryPlan(runQuery)).toContain(
      `${index} AND createdAt>? AND createdAt<?)`,
    );
  });

  test('reads a page from its cursor, in index order', async () => {
    const plan = await getQueryPlan(entries =>
      entries.listPage(filter, { createdAt: 1, id: 'a' }, 30),
    );

    expect(plan).toContain(`${index} AND createdAt<?)`);
    expect(plan).not.toContain('TEMP B-TREE FOR ORDER BY');
  });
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

import fc from 'fast-check';
import { groupEntriesByDay } from '../../../src/domain/feelingPeriods';
import { seedHistory } from '../../support/historyData';
import { getStatistics, openHistory } from '../../support/historyService';
import { setTimeZone } from '../../support/time';

const HOUR_MS = 3_600_000;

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

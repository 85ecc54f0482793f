import { getDoneProgress } from '../../src/domain/schedule';
import { buildSchedule } from '../support/boardTemplates';
import { openTestServices } from '../support/testServices';
import { setTimeZone } from '../support/time';

const HOUR_MS = 3_600_000;

test.each([
  [25, true],
  [23, false],
  [1, false],
])(
  'with the clock set back %i hours, a daily reset is due: %s',
  async (hourCount, expected) => {
    const { services, phone, profileId } = await openTestServices();
    await services.boards.createBoard(
      profileId,
      buildSchedule({ resetPolicy: 'daily' }),
    );

    phone.clock.advance(-hourCount * HOUR_MS);

    expect(await services.schedules.applyDailyResets()).toBe(expected);
  },
);

test('a westward time-zone change does not reset the steps that were done today', async () => {
  const { services, phone, profileId } = await openTestServices();
  setTimeZone('Europe/London');
  jest.setSystemTime(Date.UTC(2027, 0, 10, 7));
  const boardId = await services.boards.createBoard(
    profileId,
    buildSchedule({ resetPolicy: 'daily' }),
  );
  const { items } = await services.boards.findBoard(boardId);
  phone.clock.advance(5 * HOUR_MS);
  await services.schedules.setStepProgress(
    items[0].id,
    getDoneProgress(phone.clock.getTime()),
  );

  phone.clock.advance(6 * HOUR_MS);
  setTimeZone('America/New_York');

  expect(await services.schedules.applyDailyResets()).toBe(false);
});

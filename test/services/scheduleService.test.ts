import { buildSchedule } from '../support/boardTemplates';
import { openTestServices } from '../support/testServices';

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

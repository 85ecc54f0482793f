import { getDoneProgress } from '../../src/domain/schedule';
import { queryKeypad, seedPasscode } from '../support/lock';
import { openTimedSchedule } from '../support/timer';
import { pressButton } from '../support/userActions';
import type { Services } from '../../src/services';

async function findStep(services: Services, profileId: string, index: number) {
  const [summary] = await services.boards.listBoards(profileId);
  return (await services.boards.findBoard(summary!.id))!.items[index]!;
}

function startStepTimer(
  services: Services,
  step: { id: string; boardId: string },
) {
  return services.timers.startTimer({
    boardId: step.boardId,
    stepItemId: step.id,
    durationSeconds: 10,
  });
}

test("while locked, a Start that would replace another step's timer asks for the code", async () => {
  await openTimedSchedule(async (services, { profileId }) => {
    await startStepTimer(services, await findStep(services, profileId, 1));
    await seedPasscode(services);
  });
  await pressButton('Start timer');
  expect(queryKeypad()).not.toBeNull();
});

test('a start that arrives after its step was finished schedules nothing', async () => {
  const { phone } = await openTimedSchedule(async (services, { profileId }) => {
    const step = await findStep(services, profileId, 0);
    await services.schedules.setStepProgress(
      step.id,
      getDoneProgress(Date.now()),
    );
    await startStepTimer(services, step);
  });
  expect(phone.notificationScheduler.scheduledIds).toEqual([]);
});

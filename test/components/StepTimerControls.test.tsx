import { getDoneProgress } from '../../src/domain/schedule';
import { finishSteps, getStepLabels } from '../support/boards';
import { openTimedSchedule } from '../support/timer';
import {
  longPressButton,
  pressButton,
  queryButton,
} from '../support/userActions';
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

test('a step stays current with its running timer when an earlier step is put back', async () => {
  const app = await openTimedSchedule();
  await finishSteps(app, 'Brush teeth');
  await pressButton('Start timer');

  await longPressButton('Brush teeth, done');

  expect(queryButton('Pause')).toBeOnTheScreen();
});

test('a step stays ahead of one that was put back after its timer has ended', async () => {
  const app = await openTimedSchedule();
  await finishSteps(app, 'Brush teeth');
  await pressButton('Start timer');
  await longPressButton('Brush teeth, done');
  await app.advanceTime(15_000);

  await pressButton('Done');

  expect(getStepLabels('to-do').at(-1)).toMatch(/^Brush teeth/);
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

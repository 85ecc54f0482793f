import type { Page } from 'playwright-core';
import { findControl, pressControls } from '../../support/controls';
import { controlPhone, seedPreview } from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

interface WaitingSetup {
  choiceCount?: number;
  label?: string;
  waitSeconds?: number;
  isCountdownVisible?: boolean;
}

const BOARD_NAME = 'At the doctor';
const COOLDOWN_MS = 600;

function advanceClock(page: Page, durationMs: number): Promise<void> {
  return controlPhone(
    page,
    (phone, offsetMs) => phone.clock.advance(offsetMs),
    durationMs,
  );
}

/** Passes `durationMs` in the background, where the fake phone plays the notification. */
function advanceInBackground(page: Page, durationMs: number): Promise<void> {
  return controlPhone(
    page,
    (phone, offsetMs) => {
      phone.appLifecycle.setState('background');
      phone.clock.advance(offsetMs);
      phone.appLifecycle.setState('foreground');
    },
    durationMs,
  );
}

async function openWaitingBoard(
  page: Page,
  setup: WaitingSetup = {},
): Promise<void> {
  await seedPreview(
    page,
    async ({ services, profileId, getStarterTemplate }, argument) => {
      const { name, choiceCount, label, waitSeconds = 300 } = argument;
      const { options, items } = getStarterTemplate('waiting', true);
      await services.boards.createBoard(profileId, {
        options: { ...options, name, waitSeconds },
        items: items
          .slice(0, choiceCount)
          .map(item => ({ ...item, label: label ?? item.label })),
      });
      await services.database.write(({ profiles }) =>
        profiles.update(profileId, {
          isCountdownVisible: argument.isCountdownVisible ?? true,
        }),
      );
    },
    { ...setup, name: BOARD_NAME },
  );
  await pressControls(page, BOARD_NAME);
}

async function startWaiting(page: Page): Promise<void> {
  await pressControls(page, 'Start');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await advanceInBackground(page, 100_000);
}

async function startStepTimer(page: Page): Promise<void> {
  await seedPreview(page, ({ services, profileId, getStarterTemplate }) => {
    const { options, items } = getStarterTemplate('schedule', true);
    return services.boards.createBoard(profileId, {
      options: { ...options, name: 'Morning' },
      items: items.map(item => ({ ...item, durationSeconds: 120 })),
    });
  });
  await pressControls(page, 'Morning');
  await pressControls(page, 'Start timer');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
}

function denyAlerts(page: Page): Promise<void> {
  return controlPhone(page, ({ notificationScheduler }) => {
    notificationScheduler.permission = 'denied';
    notificationScheduler.areExactAlarmsAllowed = false;
  });
}

async function openTimerSound(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressControls(page, 'Timer sound');
}

export const scenes: Scene[] = [
  { name: 'waiting-idle', prepare: page => openWaitingBoard(page) },
  {
    name: 'waiting-running',
    prepare: async page => {
      await openWaitingBoard(page);
      await startWaiting(page);
      await page.getByRole('radio').nth(1).click();
    },
  },
  {
    name: 'waiting-paused-digits-hidden',
    prepare: async page => {
      await openWaitingBoard(page, {
        choiceCount: 4,
        isCountdownVisible: false,
      });
      await startWaiting(page);
      await advanceClock(page, COOLDOWN_MS);
      await pressControls(page, 'Pause');
    },
  },
  {
    name: 'waiting-no-choices',
    prepare: page => openWaitingBoard(page, { choiceCount: 0 }),
  },
  {
    name: 'waiting-longest-labels',
    prepare: page =>
      openWaitingBoard(page, {
        label: 'Donaudampfschifffahrtskapitäne',
        waitSeconds: 7200,
      }),
  },
  {
    name: 'waiting-ready-made',
    prepare: page =>
      pressControls(page, 'New board', 'Waiting room', 'Use this board'),
  },
  {
    name: 'waiting-duration',
    prepare: async page => {
      await openWaitingBoard(page);
      await pressControls(page, /^Change the time/);
    },
  },
  {
    name: 'waiting-notifications-denied',
    prepare: async page => {
      await openWaitingBoard(page);
      await denyAlerts(page);
      await startWaiting(page);
    },
  },
  {
    name: 'timer-finish',
    prepare: async page => {
      await openWaitingBoard(page, { waitSeconds: 60 });
      await startWaiting(page);
      await page.getByText('Waiting is finished.', { exact: true }).waitFor();
    },
  },
  {
    name: 'timer-finish-other-child',
    prepare: async page => {
      await seedPreview(
        page,
        async ({ services, createSampleChild, getStarterTemplate }) => {
          const boardId = await services.boards.createBoard(
            await createSampleChild(),
            getStarterTemplate('waiting', true),
          );
          await services.timers.startTimer({
            boardId,
            stepItemId: null,
            durationSeconds: 600,
          });
        },
      );
      await advanceInBackground(page, 600_000);
      await page.getByRole('button', { name: 'Done' }).waitFor();
    },
  },
  {
    name: 'timer-step-running',
    prepare: async page => {
      await startStepTimer(page);
      await advanceInBackground(page, 40_000);
    },
  },
  {
    name: 'timer-step-paused',
    prepare: async page => {
      await startStepTimer(page);
      await advanceInBackground(page, 40_000);
      await pressControls(page, 'Pause');
    },
  },
  {
    name: 'timer-step-finish',
    prepare: async page => {
      await startStepTimer(page);
      await advanceInBackground(page, 120_000);
      await findControl(page, 'Done').waitFor();
    },
  },
  { name: 'timer-sound', prepare: openTimerSound },
  {
    name: 'timer-sound-denied',
    prepare: async page => {
      await denyAlerts(page);
      await openTimerSound(page);
    },
  },
];

import type { Scene } from '../../support/scenes';
import { finishSteps, openSchedule } from '../../support/seedSchedule';

const LONG_LABELS = Array.from({ length: 30 }, (_, index) =>
  index % 2 === 0
    ? 'Put the lunch box into the bag'
    : 'Supercalifragilisticexpialidoc',
);

export const scenes: Scene[] = [
  { name: 'schedule-start', prepare: page => openSchedule(page) },
  {
    name: 'schedule-progress',
    async prepare(page) {
      await openSchedule(page);
      await finishSteps(page, 2);
    },
  },
  {
    name: 'schedule-complete',
    async prepare(page) {
      await openSchedule(page, {
        labels: ['Wake up', 'Breakfast', 'Brush teeth'],
      });
      await finishSteps(page, 3);
    },
  },
  {
    name: 'schedule-longest-labels',
    async prepare(page) {
      await openSchedule(page, {
        name: 'Getting ready for swimming on Wednesdays',
        labels: LONG_LABELS,
      });
      await finishSteps(page, 3);
    },
  },
  {
    name: 'schedule-first-then',
    prepare: page => openSchedule(page, { visibleStepCount: 2 }),
  },
  {
    name: 'schedule-one-step',
    prepare: page =>
      openSchedule(page, { visibleStepCount: 1, rewardCount: 1 }),
  },
  {
    name: 'schedule-reward-choice',
    async prepare(page) {
      await openSchedule(page, { rewardCount: 3 });
      await page.getByRole('radio', { name: 'Bubbles' }).click();
    },
  },
  {
    name: 'schedule-reward-earned',
    async prepare(page) {
      await openSchedule(page, { labels: ['Wake up'], rewardCount: 1 });
      await finishSteps(page, 1);
    },
  },
  {
    name: 'schedule-change-of-plan',
    async prepare(page) {
      await openSchedule(page);
      await finishSteps(page, 1);
      await page.getByRole('button', { name: 'Change of plan' }).click();
    },
  },
  {
    name: 'schedule-not-today',
    async prepare(page) {
      await openSchedule(page);
      for (const label of ['Wake up', 'Brush teeth']) {
        await page.getByRole('button', { name: 'Change of plan' }).click();
        await page
          .getByRole('button', { name: `${label}, Mark “Not today”` })
          .click();
      }
    },
  },
  {
    name: 'schedule-empty',
    prepare: page => openSchedule(page, { labels: [] }),
  },
];

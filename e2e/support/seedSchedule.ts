import type { Page } from 'playwright-core';
import { pressControls } from './controls';
import type { VisibleStepCount } from '../../src/domain/types';
import { seedPreview, waitForTapGuard } from './previewPage';

export interface ScheduleSeed {
  name?: string;
  /** Replaces the stock steps' labels, repeating their pictures as needed. */
  labels?: string[];
  visibleStepCount?: VisibleStepCount;
  rewardCount?: number;
}

/** Creates a schedule from the stock steps and opens its player. */
export async function openSchedule(
  page: Page,
  seed: ScheduleSeed = {},
): Promise<void> {
  const name = seed.name ?? 'School morning';
  await seedPreview(
    page,
    (
      { services, profileId, getStarterTemplate },
      { labels, rewardCount = 0, ...options },
    ) => {
      const template = getStarterTemplate('schedule', true);
      const stockSteps = template.items;
      const steps =
        labels?.map((label, index) => ({
          ...stockSteps[index % stockSteps.length]!,
          label,
        })) ?? stockSteps;
      const rewards = getStarterTemplate('waiting', true).items.slice(
        2,
        2 + rewardCount,
      );
      return services.boards.createBoard(profileId, {
        options: { ...template.options, ...options },
        items: [...steps, ...rewards],
      });
    },
    { ...seed, name },
  );
  await pressControls(page, name);
  await waitForTapGuard(page);
}

/** Taps the current step's check mark `stepCount` times, past the tap guard. */
export async function finishSteps(
  page: Page,
  stepCount: number,
): Promise<void> {
  for (let index = 0; index < stepCount; index += 1) {
    await page
      .getByRole('button', { name: /^Finish / })
      .first()
      .click();
    await waitForTapGuard(page);
  }
}

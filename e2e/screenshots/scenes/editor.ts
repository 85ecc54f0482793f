import type { Page } from 'playwright-core';
import { MAX_ITEM_COUNTS } from '../../../src/domain/limits';
import { pressControls } from '../../support/controls';
import { loadSampleBoards, seedPreview } from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

const LONGEST_NAME = 'Getting ready for the Wednesday swimming';
const LONGEST_LABELS = ['Put the wet towel in the wash!', 'W'.repeat(30)];

async function openNewBoard(page: Page): Promise<void> {
  await pressControls(page, 'New board');
}

async function chooseSchedule(page: Page): Promise<void> {
  await openNewBoard(page);
  await page.getByRole('radio', { name: 'Schedule' }).click();
}

async function createEmptySchedule(page: Page): Promise<void> {
  await chooseSchedule(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Swimming day');
  await pressControls(page, 'Create board');
}

async function editSampleBoard(page: Page, name: string): Promise<void> {
  await loadSampleBoards(page);
  await pressControls(page, `Options for ${name}`);
  await pressControls(page, 'Edit');
}

/** A schedule with the longest name and labels, and as many steps and rewards as it can hold. */
async function editFullSchedule(page: Page): Promise<void> {
  await seedPreview(
    page,
    ({ services, profileId, getStarterTemplate }, { name, labels, counts }) => {
      const { options, items } = getStarterTemplate('schedule', true);
      return services.boards.createBoard(profileId, {
        options: { ...options, name },
        items: (['step', 'choice'] as const).flatMap(role =>
          Array.from({ length: counts[role] ?? 0 }, (_item, index) => ({
            role,
            label: labels[index % labels.length] ?? '',
            imageId: items[index % items.length]?.imageId ?? null,
            audioId: items[index % items.length]?.audioId ?? null,
            durationSeconds: role === 'step' ? 90 : null,
          })),
        ),
      });
    },
    {
      name: LONGEST_NAME,
      labels: LONGEST_LABELS,
      counts: MAX_ITEM_COUNTS.schedule,
    },
  );
  await pressControls(page, `Options for ${LONGEST_NAME}`, 'Edit');
}

export const scenes: Scene[] = [
  { name: 'editor-new-board', prepare: openNewBoard },
  {
    name: 'editor-new-board-blank-name',
    prepare: async page => {
      await chooseSchedule(page);
      await pressControls(page, 'Create board');
    },
  },
  {
    name: 'editor-ready-made-preview',
    prepare: async page => {
      await openNewBoard(page);
      await pressControls(page, 'Bedtime');
    },
  },
  { name: 'editor-schedule-empty', prepare: createEmptySchedule },
  {
    name: 'editor-schedule-steps',
    prepare: page => editSampleBoard(page, 'Morning routine'),
  },
  { name: 'editor-schedule-longest-labels', prepare: editFullSchedule },
  {
    name: 'editor-row-menu',
    prepare: async page => {
      await editSampleBoard(page, 'Morning routine');
      await pressControls(page, 'Options for Breakfast');
    },
  },
  {
    name: 'editor-discard-prompt',
    prepare: async page => {
      await editSampleBoard(page, 'Morning routine');
      await page.getByRole('textbox', { name: 'Name' }).fill('School morning');
      await pressControls(page, 'Back');
    },
  },
  {
    name: 'editor-library-picker',
    prepare: async page => {
      await createEmptySchedule(page);
      await pressControls(page, 'Library', 'Wake up', 'Open curtains');
    },
  },
  {
    name: 'editor-waiting-choices',
    prepare: page => editSampleBoard(page, 'Waiting for dinner'),
  },
  {
    name: 'editor-waiting-picture',
    prepare: async page => {
      await editSampleBoard(page, 'Waiting for dinner');
      await pressControls(page, 'Finish picture');
    },
  },
  {
    name: 'editor-feelings',
    prepare: async page => {
      await editSampleBoard(page, 'Quick check-in');
      await page.getByRole('radio', { name: '3 sizes' }).click();
    },
  },
  {
    name: 'editor-item-new',
    prepare: async page => {
      await createEmptySchedule(page);
      await pressControls(page, 'New step');
    },
  },
  {
    name: 'editor-item-label-too-long',
    prepare: async page => {
      await createEmptySchedule(page);
      await pressControls(
        page,
        'New step',
        'Gallery',
        '5 min',
        'Also save to my library',
      );
      await page
        .getByRole('textbox', { name: 'Label' })
        .fill('Put the wet towel in the washing machine');
      await pressControls(page, 'Save');
    },
  },
  {
    name: 'editor-item-size',
    prepare: async page => {
      await editSampleBoard(page, 'Quick check-in');
      await pressControls(page, 'Medium');
    },
  },
  {
    name: 'editor-item-renamed',
    prepare: async page => {
      await editSampleBoard(page, 'Morning routine');
      await pressControls(page, 'Brush teeth');
      await page
        .getByRole('textbox', { name: 'Label' })
        .fill('Brush teeth with the blue one');
    },
  },
];

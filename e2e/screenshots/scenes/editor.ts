import type { Page } from 'playwright-core';
import { pressControls } from '../../support/controls';
import { loadSampleBoards } from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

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

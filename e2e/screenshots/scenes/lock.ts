import type { Page } from 'playwright-core';
import { pressControls } from '../../support/controls';
import {
  openKeypad,
  PASSCODE,
  seedPasscode,
  typeCode,
} from '../../support/lock';
import { controlPhone, seedPreview } from '../../support/previewPage';
import type { Scene } from '../../support/scenes';

const HOUR_MS = 3_600_000;

async function openPasscodeKeypad(page: Page): Promise<void> {
  await seedPasscode(page);
  await openKeypad(page);
}

function seedReset(page: Page, elapsedMs: number): Promise<void> {
  return seedPreview(
    page,
    async ({ services, phone, createSampleBoards }, argument) => {
      await createSampleBoards();
      await services.passcode.setPasscode(argument.code);
      await services.passcode.requestReset();
      phone.clock.advance(argument.elapsedMs);
    },
    { code: PASSCODE, elapsedMs },
  );
}

async function openSettings(page: Page, rowName?: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  if (rowName) {
    await pressControls(page, rowName);
  }
}

export const scenes: Scene[] = [
  {
    name: 'lock-keypad',
    prepare: async page => {
      await openPasscodeKeypad(page);
      await typeCode(page, '24');
    },
  },
  {
    name: 'lock-wrong-code',
    prepare: async page => {
      await openPasscodeKeypad(page);
      await typeCode(page, '1111');
    },
  },
  {
    name: 'lock-blocked',
    prepare: async page => {
      await openPasscodeKeypad(page);
      for (const code of Array<string>(5).fill('1111')) {
        await typeCode(page, code);
      }
    },
  },
  {
    name: 'lock-child-mode',
    prepare: async page => {
      await page.getByRole('button', { name: 'Lock' }).click();
      await openKeypad(page);
    },
  },
  {
    name: 'lock-forgot',
    prepare: async page => {
      await openPasscodeKeypad(page);
      await page.getByText('Forgot passcode?').click();
    },
  },
  { name: 'lock-reset-home', prepare: page => seedReset(page, HOUR_MS) },
  {
    name: 'lock-reset-pending',
    prepare: async page => {
      await seedReset(page, 1.5 * HOUR_MS);
      await openKeypad(page);
    },
  },
  {
    name: 'lock-reset-ready',
    prepare: async page => {
      await seedReset(page, 24 * HOUR_MS);
      await openKeypad(page);
    },
  },
  {
    name: 'lock-unreadable',
    prepare: async page => {
      await seedPasscode(page);
      await controlPhone(page, phone => {
        phone.passcodeStorage.isUnreadable = true;
      });
      await openKeypad(page);
    },
  },
  {
    name: 'lock-new-passcode',
    prepare: page => openSettings(page, 'Passcode'),
  },
  {
    name: 'lock-mismatch',
    prepare: async page => {
      await openSettings(page, 'Passcode');
      await typeCode(page, PASSCODE);
      await typeCode(page, '1111');
    },
  },
  { name: 'settings', prepare: page => openSettings(page) },
  {
    name: 'settings-passcode-on',
    prepare: async page => {
      await openPasscodeKeypad(page);
      await typeCode(page, PASSCODE);
      await openSettings(page);
    },
  },
  {
    name: 'settings-turn-passcode-off',
    prepare: async page => {
      await openPasscodeKeypad(page);
      await typeCode(page, PASSCODE);
      await openSettings(page, 'Passcode');
    },
  },
  { name: 'settings-help', prepare: page => openSettings(page, 'Help') },
  {
    name: 'settings-about',
    prepare: page => openSettings(page, 'About and privacy'),
  },
  {
    name: 'settings-licence',
    prepare: async page => {
      await openSettings(page, 'About and privacy');
      await page.getByRole('button', { name: 'Pictures' }).click();
    },
  },
];

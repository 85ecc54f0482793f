import type { Page } from 'playwright-core';
import { seedPreview, waitUntilIdle } from './previewPage';

export const PASSCODE = '2468';

export function seedPasscode(page: Page): Promise<void> {
  return seedPreview(
    page,
    ({ services }, code) => services.passcode.setPasscode(code),
    PASSCODE,
  );
}

export async function openKeypad(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Unlock' }).click();
  await waitUntilIdle(page);
}

/** Types on the hardware keyboard. */
export async function typeCode(page: Page, code: string): Promise<void> {
  await page.keyboard.type(code);
  await waitUntilIdle(page);
}

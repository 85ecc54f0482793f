import type { Locator, Page } from 'playwright-core';

/** Matches `label` as a control's whole name, or before the details that follow a comma. */
export function getNamePattern(label: string): RegExp {
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** The last match, which is the one in an open dialog if there is any. */
export function findControl(page: Page, label: string | RegExp): Locator {
  const name = typeof label === 'string' ? getNamePattern(label) : label;
  return (['tab', 'radio', 'checkbox', 'switch'] as const)
    .reduce(
      (locator, role) => locator.or(page.getByRole(role, { name })),
      page.getByRole('button', { name }),
    )
    .last();
}

export async function pressControls(
  page: Page,
  ...labels: (string | RegExp)[]
): Promise<void> {
  for (const label of labels) {
    await findControl(page, label).click();
  }
}

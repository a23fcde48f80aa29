import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A sheet or a pushed screen follows what it covers in the document, so the last match is on top. */
export function getTopButton(page: Page, name: string | RegExp): Locator {
  return getButton(page, name).last();
}

/** The top button whose name is `label`, or starts with `label` and a comma, as a row's does. */
export function getLabelledButton(page: Page, label: string): Locator {
  return getTopButton(page, new RegExp(`^${label}(,|$)`));
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

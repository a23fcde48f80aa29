import type { Locator, Page } from '@playwright/test';

/** A button whose name starts with `name`. Rows and tiles append their details to it. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) }).last();
}

export async function openEvent(page: Page, eventName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Market' }).click();
  await getButton(page, eventName).click();
}

/** Finds a piece's tile by searching, and adds it to the basket. */
export async function addToBasket(page: Page, pieceName: string): Promise<void> {
  await page.getByLabel('Name or number').fill(pieceName);
  await getButton(page, `${pieceName}, [^,]+, (No\\. \\d+|\\d+ pieces)`).click();
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

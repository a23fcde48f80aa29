import type { Page } from '@playwright/test';
import { getLabelledButton } from './controls';

export async function openEvent(page: Page, eventName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Market' }).click();
  await getLabelledButton(page, eventName).click();
}

/** Finds a piece's tile by searching, and adds it to the basket. */
export async function addToBasket(page: Page, pieceName: string): Promise<void> {
  await page.getByLabel('Name or number').fill(pieceName);
  await getLabelledButton(page, `${pieceName}, [^,]+, (No\\. \\d+|\\d+ pieces)`).click();
}

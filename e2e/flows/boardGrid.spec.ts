import { expect } from '@playwright/test';
import { test } from '../support/test';

test('scrolling the grid loads every page and keeps few tiles mounted', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Pieces' }).tap();
  const tiles = page.getByRole('button', { name: /^[^,]+, No\. \d+,/ });
  await tiles.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /, No\. 1,/ })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });

  expect(await tiles.count()).toBeLessThan(40);
});

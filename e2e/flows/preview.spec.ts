import { expect } from '@playwright/test';
import { test } from '../support/test';

test('the preview page launches the app in a phone-sized frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  const appBody = page.frameLocator('iframe').locator('body[data-launched]');
  await expect(appBody).toHaveJSProperty('clientWidth', 390);
});

test('the app makes no request to another origin', async ({ app, page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await app.open({ sample: true });

  // The origin of a data URI is "null".
  origins.delete('null');
  expect([...origins]).toEqual([baseURL]);
});

test('a reset turns the simulated faults off', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Fail writes').check();

  await page.getByRole('button', { name: 'Reset to a fresh install' }).click();

  await expect(page.getByLabel('Fail writes')).not.toBeChecked();
  await expect(page.frameLocator('iframe').getByText('No checks planned')).toBeVisible();
});

test('a mouse drag scrolls a row of chips without pressing one', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Pieces' }).click();

  await page
    .getByRole('button', { name: 'Filter by clay' })
    .dragTo(page.getByRole('button', { name: 'Filter by stage' }));

  await expect(page.getByRole('button', { name: 'Filter by glaze' })).toBeInViewport();
  await expect(page.getByRole('dialog')).toBeHidden();
});

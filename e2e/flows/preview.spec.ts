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

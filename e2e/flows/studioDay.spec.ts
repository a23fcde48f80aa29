import { expect } from '@playwright/test';
import { test } from '../support/test';

test('plans a check for a piece, and its reminder opens that piece', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'New check' }).click();
  await page.getByRole('textbox', { name: 'What to check' }).fill('Cover the salad bowl');
  await page.getByRole('radio', { name: 'In 1 hour' }).click();
  await page.getByRole('button', { name: 'Piece, None' }).click();
  await page.getByRole('textbox', { name: 'Search pieces' }).fill('salad');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Salad bowl/ })
    .click();
  await page.getByRole('button', { name: 'Save check' }).click();
  await expect(page.getByRole('checkbox', { name: 'Cover the salad bowl' })).toBeVisible();

  await page.clock.fastForward('01:01:00');
  await page.locator('.notification', { hasText: 'Cover the salad bowl' }).click();

  await expect(page.getByRole('heading', { name: 'Salad bowl' })).toBeVisible();
});

test('bisques every dry piece', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'New firing' }).click();
  await page.getByRole('radio', { name: 'Cone 06' }).click();
  await page.getByRole('button', { name: 'Add all 4 dry pieces' }).click();
  await page.getByRole('button', { name: 'Save firing' }).click();

  await page.getByRole('button', { name: 'Unload the kiln' }).click();
  await page.getByRole('button', { name: 'Unload 4 pieces' }).click();
  await expect(page.getByText('Kiln unloaded')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(
    page.getByRole('button', { name: 'Small moon jar, 3 pieces, Bisqued since today' }),
  ).toBeVisible();
});

test('unloads a glaze firing with two losses, which survive a relaunch', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('button', { name: /^Glaze firing, cone 10/ }).click();
  await page.getByRole('button', { name: 'Unload the kiln' }).click();
  await page.getByRole('button', { name: 'Espresso cup, 8 pieces, Good' }).click();
  await page.getByRole('button', { name: 'One more' }).click();
  await page.getByRole('radio', { name: 'Glaze ran' }).click();
  await page.getByRole('button', { name: 'Unload 8 pieces' }).click();
  await expect(page.getByText('Kiln unloaded, 2 pieces lost')).toBeVisible();

  await app.relaunch();
  await page.getByRole('button', { name: 'Firings', exact: true }).click();

  await expect(page.getByRole('button', { name: /8 pieces · 2 lost$/ })).toBeVisible();
});

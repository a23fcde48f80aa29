import { expect } from '@playwright/test';
import { getLabelledButton, pressDialogButton } from '../support/controls';
import { addToBasket, openEvent } from '../support/markets';
import { test } from '../support/test';

test.beforeEach(({ app }) => app.open({ sample: true }));

test('prices and packs the stock for an event', async ({ page }) => {
  await openEvent(page, 'Ceramics in the City');
  await getLabelledButton(page, 'Add pieces').click();
  await page.getByRole('checkbox', { name: /^Planter/ }).click();
  await getLabelledButton(page, 'Add 2 pieces').click();

  await getLabelledButton(page, 'Options for Planter').click();
  await getLabelledButton(page, 'Set price').click();
  await page.getByLabel('Price each').fill('26,50');
  await getLabelledButton(page, 'Save price').click();
  await getLabelledButton(page, 'Tick all as packed').click();

  await expect(
    page.getByRole('checkbox', { name: 'Packed: Planter, 2 pieces · $26.50 each' }),
  ).toBeChecked();
});

test('sells a discounted basket that was filled before a restart', async ({ app, page }) => {
  await openEvent(page, 'Spring Makers Fair');
  await addToBasket(page, 'Tenmoku mug');
  await addToBasket(page, 'Bud vase');
  await app.relaunch();
  await openEvent(page, 'Spring Makers Fair');

  await getLabelledButton(page, 'Basket, 2 items').click();
  await page.getByLabel('Total', { exact: true }).fill('60');
  await pressDialogButton(page, 'Card');
  await page.getByRole('button', { name: /^Sales \$/ }).click();

  await expect(page.getByRole('button', { name: /^Tenmoku mug, \$32\.57/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Bud vase, \$27\.43/ })).toBeVisible();
});

test('finds a forgotten sale while reconciling, then closes the event', async ({ page }) => {
  await openEvent(page, 'Spring Makers Fair');
  await getLabelledButton(page, 'Reconcile').click();

  await page.getByLabel('Counted cash').fill('168');
  await getLabelledButton(page, 'Record it as a cash sale').click();
  await expect(page.getByText('Difference $0.00')).toBeVisible();
  await getLabelledButton(page, 'Close event').click();
  await pressDialogButton(page, 'Close event');

  await expect(page.getByText('Event closed')).toBeVisible();
  await expect(getLabelledButton(page, 'Back up now')).toBeVisible();
});

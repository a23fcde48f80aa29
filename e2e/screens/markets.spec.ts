import { expect, type Page } from '@playwright/test';
import { insertEvent, insertStock } from '../../test/builders/markets';
import { createTestContext } from '../../test/testContext';
import { createTestPlatform, TEST_LOCALE } from '../../test/testPlatform';
import { getLabelledButton, pressDialogButton } from '../support/controls';
import { addToBasket, openEvent } from '../support/markets';
import { test } from '../support/test';

const LONG_NAME = 'The Twenty-Seventh Annual North Coast Wood-Fired Ceramics Festival';

async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('a first event', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Market' }).click();
  await expect(page.getByText('No markets planned')).toBeVisible();
  await captureScreen('markets-empty');

  await getLabelledButton(page, 'Plan an event').click();
  await page.getByLabel('Stall fee').fill('12.345,6');
  await page.getByLabel('Opening float').fill('-5');
  await getLabelledButton(page, 'Save event').click();
  await captureScreen('markets-editor-errors');

  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await page.getByLabel('Opening float').fill('50');
  await app.setFault('failWrites');
  await getLabelledButton(page, 'Save event').click();
  await captureScreen('markets-editor-failed');
  await app.setFault('failWrites', false);
  await getLabelledButton(page, 'Save event').click();
  await expect(page.getByText('Nothing to pack yet')).toBeVisible();
  await captureScreen('markets-stock-empty');

  await getLabelledButton(page, 'Add pieces').click();
  await captureScreen('markets-add-stock-empty');
  await getLabelledButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Sales' }).click();
  await captureScreen('markets-selling-empty');

  await getLabelledButton(page, 'Custom').click();
  await page.getByLabel('Price', { exact: true }).fill('99999999');
  await captureScreen('markets-custom-item');
  await getLabelledButton(page, 'Add to basket').click();
  await captureScreen('markets-selling-large-basket');
  await getLabelledButton(page, 'Cash').click();
  await captureScreen('markets-selling-large-sale');
  await getLabelledButton(page, 'Reconcile').click();
  await page.getByLabel('Counted cash').fill('12');
  await page.getByLabel('Card total').fill('1e3');
  await captureScreen('markets-reconcile-large');
});

test('stock', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Market' }).click();
  await expect(page.getByText('On today')).toBeVisible();
  await captureScreen('markets-list');
  await scrollBy(page, 2000);
  await captureScreen('markets-list-past');
  await scrollBy(page, -2000);

  await openEvent(page, 'Ceramics in the City');
  await captureScreen('markets-stock');
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await captureScreen('markets-stock-menu');
  await getLabelledButton(page, 'Set price').click();
  await captureScreen('markets-stock-price');
  await pressDialogButton(page, 'Close');

  await getLabelledButton(page, 'Add pieces').click();
  await page.getByLabel('Search name, notes or tags').last().fill('gravy boat');
  await captureScreen('markets-add-stock-no-matches');
  await getLabelledButton(page, 'Clear filters').click();
  await getLabelledButton(page, 'Select all').click();
  await captureScreen('markets-add-stock');
  await page.getByRole('button', { name: /^Add \d+ pieces$/ }).click();
  await getLabelledButton(page, 'Event options').click();
  await captureScreen('markets-event-menu');
  await getLabelledButton(page, 'Delete event').click();
  await captureScreen('markets-event-delete');
  await pressDialogButton(page, 'Cancel');

  await app.setFault('failReads');
  await page.getByRole('tab', { name: 'Sales' }).click();
  await captureScreen('markets-selling-failed');
});

test('500 pieces in yen, some unpriced', async ({ app, page, captureScreen }) => {
  const locale = { ...TEST_LOCALE, currencyCode: 'JPY' };
  const context = await createTestContext(createTestPlatform({ locale }));
  const eventId = await insertEvent(context, { date: '2026-03-01' });
  await insertStock(context, eventId, { name: 'Cup', pieceCount: 496, batchId: null });
  await insertStock(context, eventId, { name: 'Test bowl', price: null, pieceCount: 3 });
  await insertStock(context, eventId, {
    name: 'Wood-fired storage jar with natural ash glaze and shell marks',
    price: 1_250_050,
  });
  await app.openFiles(context.device.files);

  await page.getByRole('tab', { name: 'Market' }).click();
  await captureScreen('markets-list-to-reconcile');
  await openEvent(page, 'Spring Fair');
  await captureScreen('markets-selling-unpriced');
  await getLabelledButton(page, 'Test bowl').click();
  await captureScreen('markets-selling-ask-price');
  await pressDialogButton(page, 'Close');
  await page.getByLabel('Name or number').fill('teapot');
  await captureScreen('markets-selling-no-matches');
  await page.getByRole('tab', { name: 'Stock' }).click();
  await captureScreen('markets-stock-unpriced');

  await getLabelledButton(page, 'Event options').click();
  await getLabelledButton(page, 'Reconcile and close').click();
  await page.getByLabel('Card total').fill('3800');
  await getLabelledButton(page, 'Choose the one that sold').click();
  await captureScreen('markets-forgotten-sale-picker');
  await pressDialogButton(page, 'Close');
  await getLabelledButton(page, 'Close event').click();
  await pressDialogButton(page, 'Close event');
  await getLabelledButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Sales' }).click();
  await captureScreen('markets-closed-no-sales');
  await page.getByRole('tab', { name: 'Documents' }).click();
  await captureScreen('markets-closed-documents');
  await getLabelledButton(page, 'Reopen').click();
  await captureScreen('markets-reopen');
});

test('selling', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await openEvent(page, 'Spring Makers Fair');
  await captureScreen('markets-selling');
  await addToBasket(page, 'Tenmoku mug');
  await addToBasket(page, 'Celadon mug');
  await page.getByLabel('Name or number').fill('bowl');
  await captureScreen('markets-selling-search');
  await getLabelledButton(page, 'Clear search').click();
  await captureScreen('markets-selling-basket');

  await getLabelledButton(page, 'Basket').click();
  await page.getByLabel('Total', { exact: true }).fill('75');
  await page.getByLabel('Cash given').fill('100');
  await captureScreen('markets-basket-sheet');
  await pressDialogButton(page, 'Cash');
  await captureScreen('markets-selling-sold');

  await page.getByRole('button', { name: /^Sales \$/ }).click();
  await captureScreen('markets-sale-lines');
  await page.getByRole('button', { name: /^Tenmoku mug, .*Cash/ }).click();
  await captureScreen('markets-sale-editor');
  await getLabelledButton(page, 'Delete sale').click();
  await captureScreen('markets-sale-delete');
});

test('reconciling', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await openEvent(page, 'Spring Makers Fair');
  await getLabelledButton(page, 'Reconcile').click();
  await page.getByLabel('Counted cash').fill('168');
  await page.getByLabel('Card total').fill('90');
  await captureScreen('markets-reconcile');
  await scrollBy(page, 700);
  await captureScreen('markets-reconcile-unsold');
  await getLabelledButton(page, 'Moon jar').click();
  await captureScreen('markets-unsold-menu');
  await getLabelledButton(page, 'Move to…').click();
  await captureScreen('markets-unsold-locations');
  await pressDialogButton(page, 'Close');
  await getLabelledButton(page, 'Celadon mug').click();
  await getLabelledButton(page, 'Record a forgotten sale').click();
  await captureScreen('markets-unsold-count');
  await getLabelledButton(page, 'Sold 2').click();
  await captureScreen('markets-record-sale');
  await getLabelledButton(page, 'Event').click();
  await captureScreen('markets-record-sale-event');
  await page.getByRole('radio', { name: 'No event' }).click();
  await captureScreen('markets-record-sale-no-event');
  await getLabelledButton(page, 'Close').click();

  await getLabelledButton(page, 'Close event').click();
  await captureScreen('markets-close-dialog');
  await pressDialogButton(page, 'Close event');
  await expect(page.getByText('Event closed')).toBeVisible();
  await captureScreen('markets-summary');
  await getLabelledButton(page, 'Done').click();
  await captureScreen('markets-closed-sales');
  await getLabelledButton(page, 'Spoon rest').click();
  await captureScreen('markets-sale-locked');
  await getLabelledButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Stock' }).click();
  await captureScreen('markets-closed-stock');
});

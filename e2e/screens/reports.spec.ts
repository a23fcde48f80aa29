import { expect, type Locator, type Page } from '@playwright/test';
import { insertEvent, insertStock } from '../../test/builders/markets';
import { insertSales } from '../../test/builders/sales';
import { createTestContext } from '../../test/testContext';
import { createTestPlatform, TEST_LOCALE } from '../../test/testPlatform';
import { getLabelledButton } from '../support/controls';
import { openEvent } from '../support/markets';
import { test } from '../support/test';

const LONG_NAME = 'The Twenty-Seventh Annual North Coast Wood-Fired Ceramics Festival';

async function openSalesHistory(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Market' }).click();
  await getLabelledButton(page, 'Sales History').click();
}

async function openDocuments(page: Page, eventName: string): Promise<void> {
  await openEvent(page, eventName);
  await page.getByRole('tab', { name: 'Documents' }).click();
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

test('sales history and its filters', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await openSalesHistory(page);
  await expect(page.getByText('By event')).toBeVisible();
  await captureScreen('reports-history');
  await scrollToTop(page.getByText('Best sellers'));
  await captureScreen('reports-history-best-sellers');
  await scrollToTop(page.getByRole('heading', { name: 'March 2026' }));
  await captureScreen('reports-history-list');

  await getLabelledButton(page, 'Event').click();
  await captureScreen('reports-history-events');
  await page.getByRole('radio', { name: 'Harvest Fair' }).click();
  await captureScreen('reports-history-one-event');
  await getLabelledButton(page, 'Dates').click();
  await captureScreen('reports-history-dates');
  await page.getByRole('radio', { name: 'Choose dates…' }).click();
  await captureScreen('reports-history-custom-dates');
  await getLabelledButton(page, 'Show sales').click();
  await expect(page.getByText('No sales match')).toBeVisible();
  await captureScreen('reports-history-no-matches');

  await app.setFault('failReads');
  await getLabelledButton(page, 'Show all sales').click();
  await expect(getLabelledButton(page, 'Retry')).toBeVisible();
  await captureScreen('reports-history-failed');
});

test('ten years of sales in yen', async ({ app, page, captureScreen }) => {
  const locale = { ...TEST_LOCALE, currencyCode: 'JPY' };
  const context = await createTestContext(createTestPlatform({ locale }));
  for (let year = 2016; year <= 2025; year += 1) {
    const eventId = await insertEvent(context, { name: LONG_NAME, date: `${year}-05-01` });
    const sales = ['01', '03', '05', '08', '09', '11', '12'].map((month, index) => ({
      eventId,
      localDate: `${year}-${month}-01`,
      price: 24_000 * (1 + ((year + index * 5) % 9)),
    }));
    await insertSales(context, sales);
  }
  await app.openFiles(context.device.files);
  await openSalesHistory(page);
  await expect(page.getByLabel('December 2025')).toBeInViewport();
  await captureScreen('reports-history-ten-years');
  await page.getByLabel('November 2024').scrollIntoViewIfNeeded();
  await captureScreen('reports-history-ten-years-scrolled');
  await page.getByRole('tab', { name: 'Years' }).click();
  await captureScreen('reports-history-ten-years-by-year');
});

test('the largest amounts', async ({ app, page, captureScreen }) => {
  const context = await createTestContext();
  await insertSales(context, [
    { localDate: '2026-01-05', price: 9_999_999_900 },
    { localDate: '2026-01-06', price: 9_999_999_850 },
    { localDate: '2026-02-01', price: 0 },
    { localDate: '2026-03-01', price: 50 },
  ]);
  await app.openFiles(context.device.files);
  await openSalesHistory(page);
  await expect(page.getByText('By event')).toBeVisible();
  await captureScreen('reports-history-large-amounts');
});

test('documents', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await openDocuments(page, 'Spring Makers Fair');
  await expect(getLabelledButton(page, 'Share packing list')).toBeVisible();
  await captureScreen('reports-documents');
  await app.setFault('failWrites');
  await getLabelledButton(page, 'Share packing list').click();
  await page.getByText(/^The PDF couldn’t be made/).scrollIntoViewIfNeeded();
  await captureScreen('reports-documents-pdf-failed');
  await app.setFault('failReads');
  await getLabelledButton(page, 'Share packing list').click();
  await expect(getLabelledButton(page, 'Retry')).toBeVisible();
  await captureScreen('reports-documents-failed');
});

test('a studio with no sales', async ({ app, page, captureScreen }) => {
  const context = await createTestContext();
  await insertEvent(context);
  const eventId = await insertEvent(context, { name: LONG_NAME });
  await insertStock(context, eventId, { name: LONG_NAME, price: null });
  await app.openFiles(context.device.files);
  await openSalesHistory(page);
  await expect(page.getByText('No sales yet')).toBeVisible();
  await captureScreen('reports-history-empty');

  await getLabelledButton(page, 'Back').click();
  await openDocuments(page, 'Spring Fair');
  await expect(page.getByText('Nothing to print yet')).toBeVisible();
  await captureScreen('reports-documents-empty');

  await getLabelledButton(page, 'Back').click();
  await openDocuments(page, LONG_NAME);
  await expect(getLabelledButton(page, 'Share packing list')).toBeVisible();
  await captureScreen('reports-documents-unpriced');
});

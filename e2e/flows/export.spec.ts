import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import Papa from 'papaparse';
import { getLabelledButton } from '../support/controls';
import { openEvent } from '../support/markets';
import { test } from '../support/test';

async function downloadCsv(page: Page, buttonName: string): Promise<Record<string, string>[]> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getLabelledButton(page, buttonName).click(),
  ]);
  const text = readFileSync(await download.path(), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test('Settings exports the inventory', async ({ app, page }) => {
  await app.open({ sample: true });
  await getLabelledButton(page, 'Settings').click();

  const rows = await downloadCsv(page, 'Export inventory');

  expect(rows.find(row => row.name === 'Tenmoku mug')).toMatchObject({ stage: 'Finished' });
});

test('Sales History exports the sales of the chosen event', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Market' }).click();
  await getLabelledButton(page, 'Sales History').click();
  await getLabelledButton(page, 'Event').click();
  await page.getByRole('radio', { name: 'Harvest Fair' }).click();
  await expect(getLabelledButton(page, 'Event, Harvest Fair')).toBeVisible();

  const rows = await downloadCsv(page, 'Export these sales');

  expect(new Set(rows.map(row => row.event))).toEqual(new Set(['Harvest Fair']));
});

for (const title of ['packing list', 'price cards']) {
  test(`the PDF of the ${title} has as many pages as its footers say`, async ({ app, page }) => {
    await app.open({ sample: true });
    await openEvent(page, 'Spring Makers Fair');
    await page.getByRole('tab', { name: 'Documents' }).click();
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      getLabelledButton(page, `Share ${title}`).click(),
    ]);
    await expect(popup.getByText(/^Page 1 of/)).toBeVisible();

    const pdf = await popup.pdf({ preferCSSPageSize: true });

    const pageCount = await popup.locator('footer').count();
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pageCount);
  });
}

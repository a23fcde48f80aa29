import { expect, type Page } from '@playwright/test';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { createTestPlatform, TEST_LOCALE } from '../../test/testPlatform';
import { getButton } from '../support/controls';
import { TEST_START_TIME } from '../../test/time';
import { test } from '../support/test';

const LONG_NAME = 'Wood-fired tea bowl with a shino glaze and finger marks, second of the pair';

async function openPiece(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await page.getByRole('textbox', { name: /^Search/ }).fill(name);
  await getButton(page, new RegExp(`^${name}, No`))
    .first()
    .click();
  await expect(getButton(page, 'Edit piece')).toBeVisible();
}

test('piece editor', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await getButton(page, 'New piece').click();
  await expect(getButton(page, 'Save piece')).toBeVisible();
  await captureScreen('pieces-editor-empty');

  await page.getByLabel('Price').fill('12.3.4');
  await page.getByLabel('How many').fill('501');
  await getButton(page, 'Save piece').click();
  await page.getByText('Enter a whole number').scrollIntoViewIfNeeded();
  await captureScreen('pieces-editor-invalid');

  await page.getByLabel('Price').fill('38.00');
  await page.getByLabel('How many').fill('12');
  await page.getByLabel('Name', { exact: true }).fill('Breakfast mug');
  await page.getByRole('radio', { name: 'Wet' }).click();
  await getButton(page, /^Clay body/).click();
  await captureScreen('pieces-editor-clay-sheet');
  await page.getByRole('radio', { name: 'Speckled buff' }).click();
  await getButton(page, /^Location/).click();
  await page.getByRole('radio', { name: 'Damp box' }).click();
  await getButton(page, /^Tags/).click();
  await page.getByRole('checkbox', { name: 'mugs' }).click();
  await captureScreen('pieces-editor-tags-sheet');
  await getButton(page, 'Done').click();
  await app.chooseFiles(getButton(page, 'Library'), ['package.json']);
  await page.getByText('1 photo couldn’t be added').scrollIntoViewIfNeeded();
  await captureScreen('pieces-editor-import-failed');
  await app.choosePhotos(getButton(page, 'Library'), ['mug-wet']);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await captureScreen('pieces-editor-filled');

  await app.setFault('denyPermissions');
  await app.setFault('failWrites');
  await getButton(page, 'Camera').click();
  await getButton(page, 'Save 12 pieces').click();
  await expect(page.getByText(/^That couldn’t be saved/)).toBeVisible();
  await captureScreen('pieces-editor-denied-and-failed');

  await getButton(page, 'Discard draft').click();
  await captureScreen('pieces-editor-discard');
  await getButton(page, 'Keep editing').click();

  await app.setFault('failWrites', false);
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, /^Draft, Lidded jar idea/).scrollIntoViewIfNeeded();
  await page.clock.fastForward(5000);
  await captureScreen('pieces-drafts');
});

test('piece detail and journal', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await openPiece(page, 'Tenmoku mug');
  await captureScreen('pieces-detail');

  await getButton(page, 'View photo 1 of 3').click();
  await captureScreen('pieces-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'More actions').click();
  await captureScreen('pieces-detail-menu');
  await getButton(page, 'Delete piece').click();
  await captureScreen('pieces-detail-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Edit piece').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await captureScreen('pieces-editor-edit');
  await getButton(page, 'Photo 2 of 3').click();
  await captureScreen('pieces-editor-photo-menu');
  await getButton(page, 'Make cover').click();
  await getButton(page, 'Close').click();
  await page.clock.fastForward(5000);
  await getButton(page, 'Continue editing').scrollIntoViewIfNeeded();
  await captureScreen('pieces-detail-unsaved-edit');

  const journalHeading = page.getByRole('heading', { name: 'Journal' });
  await journalHeading.evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await captureScreen('pieces-detail-scrolled');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
  await captureScreen('pieces-journal');

  await getButton(page, /^Edit entry, Photo/).click();
  await expect(getButton(page, 'Delete entry')).toBeVisible();
  await captureScreen('pieces-entry-edit');
  await getButton(page, 'Delete entry').click();
  await captureScreen('pieces-entry-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Add entry').click();
  await getButton(page, 'Save entry').click();
  await captureScreen('pieces-entry-empty');
});

test('piece detail variations', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await openPiece(page, 'Side-handle teapot');
  await captureScreen('pieces-detail-no-photo');

  await getButton(page, 'Edit piece').click();
  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await page.getByLabel('Price').fill('99999998.50');
  await page.getByRole('radio', { name: 'Wet' }).click();
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Move to Leather hard')).toBeVisible();
  await page.clock.fastForward(5000);
  await captureScreen('pieces-detail-long-name');
  await getButton(page, 'Back').click();

  await openPiece(page, 'Espresso cup');
  await captureScreen('pieces-detail-batch');
  await getButton(page, 'Back').click();

  await app.setFault('failReads');
  await getButton(page, /^Espresso cup, No/)
    .first()
    .click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('pieces-detail-failed');
});

test('yen, in a studio with no clay bodies', async ({ app, page, captureScreen }) => {
  const locale = { ...TEST_LOCALE, currencyCode: 'JPY' };
  const context = await createTestContext(createTestPlatform({ locale }));
  const finishedToday = { stageName: 'Finished', createdAt: TEST_START_TIME };
  await insertPiece(context, { ...finishedToday, name: 'Yunomi', price: 4800 });
  await insertPiece(context, { ...finishedToday, name: 'Chawan', price: 1_250_000 });
  await app.openFiles(context.device.files);
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await expect(page.getByText('¥1,250,000')).toBeVisible();
  await captureScreen('grid-yen');

  await openPiece(page, 'Chawan');
  await captureScreen('pieces-detail-yen');
  await getButton(page, 'Edit piece').click();
  await page.getByLabel('Price').fill('4800.50');
  await getButton(page, 'Save changes').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('pieces-editor-yen');

  await getButton(page, /^Clay body/).click();
  await expect(page.getByText(/^No clay bodies yet/)).toBeVisible();
  await captureScreen('pieces-editor-clay-sheet-empty');
});

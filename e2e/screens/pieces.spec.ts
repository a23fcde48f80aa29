import { expect, type Locator, type Page } from '@playwright/test';
import { test } from '../support/test';

const LONG_NAME = 'Wood-fired tea bowl with a shino glaze and finger marks, second of the pair';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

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
  await getButton(page, 'Done').click();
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

  const journalHeading = page.getByRole('heading', { name: 'Journal' });
  await journalHeading.evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await captureScreen('pieces-detail-scrolled');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
  await captureScreen('pieces-journal');

  await getButton(page, /^Edit entry, Photo/).click();
  await expect(getButton(page, 'Delete entry')).toBeVisible();
  await captureScreen('pieces-entry-edit');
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

import { expect } from '@playwright/test';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { getTopButton } from '../support/controls';
import { test } from '../support/test';

test('settings, currency and about', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await getTopButton(page, 'Settings').click();
  await expect(page.getByText('Clay bodies')).toBeVisible();
  await captureScreen('settings');

  await getTopButton(page, /^Currency/).click();
  await expect(page.getByRole('radio', { name: 'US dollar' })).toBeChecked();
  await captureScreen('settings-currency');
  await page.getByRole('textbox', { name: 'Search' }).fill('shells');
  await expect(page.getByText('Nothing matches “shells”.')).toBeVisible();
  await captureScreen('settings-currency-no-matches');
  await getTopButton(page, 'Close').click();

  await page.getByText('About Wareboard').scrollIntoViewIfNeeded();
  await captureScreen('settings-scrolled');

  await getTopButton(page, /^About Wareboard/).click();
  await captureScreen('settings-about');
  await getTopButton(page, 'Open-source licences').click();
  await captureScreen('settings-licences');
  await getTopButton(page, /^glazecalc-catalog/).click();
  await captureScreen('settings-licence-text');
});

test('stages', async ({ app, page, captureScreen }) => {
  await app.open();
  await getTopButton(page, 'Settings').click();
  await getTopButton(page, /^Stages/).click();
  await captureScreen('settings-stages');

  await getTopButton(page, 'Edit Dry').click();
  await captureScreen('settings-stage-firing-role');
  await getTopButton(page, 'Close').click();

  await getTopButton(page, 'Edit Finished').click();
  await getTopButton(page, 'Delete stage').click();
  await captureScreen('settings-stage-delete');
  await getTopButton(page, 'Delete').click();
  await expect(page.getByText(/only stage of its kind/)).toBeVisible();
  await captureScreen('settings-stage-refused');
});

test('clay bodies', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await getTopButton(page, 'Settings').click();
  await getTopButton(page, /^Clay bodies/).click();
  await expect(page.getByText('Porcelain')).toBeVisible();
  await captureScreen('settings-clay-bodies');

  await getTopButton(page, /^Porcelain/).click();
  await captureScreen('settings-clay-body-editor');
  await getTopButton(page, 'Delete clay body').click();
  await captureScreen('settings-clay-body-delete');
});

test('empty, failed and refused states', async ({ app, page, captureScreen }) => {
  const context = await createTestContext();
  await insertPiece(context, { name: 'Jug', price: 3850 });
  await app.openFiles(context.device.files);
  await getTopButton(page, 'Settings').click();
  await getTopButton(page, /^Locations/).click();
  await expect(page.getByText('No locations yet')).toBeVisible();
  await captureScreen('settings-locations-empty');

  await getTopButton(page, 'Add a location').click();
  await getTopButton(page, 'Save location').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen('settings-location-invalid');
  await getTopButton(page, 'Close').click();
  await getTopButton(page, 'Back').click();

  await getTopButton(page, /^Currency/).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('yen');
  await page.getByRole('radio', { name: 'Japanese yen' }).click();
  await expect(page.getByText(/^JPY has fewer decimals/)).toBeVisible();
  await captureScreen('settings-currency-refused');
  await page.clock.fastForward(10_000);

  await app.setFault('failReads');
  await getTopButton(page, /^Tags/).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('settings-tags-failed');
});

import { expect, type Page } from '@playwright/test';
import { test } from '../support/test';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('settings, currency and about', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await pressButton(page, 'Settings');
  await expect(page.getByText('Clay bodies')).toBeVisible();
  await captureScreen('settings');

  await pressButton(page, /^Currency/);
  await expect(page.getByRole('radio', { name: 'US dollar' })).toBeChecked();
  await captureScreen('settings-currency');
  await page.getByRole('textbox', { name: 'Search' }).fill('shells');
  await expect(page.getByText('Nothing matches “shells”.')).toBeVisible();
  await captureScreen('settings-currency-no-matches');
  await pressButton(page, 'Close');

  await page.getByText('About Wareboard').scrollIntoViewIfNeeded();
  await captureScreen('settings-scrolled');

  await pressButton(page, /^About Wareboard/);
  await captureScreen('settings-about');
  await pressButton(page, 'Open-source licences');
  await captureScreen('settings-licences');
  await pressButton(page, /^glazecalc-catalog/);
  await captureScreen('settings-licence-text');
});

test('stages', async ({ app, page, captureScreen }) => {
  await app.open();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Stages/);
  await captureScreen('settings-stages');

  await pressButton(page, 'Edit Dry');
  await captureScreen('settings-stage-firing-role');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit Finished');
  await pressButton(page, 'Delete stage');
  await captureScreen('settings-stage-delete');
  await pressButton(page, 'Delete');
  await expect(page.getByText(/only stage of its kind/)).toBeVisible();
  await captureScreen('settings-stage-refused');
});

test('clay bodies', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Clay bodies/);
  await expect(page.getByText('Porcelain')).toBeVisible();
  await captureScreen('settings-clay-bodies');

  await pressButton(page, /^Porcelain/);
  await captureScreen('settings-clay-body-editor');
  await pressButton(page, 'Delete clay body');
  await captureScreen('settings-clay-body-delete');
});

test('empty and failed lists', async ({ app, page, captureScreen }) => {
  await app.open();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Locations/);
  await expect(page.getByText('No locations yet')).toBeVisible();
  await captureScreen('settings-locations-empty');

  await pressButton(page, 'Add a location');
  await pressButton(page, 'Save location');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen('settings-location-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await app.setFault('failReads');
  await pressButton(page, /^Tags/);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('settings-tags-failed');
});

import { expect } from '@playwright/test';
import { test } from '../support/test';

test('no firings', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.getByRole('button', { name: 'Firings' }).click();
  await expect(page.getByText('No firings yet')).toBeVisible();
  await captureScreen('firings-empty');

  await page.getByRole('button', { name: 'Load the kiln' }).click();
  await page.getByRole('button', { name: /^Choose pieces/ }).click();
  await expect(page.getByText('Nothing ready to fire')).toBeVisible();
  await captureScreen('firing-picker-empty');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Cone' }).fill('Overnight in the sawdust pit, no cones');
  await app.setFault('failWrites');
  await page.getByRole('button', { name: 'Save firing' }).click();
  await expect(page.getByText(/couldn’t be saved/)).toBeVisible();
  await captureScreen('firing-editor-failed');

  await app.setFault('failWrites', false);
  await page.getByRole('button', { name: 'Save firing' }).click();
  await expect(page.getByText('No pieces in this firing.')).toBeVisible();
  await captureScreen('firing-detail-empty');

  await page.getByRole('button', { name: 'Delete firing' }).click();
  await expect(page.getByText('Delete this firing?')).toBeVisible();
  await captureScreen('firing-delete');
});

test('loading and unloading', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await page.getByRole('button', { name: 'Firings', exact: true }).click();
  await expect(page.getByText(/1 lost$/)).toBeVisible();
  await captureScreen('firings');

  await page.getByRole('button', { name: /1 lost$/ }).click();
  await expect(page.getByText(/^Body reduction/)).toBeVisible();
  await page
    .getByRole('heading', { name: 'Test tiles' })
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen('firing-detail-tiles');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'New firing' }).click();
  await expect(page.getByRole('button', { name: 'Add all 4 dry pieces' })).toBeVisible();
  await captureScreen('firing-editor-new');

  await page.getByRole('button', { name: /^Choose pieces/ }).click();
  for (const name of [/^Tall mug/, /^Stem vase/, /^Large moon jar/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen('firing-picker');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Glaze' }).click();
  await page.getByRole('textbox', { name: 'Cone' }).fill('11');
  await expect(page.getByText(/^Too hot for 6 pieces in Speckled buff/)).toBeVisible();
  await captureScreen('firing-editor-warning');

  await page.getByRole('radio', { name: 'Reduction' }).click();
  await page.getByRole('button', { name: 'Save firing' }).click();
  await expect(page.getByRole('button', { name: 'Unload the kiln' })).toBeVisible();
  await captureScreen('firing-detail-loaded');

  await page.getByRole('button', { name: 'Unload the kiln' }).click();
  await page.getByRole('button', { name: 'Tall mug, 6 pieces, Good' }).click();
  await expect(page.getByRole('radio', { name: 'Cracked' })).toBeVisible();
  await captureScreen('firing-unload-result');

  await page.getByRole('radio', { name: 'Bloated' }).click();
  await page.getByRole('button', { name: 'Stem vase, 4 pieces, Good' }).click();
  await page
    .getByRole('button', { name: /^Needs a refire/ })
    .last()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('firing-unload');

  await app.setFault('failWrites');
  await page.getByRole('button', { name: 'Unload 11 pieces' }).click();
  await expect(page.getByText(/couldn’t be saved/)).toBeVisible();
  await captureScreen('firing-unload-failed');

  await app.setFault('failWrites', false);
  await page.getByRole('button', { name: 'Unload 11 pieces' }).click();
  await expect(page.getByText('Unloaded', { exact: true })).toBeVisible();
  await captureScreen('firing-detail-unloaded');
});

test('linking a piece', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await page.getByRole('button', { name: /^Trim the ramen bowls/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Link to a firing' }).click();
  const loadedFiring = page.getByRole('radio', { name: /Yesterday/ });
  await expect(loadedFiring).toBeVisible();
  await captureScreen('firing-link');

  await loadedFiring.click();
  await expect(page.getByText(/Too hot for 1 piece in Red stoneware/)).toBeVisible();
  await page.getByRole('heading', { name: 'Checks' }).evaluate(heading => heading.scrollIntoView());
  await captureScreen('firing-link-warning');
});

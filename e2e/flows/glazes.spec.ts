import { expect } from '@playwright/test';
import { test } from '../support/test';

test('a glaze is written down, weighed out and tested', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Glaze Lab' }).click();
  await page.getByRole('button', { name: 'Add a recipe' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Leach celadon');
  await page.getByRole('button', { name: 'Paste a recipe' }).click();
  await page.getByLabel('Recipe text').fill('Potash feldspar 40\nSilica 30\nWhiting 20\nKaolin 10');
  await page.getByRole('button', { name: 'Read recipe' }).click();
  await page.getByRole('button', { name: 'Use this recipe' }).click();
  await page.getByRole('button', { name: 'Add an addition' }).click();
  await page.getByLabel('Addition 1', { exact: true }).fill('Red iron oxide');
  await page.getByLabel('Addition 1 percent').fill('1,5');
  await page.getByRole('button', { name: 'Save recipe' }).click();

  await page.getByRole('radio', { name: '5 kg' }).click();
  await page.getByRole('checkbox', { name: 'Red iron oxide, 1.5%, 75 g' }).click();
  await page.getByRole('button', { name: 'Add tile' }).click();
  await app.choosePhotos(page.getByRole('button', { name: 'Library' }), ['tile-celadon']);
  await page.getByRole('radio', { name: '5 of 5' }).click();
  await page.getByRole('button', { name: 'Save tile' }).click();
  await expect(page.getByText('Test tile saved')).toBeVisible();

  await app.relaunch();
  await page.getByRole('tab', { name: 'Glaze Lab' }).click();
  await page.getByRole('button', { name: /^Leach celadon.*Rated 5 of 5/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Red iron oxide, 1.5%, 75 g' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'v1 · latest, locked' })).toBeVisible();
});

test('a batch is glazed at once, and its glaze lists it', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await page.getByLabel('Search name, notes or tags').fill('tall mug');
  await page.getByRole('button', { name: 'Select pieces' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Glaze selection' }).click();
  await page.getByRole('checkbox', { name: 'Blue Rutile' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Stop selecting' }).click();

  await page.getByRole('tab', { name: 'Glaze Lab' }).click();
  await page.getByRole('button', { name: /^Blue Rutile/ }).click();
  await page.getByRole('button', { name: 'On 6 pieces' }).click();
  await page.getByRole('button', { name: /^Tall mug, 6 pieces/ }).click();
  await expect(page.getByRole('button', { name: 'Glaze, Blue Rutile' })).toBeVisible();
});

import type { Page } from '@playwright/test';
import { getButton } from '../support/controls';
import { test } from '../support/test';

const WEIGHED_RECIPE = `Harbour green, bucket batch
Cone 10 reduction
Mahavir potash feldspar from the old supplier\t3,800 g
Silica 325 mesh\t2,700 g
Whiting\t2,100 g
EPK\t1,400 g
Add: Copper carbonate\t150 g
Dip for three seconds.`;

async function openChemistry(page: Page, recipeName: string): Promise<void> {
  await page.getByLabel('Search name or material').fill(recipeName);
  await getButton(page, new RegExp(`^${recipeName}, Cone`)).click();
  await page.getByRole('tab', { name: 'Chemistry' }).click();
  await page.getByText('Analyses used').waitFor();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate(element => element.scrollIntoView());
}

test('chemistry', async ({ app, page, captureScreen }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Glaze Lab' }).click();
  await openChemistry(page, 'Tenmoku');
  await captureScreen('chemistry-formula');
  await scrollToText(page, 'Unity formula');
  await captureScreen('chemistry-oxides');
  await scrollToText(page, 'Stull chart');
  await captureScreen('chemistry-chart');
  await getButton(page, 'Back').click();

  await openChemistry(page, 'Matte black');
  await captureScreen('chemistry-left-out');
  await getButton(page, 'Back').click();

  await openChemistry(page, 'Ash green');
  await captureScreen('chemistry-unknown');
  await getButton(page, 'Match Wood ash').click();
  await page.getByRole('radio', { name: 'Bone Ash' }).click();
  await getButton(page, /^Wood ash, Your match/).click();
  await captureScreen('chemistry-match');
});

test('pasting', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Glaze Lab' }).click();
  await getButton(page, 'Add to the Glaze Lab').click();
  await getButton(page, 'New recipe').click();
  await getButton(page, 'Paste a recipe').click();
  await captureScreen('chemistry-paste-empty');

  await page.getByLabel('Recipe text').fill('Custer 60\nSilica 40\nRutile 3-5');
  await getButton(page, 'Read recipe').click();
  await captureScreen('chemistry-paste-refused');

  await page.getByLabel('Recipe text').fill(WEIGHED_RECIPE);
  await getButton(page, 'Read recipe').click();
  await captureScreen('chemistry-paste-weights');

  await getButton(page, 'Edit text').click();
  await page.getByLabel('Recipe text').fill('Liner\nCuster 60\nSilica 40\nRutile 3\nBentonite 2');
  await getButton(page, 'Read recipe').click();
  await scrollToText(page, 'Not read as materials');
  await captureScreen('chemistry-paste-additions');

  await getButton(page, 'Edit text').click();
  await page.getByLabel('Recipe text').fill('Alumina hydrate 100');
  await getButton(page, 'Read recipe').click();
  await getButton(page, 'Use this recipe').click();
  await page.getByLabel('Name', { exact: true }).fill('Kiln wash');
  await getButton(page, 'Save recipe').click();
  await page.getByRole('tab', { name: 'Chemistry' }).click();
  await captureScreen('chemistry-no-flux');
});

import { expect } from '@playwright/test';
import { test } from '../support/test';

test('a piece with a real photo, clay body and tag is in the grid after a reload', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await page.getByRole('button', { name: 'New piece' }).click();
  await app.choosePhotos(page.getByRole('button', { name: 'Library' }), ['mug-celadon']);
  await page.getByLabel('Name', { exact: true }).fill('Celadon mug');
  await page.getByRole('button', { name: /^Clay body/ }).click();
  await page.getByRole('dialog').getByLabel('Search or add').fill('Porcelain');
  await page.getByRole('button', { name: 'Add “Porcelain”' }).click();
  await page.getByRole('button', { name: /^Tags/ }).click();
  await page.getByRole('dialog').getByLabel('Search or add').fill('mugs');
  await page.getByRole('button', { name: 'Add “mugs”' }).click();
  await expect(page.getByRole('checkbox', { name: 'mugs' })).toBeChecked();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save piece' }).click();
  await expect(page.getByText('Celadon mug saved')).toBeVisible();

  await app.relaunch();
  await page.getByRole('tab', { name: 'Pieces' }).click();

  const tile = page.getByRole('button', { name: 'Celadon mug, No. 1, Idea' });
  await expect
    .poll(() => tile.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  await tile.click();
  await expect(page.getByText('Porcelain')).toBeVisible();
  await expect(page.getByText('No. 1 · mugs')).toBeVisible();
});

test('24 mugs are made with one form', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Pieces' }).click();

  await page.getByRole('button', { name: 'New piece' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Mug');
  await page.getByLabel('How many').fill('24');
  await page.getByRole('button', { name: 'Save 24 pieces' }).click();

  await expect(page.getByText('24 pieces', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mug, No. 24, Idea' })).toBeVisible();
});

test('a batch moves on from its card on Today', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('button', { name: /^Breakfast mug, 12 pieces, Wet/ }).click();

  await page.getByRole('button', { name: 'Move to Leather hard' }).click();
  await page.getByRole('button', { name: 'Move all 12' }).click();

  await expect(page.getByText('12 pieces moved to Leather hard')).toBeVisible();
});

test('one photo becomes the cover of a whole batch', async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await page.getByLabel('Search name, notes or tags').fill('breakfast mug');
  await page.getByRole('button', { name: 'Select pieces' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();

  await page.getByRole('button', { name: 'Edit selection' }).click();
  await page.getByRole('button', { name: 'Cover photo' }).click();
  await app.choosePhotos(page.getByRole('button', { name: 'Library' }), ['mug-celadon']);
  await page.getByRole('button', { name: 'Set cover' }).click();

  await expect(page.getByText(/^Cover changed on \d+ pieces$/)).toBeVisible();
});

test('the viewer turns to the next photo on a swipe, and zooms on a double tap', async ({
  app,
  page,
}) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Pieces' }).click();
  await page.getByRole('button', { name: /^Tenmoku mug, No/ }).click();
  await page.getByRole('button', { name: 'View photo 1 of 3' }).click();
  await page.getByRole('dialog').hover();

  await page.mouse.down();
  await page.mouse.move(20, 422, { steps: 8 });
  await page.mouse.up();
  const photo = page.getByRole('img', { name: 'Photo 2 of 3, full screen' });
  await expect(photo).toBeVisible();
  await page.getByRole('dialog').dblclick({ delay: 40 });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});

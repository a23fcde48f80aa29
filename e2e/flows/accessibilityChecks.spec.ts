import { expect, test } from '@playwright/test';
import { listSeriousViolations, listSmallTouchTargets } from '../support/accessibility';

test('the touch target check reports only the control under 44 pt', async ({ page }) => {
  await page.setContent(`
    <div role="button" style="width: 44px; height: 43px">Short</div>
    <div role="button" style="width: 44px; height: 44px">Fits</div>`);

  expect(await listSmallTouchTargets(page)).toEqual(['Short: 44 x 43']);
});

test('the axe check reports a button with no name', async ({ page }) => {
  await page.setContent('<button></button>');

  expect(await listSeriousViolations(page)).toContainEqual(expect.stringMatching(/^button-name/));
});

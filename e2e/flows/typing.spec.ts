import { expect, type Locator, type Page } from '@playwright/test';
import { test } from '../support/test';

// React reports each commit to this hook if it exists when React loads. Bit 1 of `flags` marks a
// component that rendered, and a subtree that did not render keeps its `child`.
const RENDER_RECORDER = `
  window.renderedNames = [];
  function recordRenders(fiber) {
    for (; fiber; fiber = fiber.sibling) {
      if (fiber.flags & 1) window.renderedNames.push(fiber.type?.name);
      if (fiber.child !== fiber.alternate?.child) recordRenders(fiber.child);
    }
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_id, root) => recordRenders(root.current),
  };`;

/** Counts the text fields that a keystroke renders. The first one also marks the form as edited. */
async function countRenderedFields(page: Page, field: Locator): Promise<number> {
  await field.pressSequentially('1');
  await page.clock.runFor(100);
  await page.evaluate('window.renderedNames = []');
  await page.keyboard.type('0');
  const names: string[] = await page.evaluate('window.renderedNames');
  expect(names).not.toContain('FormBody');
  return names.filter(name => name === 'TextField').length;
}

const FORMS = [
  { tabName: 'Pieces', buttonNames: ['New piece'], labels: ['Name', 'Price', 'Notes'] },
  { tabName: 'Today', buttonNames: ['Add', 'New firing'], labels: ['Cone', 'Notes'] },
  { tabName: 'Market', buttonNames: ['New event'], labels: ['Name', 'Stall fee'] },
];

for (const { tabName, buttonNames, labels } of FORMS) {
  test(`typing in “${buttonNames.at(-1)}” renders only its field`, async ({ app, page }) => {
    await page.addInitScript(RENDER_RECORDER);
    await app.open();
    // Runs the maintenance that follows a launch, which refreshes every query.
    await page.clock.runFor(2000);
    await page.getByRole('tab', { name: tabName }).click();
    for (const name of buttonNames)
      await page.getByRole('button', { name, exact: true }).first().click();

    for (const label of labels) {
      const field = page.getByRole('textbox', { name: label }).first();
      expect.soft(await countRenderedFields(page, field), label).toBe(1);
    }
  });
}

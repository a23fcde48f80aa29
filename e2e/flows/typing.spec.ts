import { expect, type Locator, type Page } from '@playwright/test';
import type { PreviewApp } from '../support/previewApp';
import { test } from '../support/test';

// React reports each commit to this hook if it exists when React loads. Bit 1 of `flags` marks a
// component that rendered, and a subtree that did not render keeps its `child`.
const RENDER_RECORDER = `
  window.commits = [];
  function recordRenders(fiber, names) {
    for (; fiber; fiber = fiber.sibling) {
      if (fiber.flags & 1) names.push(fiber.type?.name);
      if (fiber.child !== fiber.alternate?.child) recordRenders(fiber.child, names);
    }
    return names;
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_id, root) => window.commits.push(recordRenders(root.current, [])),
  };`;

async function openTab(app: PreviewApp, page: Page, tabName: string): Promise<void> {
  await page.addInitScript(RENDER_RECORDER);
  await app.open({ sample: true });
  // Runs the maintenance that follows a launch, which refreshes every query.
  await page.clock.runFor(2000);
  await page.getByRole('tab', { name: tabName }).click();
}

/** The components of each commit after a second keystroke. The first marks a form as edited. */
async function recordKeystroke(page: Page, field: Locator): Promise<string[][]> {
  await field.fill('2');
  await page.clock.runFor(100);
  // A field that selects its text on focus would otherwise replace it.
  await field.press('End');
  await page.evaluate('window.commits = []');
  await page.keyboard.type('0');
  return page.evaluate('window.commits');
}

function countTextFields(names: string[]): number {
  return names.filter(name => name === 'TextField').length;
}

const FORMS = [
  { tabName: 'Pieces', buttonNames: ['New piece'], labels: ['Name', 'Price', 'Notes'] },
  { tabName: 'Today', buttonNames: ['Add', 'New firing'], labels: ['Cone', 'Notes'] },
  { tabName: 'Market', buttonNames: ['New event'], labels: ['Name', 'Stall fee'] },
];

for (const { tabName, buttonNames, labels } of FORMS) {
  test(`typing in “${buttonNames.at(-1)}” renders only its field`, async ({ app, page }) => {
    await openTab(app, page, tabName);
    for (const name of buttonNames)
      await page.getByRole('button', { name, exact: true }).first().click();

    for (const label of labels) {
      const field = page.getByRole('textbox', { name: label }).first();
      const names = (await recordKeystroke(page, field)).flat();
      expect.soft(names, label).not.toContain('FormBody');
      expect.soft(countTextFields(names), label).toBe(1);
    }
  });
}

test('typing a quantity updates the save button and renders no other field', async ({
  app,
  page,
}) => {
  await openTab(app, page, 'Pieces');
  await page.getByRole('button', { name: 'New piece', exact: true }).click();

  const commits = await recordKeystroke(page, page.getByRole('textbox', { name: 'How many' }));

  await expect(page.getByRole('button', { name: 'Save 20 pieces' })).toBeVisible();
  expect(countTextFields(commits.flat())).toBe(1);
});

const SEARCHES = [
  { tabName: 'Pieces', label: 'Search name, notes or tags', listName: 'PiecesScreen' },
  { tabName: 'Glaze Lab', label: 'Search name or material', listName: 'RecipeList' },
];

for (const { tabName, label, listName } of SEARCHES) {
  test(`a search in ${tabName} shows a keystroke before it renders the results`, async ({
    app,
    page,
  }) => {
    await openTab(app, page, tabName);

    const commits = await recordKeystroke(page, page.getByLabel(label));

    const firstFieldCommit = commits.find(names => names.includes('SearchField'));
    expect(firstFieldCommit).not.toContain(listName);
    await expect.poll(() => page.evaluate('window.commits.flat()')).toContain(listName);
  });
}

import { expect } from '@playwright/test';
import { getCard, getCenter, getChip, getColumn, TouchDrag } from '../support/boardDrag';
import { test } from '../support/test';

const FINGER_REST_MS = 200;

test.beforeEach(async ({ app, page }) => {
  await app.open({ sample: true });
  await page.getByRole('tab', { name: 'Board' }).tap();
  await getChip(page, 'Leather hard').tap();
  await expect(getColumn(page, 'Leather hard')).toBeInViewport({ ratio: 1 });
});

test('acceptance 4: a touch drag carries a piece to a column that starts off screen', async ({
  page,
}) => {
  const bisquedColumn = getColumn(page, 'Bisqued');
  await expect(bisquedColumn).not.toBeInViewport();

  const drag = await TouchDrag.liftCard(page, getCard(page, 'Leather hard', 'Salad bowl'));
  await drag.moveTo({ x: 350, y: 450 });
  await expect
    .poll(async () => (await getCenter(bisquedColumn)).x, { intervals: [20] })
    .toBeLessThan(350);
  await drag.moveTo({ x: 250, y: 450 });
  // Chromium treats a release in motion as a fling, and the next tap only stops that fling.
  await page.waitForTimeout(FINGER_REST_MS);
  await drag.release();

  await getCard(page, 'Bisqued', 'Salad bowl').tap();
  await expect(page.getByText('Leather hard → Bisqued')).toBeVisible();
});

test('the Board settles on a column after a drag has scrolled it', async ({ page }) => {
  const dryColumn = getColumn(page, 'Dry');
  const restingX = (await getCenter(getColumn(page, 'Leather hard'))).x;
  const drag = await TouchDrag.liftCard(page, getCard(page, 'Leather hard', 'Salad bowl'));
  await drag.moveTo({ x: 350, y: 450 });
  await expect
    .poll(async () => (await getCenter(dryColumn)).x, { intervals: [20] })
    .toBeLessThan(350);

  await drag.release();

  const columns = await page.getByTestId(/^board-column-/).all();
  await expect
    .poll(async () => (await Promise.all(columns.map(getCenter))).map(({ x }) => x))
    .toContain(restingX);
});

test('a stage chip takes a drop', async ({ page }) => {
  const drag = await TouchDrag.liftCard(page, getCard(page, 'Leather hard', 'Salad bowl'));
  await drag.moveTo(await getCenter(getChip(page, 'Dry')));
  await drag.release();

  await expect(page.getByText('Salad bowl moved to Dry')).toBeVisible();
});

test('the chips scroll under a card held at their edge', async ({ page }) => {
  const drag = await TouchDrag.liftCard(page, getCard(page, 'Leather hard', 'Salad bowl'));
  const { y } = await getCenter(getChip(page, 'Dry'));
  await drag.moveTo({ x: 200, y });
  await drag.moveTo({ x: 385, y });
  await expect(getChip(page, 'Failed')).toBeInViewport({ ratio: 1 });
  await drag.release();

  await expect(page.getByText('Salad bowl moved to Failed')).toBeVisible();
});

test('a card released above the chips stays where it was', async ({ page }) => {
  const card = getCard(page, 'Leather hard', 'Salad bowl');
  const drag = await TouchDrag.liftCard(page, card);
  await drag.moveTo({ x: 200, y: 70 });
  await drag.moveTo({ x: 380, y: 70 });
  await drag.release();

  await expect(page.getByTestId('board-drag-preview')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await expect(card).toBeInViewport();
});

test('a drag with a mouse moves the card without opening it', async ({ page }) => {
  await getCard(page, 'Leather hard', 'Salad bowl').hover();
  await page.mouse.down();
  await expect(page.getByTestId('board-drag-preview')).toBeVisible();
  const { x, y } = await getCenter(getChip(page, 'Dry'));
  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Salad bowl moved to Dry')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Work Board' })).toBeVisible();
});

test('the Board keeps its position and shows a move made on another screen', async ({ page }) => {
  await getCard(page, 'Leather hard', 'Salad bowl').tap();
  await page.getByRole('button', { name: 'Change stage' }).tap();
  await page.getByRole('radio', { name: 'Dry', exact: true }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect(getColumn(page, 'Leather hard')).toBeInViewport({ ratio: 1 });
  await expect(getCard(page, 'Dry', 'Salad bowl')).toBeInViewport();
  await expect(getCard(page, 'Leather hard', 'Soup mug')).toBeInViewport();
});

test('React renders nothing while a lifted card follows the finger', async ({ app, page }) => {
  // React reports each commit to this hook if it exists when React loads.
  await page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => window.commitCount++,
    };`);
  const getCommitCount = (): Promise<number> => page.evaluate('window.commitCount');
  await app.relaunch();
  await page.getByRole('tab', { name: 'Board' }).tap();
  const drag = await TouchDrag.liftCard(page, getCard(page, 'Idea', 'Side-handle teapot'));
  // Runs the maintenance that follows a launch, which refreshes every query.
  await page.clock.runFor(2000);
  const initialCommitCount = await getCommitCount();

  for (const y of [600, 300, 650, 350, 500]) await drag.moveTo({ x: 200, y });

  expect(initialCommitCount).toBeGreaterThan(0);
  expect(await getCommitCount()).toBe(initialCommitCount);
});

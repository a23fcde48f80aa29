import { expect, type Page } from '@playwright/test';
import { buildStudio } from '../../bench/studio/buildStudio';
import { STUDIO_SHAPES } from '../../bench/studio/shapes';
import { LARGE_PIECE_COUNT, SMALL_PIECE_COUNT } from '../../bench/targets';
import { getCenter, getChip, getColumn, TouchDrag } from '../support/boardDrag';
import { getLabelledButton } from '../support/controls';
import { openEvent } from '../support/markets';
import { test } from '../support/test';
import { MainThreadTimer } from './mainThreadTimer';

const SAMPLE_COUNT = 5;
const TAB_NAMES = ['Pieces', 'Board', 'Glaze Lab', 'Market', 'Today'];
const PIECE_NAME = /^\S+ (mug|bowl|vase|plate|jar|teapot|cup|planter), /;

async function timeTabSwitches(page: Page, timer: MainThreadTimer, label: string): Promise<void> {
  for (const name of TAB_NAMES) {
    await timer.timeTap(`${label} ${name}`, page.getByRole('tab', { name }));
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
  }
}

async function timeSearchAndDetail(page: Page, timer: MainThreadTimer): Promise<void> {
  const searchField = page.getByLabel('Search name, notes or tags');
  await searchField.fill('');
  await timer.waitUntilIdle();
  await timer.timeAction('Search', () => page.keyboard.insertText('teapot'));
  await timer.timeTap('Open a piece', page.getByRole('button', { name: /teapot, No/ }).first());
  await expect(page.getByRole('button', { name: 'Edit piece' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

async function timeBoardDrop(page: Page, timer: MainThreadTimer): Promise<void> {
  // A single piece, since a batch asks how many to move.
  const card = getColumn(page, 'Idea')
    .getByRole('button', { name: /, No\. \d+/ })
    .first();
  const drag = await TouchDrag.liftCard(page, card);
  await drag.moveTo(await getCenter(getChip(page, 'Wet')));
  await timer.timeAction('Board drop', () => drag.release());
  await expect(page.getByText(/moved to Wet/)).toBeAttached();
}

async function timeSale(page: Page, timer: MainThreadTimer): Promise<void> {
  await page.getByRole('button', { name: PIECE_NAME }).first().tap();
  await timer.timeTap('Sale', getLabelledButton(page, 'Cash'));
  await expect(getLabelledButton(page, 'Undo sale')).toBeVisible();
}

for (const pieceCount of [SMALL_PIECE_COUNT, LARGE_PIECE_COUNT]) {
  test(`times the main actions with ${pieceCount} pieces`, async ({ app, page }) => {
    test.slow();
    const { context, rows } = await buildStudio({
      pieceCount,
      seed: '1',
      shape: STUDIO_SHAPES.typical,
    });
    await context.database.close();
    await page.addInitScript(() => sessionStorage.setItem('isTiming', 'true'));
    await app.openFiles(context.device.files);
    // The daily recovery copy follows a launch. A phone makes it off the JavaScript thread.
    await page.clock.runFor(2000);
    await page.evaluate(() => window.previewApi.flushFiles());
    const timer = await MainThreadTimer.attach(page);
    const repeatSamples = async (timeSample: typeof timeSale) => {
      for (let count = 0; count < SAMPLE_COUNT; count++) await timeSample(page, timer);
    };

    await timeTabSwitches(page, timer, 'First visit to');
    const elementCount = await page.evaluate(() => document.querySelectorAll('*').length);
    await repeatSamples(() => timeTabSwitches(page, timer, 'Switch to'));
    await page.getByRole('tab', { name: 'Pieces' }).tap();
    await repeatSamples(timeSearchAndDetail);
    await page.getByRole('tab', { name: 'Board' }).tap();
    await repeatSamples(timeBoardDrop);
    await openEvent(page, `Market ${rows.marketEvents.length}`);
    await timer.waitUntilIdle();
    await repeatSamples(timeSale);

    console.log(`${pieceCount} pieces, ${elementCount} elements in five tabs. Medians in ms:`);
    console.table(timer.getMediansMs());
  });
}

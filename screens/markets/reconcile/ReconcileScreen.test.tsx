import { screen } from '@testing-library/react-native';
import { createCatalogItem } from '../../../services/catalog/catalogItems';
import { listEventSales } from '../../../services/sales/saleQueries';
import { insertEvent, insertStock, listStockOutcomes } from '../../../test/builders/markets';
import { advanceTime, findDialog, pressDialogButton, pressTwice } from '../../../test/interactions';
import { relaunchApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { fillField, pressButton } from '../../../test/ui/controls';
import { openEvent, renderEvent } from '../../../test/ui/markets';

let context, eventId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await insertEvent(context, { openingFloat: '50' });
  await insertStock(context, eventId, { name: 'Jug', price: 9000 });
});

async function renderReconcile() {
  const app = await renderEvent(context);
  await pressButton(app, 'Reconcile');
  return app;
}

test('90 unsold pieces are returned and the event closed in 3 taps', async () => {
  await insertStock(context, eventId, { pieceCount: 89 });
  const app = await renderEvent(context);
  const initialTapCount = app.getTapCount();

  await pressButton(app, 'Reconcile');
  await pressButton(app, 'Close event');
  await app.user.press(
    (await findDialog()).getByRole('button', { name: 'Close event', includeHiddenElements: true }),
  );

  expect(await screen.findByText('Event closed')).toBeOnTheScreen();
  expect(await listStockOutcomes(context, eventId)).toEqual(Array(90).fill('returned'));
  expect(app.getTapCount() - initialTapCount).toBe(3);
});

test('a surplus equal to an unsold price is recorded as the forgotten sale', async () => {
  const app = await renderReconcile();
  await fillField(app, 'Counted cash', '140');

  await pressButton(app, 'Record it as a cash sale');

  expect(await screen.findByText('Difference $0.00')).toBeOnTheScreen();
  expect(await listEventSales(context.database, eventId)).toMatchObject([{ description: 'Jug' }]);
});

test('a double tap on the forgotten sale reports the sale, not an error', async () => {
  await fillField(await renderReconcile(), 'Counted cash', '140');

  await pressTwice('Record it as a cash sale');

  expect(await screen.findByText('Sold for $90.00')).toBeOnTheScreen();
});

test('the counts survive a restart before the event is closed', async () => {
  const app = await renderReconcile();
  await fillField(app, 'Counted cash', '168,5');
  await advanceTime(0);

  const relaunchedApp = await relaunchApp(app.platform);
  await openEvent(relaunchedApp);
  await pressButton(relaunchedApp, 'Reconcile');

  expect(await screen.findByLabelText('Counted cash')).toHaveDisplayValue('168.50');
});

test('leaving asks nothing once the counts are stored', async () => {
  const app = await renderReconcile();
  await fillField(app, 'Counted cash', '168');
  await advanceTime(100);

  await pressButton(app, 'Back');

  expect(screen.queryByLabelText('Counted cash')).not.toBeOnTheScreen();
});

test('leaving asks first if the counts could not be stored', async () => {
  const app = await renderReconcile();
  app.device.sqlDriver.shouldFailWrites = true;
  await fillField(app, 'Counted cash', '168');

  await pressButton(app, 'Back');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Counted cash')).toHaveDisplayValue('168');
});

test('all unsold stock is moved to one location', async () => {
  await createCatalogItem(context, { kind: 'locations', name: 'Gallery' });
  const app = await renderReconcile();

  await pressButton(app, 'Move all to…');
  await app.user.press(await screen.findByRole('radio', { name: 'Gallery' }));

  expect(await screen.findByText('No. 1 · Returned to Gallery')).toBeOnTheScreen();
});

test('a piece marked as broken shows as failed', async () => {
  const app = await renderReconcile();

  await pressButton(app, 'Jug');
  await pressButton(app, 'Mark as broken');

  expect(await screen.findByText('No. 1 · Failed')).toBeOnTheScreen();
});

test('a bad count names its cause and blocks closing', async () => {
  const app = await renderReconcile();

  await fillField(app, 'Card total', '12.3.4');

  expect(screen.getByText(/This isn’t a number/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Close event' })).toBeDisabled();
});

test('a failed close says so and keeps the counts', async () => {
  const app = await renderReconcile();
  await fillField(app, 'Counted cash', '48');
  app.device.sqlDriver.shouldFailWrites = true;

  await pressButton(app, 'Close event');
  await pressDialogButton('Close event');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Counted cash')).toHaveDisplayValue('48');
});

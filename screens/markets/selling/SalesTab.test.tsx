import { fireEvent, screen } from '@testing-library/react-native';
import { listEventSales } from '../../../services/sales/saleQueries';
import { insertEvent, insertStock, sellPieces } from '../../../test/builders/markets';
import { getStageName, insertPiece } from '../../../test/builders/pieces';
import { advanceTime, pressDialogButton } from '../../../test/interactions';
import { relaunchApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { fillField, pressButton } from '../../../test/ui/controls';
import { openEvent, renderEvent } from '../../../test/ui/markets';

let context, eventId, mugIds;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await insertEvent(context);
  mugIds = await insertStock(context, eventId, { name: 'Mug', price: 3200, pieceCount: 4 });
  await insertStock(context, eventId, { name: 'Bowl', price: 4500 });
});

async function listSalesAfterPayment() {
  await screen.findByRole('button', { name: 'Undo sale' });
  return listEventSales(context.database, eventId);
}

test('one piece is sold in 2 taps', async () => {
  const app = await renderEvent(context);
  const initialTapCount = app.getTapCount();

  await pressButton(app, 'Bowl');
  await pressButton(app, 'Card');

  expect(await listSalesAfterPayment()).toMatchObject([{ price: 4500, method: 'card' }]);
  expect(app.getTapCount() - initialTapCount).toBe(2);
});

test('three pieces, two of them from a batch, are sold in 4 taps', async () => {
  const app = await renderEvent(context);
  const initialTapCount = app.getTapCount();

  for (const name of ['Mug', 'Mug', 'Bowl', 'Cash']) await pressButton(app, name);

  expect(await listSalesAfterPayment()).toHaveLength(3);
  expect(app.getTapCount() - initialTapCount).toBe(4);
});

test('a double tap on a payment button records one sale, with one haptic', async () => {
  const app = await renderEvent(context);
  await pressButton(app, 'Bowl');
  const cashButton = screen.getByRole('button', { name: 'Cash' });

  fireEvent.press(cashButton);
  fireEvent.press(cashButton);

  expect(await listSalesAfterPayment()).toHaveLength(1);
  expect(app.device.haptics.effects).toEqual(['success']);
});

test('Undo removes the sale and puts its items back in the basket', async () => {
  const app = await renderEvent(context);
  await pressButton(app, 'Bowl');
  await pressButton(app, 'Cash');

  await pressButton(app, 'Undo sale');

  expect(await screen.findByRole('button', { name: 'Basket, 1 item, $45.00' })).toBeOnTheScreen();
  expect(await listEventSales(context.database, eventId)).toEqual([]);
});

test('the change due is worked out from the adjusted total', async () => {
  const app = await renderEvent(context);
  await pressButton(app, 'Bowl');
  await pressButton(app, 'Basket');

  await fillField(app, 'Total', '42,50');
  await fillField(app, 'Cash given', '50');

  expect(screen.getByText('Change due')).toBeOnTheScreen();
  expect(screen.getByText('$7.50')).toBeOnTheScreen();
});

test('a bad total names its cause and blocks payment', async () => {
  const app = await renderEvent(context);
  await pressButton(app, 'Bowl');
  await pressButton(app, 'Basket');

  await fillField(app, 'Total', '-5');

  expect(screen.getByText('This can’t be less than zero.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cash' })).toBeDisabled();
});

test('an unpriced piece that was not packed is found by search and asks for its price', async () => {
  const pieceId = await insertPiece(context, { name: 'Vase', stageName: 'Finished' });
  const app = await renderEvent(context);

  await fillField(app, 'Name or number', 'vase');
  await pressButton(app, 'Vase');
  await fillField(app, 'Price', '60');
  await pressButton(app, 'Add to basket');
  await pressButton(app, 'Other');

  expect(await listSalesAfterPayment()).toMatchObject([{ pieceId, price: 6000 }]);
});

test('a basket with a custom item survives a restart', async () => {
  const app = await renderEvent(context);
  await pressButton(app, 'Bowl');
  await pressButton(app, 'Custom');
  await fillField(app, 'Price', '12');
  await pressButton(app, 'Add to basket');
  await advanceTime(0);

  await openEvent(await relaunchApp(app.platform));

  expect(await screen.findByRole('button', { name: 'Basket, 2 items, $57.00' })).toBeOnTheScreen();
});

test('a failed sale says so and keeps the basket', async () => {
  const app = await renderEvent(context);
  await pressButton(app, 'Bowl');
  app.device.sqlDriver.shouldFailWrites = true;

  await pressButton(app, 'Cash');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Basket, 1 item, $45.00' })).toBeOnTheScreen();
});

test('an edited sale shows its new price in the list', async () => {
  await sellPieces(context, mugIds.slice(0, 1), { eventId });
  const app = await renderEvent(context);

  await app.user.press(await screen.findByRole('button', { name: /^Mug, .*Cash/ }));
  await fillField(app, 'Price', '30');
  await pressButton(app, 'Save sale');

  expect(await screen.findByRole('button', { name: /^Mug, \$30\.00/ })).toBeOnTheScreen();
});

test('deleting a sale offers to restore the previous stage', async () => {
  await sellPieces(context, mugIds.slice(0, 1), { eventId });
  const app = await renderEvent(context);

  await app.user.press(await screen.findByRole('button', { name: /^Mug, .*Cash/ }));
  await pressButton(app, 'Delete sale');
  await pressDialogButton('Delete and move back');

  expect(await screen.findByRole('button', { name: 'Mug, $32, 4 pieces' })).toBeOnTheScreen();
  expect(await getStageName(context, mugIds[0])).toBe('Finished');
});

test('an event with 500 different pieces mounts only the first rows of tiles', async () => {
  await insertStock(context, eventId, { name: 'Cup', pieceCount: 500, batchId: null });

  await renderEvent(context);

  expect((await screen.findAllByRole('button', { name: /^Cup/ })).length).toBeLessThan(60);
});

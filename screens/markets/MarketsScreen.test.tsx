import { screen } from '@testing-library/react-native';
import { getEventOverview, listUnclosedEvents } from '../../services/markets/eventQueries';
import {
  closeUncountedEvent,
  insertEvent,
  insertStock,
  sellPieces,
} from '../../test/builders/markets';
import { insertBatch } from '../../test/builders/pieces';
import { findDialog, pressDialogButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';
import { fillField, pressButton } from '../../test/ui/controls';
import { renderEvent } from '../../test/ui/markets';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderMarkets() {
  const app = await renderApp(context.platform);
  await app.user.press(await screen.findByRole('tab', { name: 'Market' }));
  return app;
}

test('a planned event is saved and opens on its empty stock', async () => {
  const app = await renderMarkets();

  await pressButton(app, 'Plan an event');
  await fillField(app, 'Name', 'Spring Fair');
  await fillField(app, 'Stall fee', '75');
  await pressButton(app, 'Save event');

  expect(await screen.findByText('Nothing to pack yet')).toBeOnTheScreen();
  expect(await listUnclosedEvents(context.database)).toMatchObject([
    { name: 'Spring Fair', date: '2026-03-10', stallFee: 7500 },
  ]);
});

test('an event that is over but not closed is listed to reconcile', async () => {
  await insertEvent(context, { date: '2026-03-01' });

  await renderMarkets();

  expect(await screen.findByRole('heading', { name: 'To reconcile' })).toBeOnTheScreen();
});

test('Select all adds only the pieces that match the search', async () => {
  const eventId = await insertEvent(context);
  await insertBatch(context, 3, { name: 'Mug', stageName: 'Finished' });
  await insertBatch(context, 2, { name: 'Bowl', stageName: 'Finished' });
  const app = await renderEvent(context);

  await pressButton(app, 'Add pieces');
  await fillField(app, 'Search name, notes or tags', 'mug');
  await pressButton(app, 'Select all');
  await pressButton(app, 'Add 3 pieces');

  expect(await screen.findByRole('checkbox', { name: /^Packed: Mug/ })).toBeOnTheScreen();
  expect((await getEventOverview(context.database, eventId)).stockCount).toBe(3);
});

test('unpriced stock is flagged, and priced from the warning', async () => {
  const eventId = await insertEvent(context, { date: '2026-04-01' });
  await insertStock(context, eventId, { price: null, pieceCount: 2 });
  const app = await renderEvent(context);

  await pressButton(app, 'Set a price for Mug');
  await fillField(app, 'Price each', '30');
  await pressButton(app, 'Save price');

  expect(await screen.findByText('2 pieces · $30 each')).toBeOnTheScreen();
  expect(screen.queryByText(/have no price/)).toBeNull();
});

test('a closed event can be sold at again after a confirmed reopening', async () => {
  await closeUncountedEvent(context, await insertEvent(context));
  const app = await renderEvent(context);

  await pressButton(app, 'Reopen');
  await pressDialogButton('Reopen');

  expect(await screen.findByRole('button', { name: 'Custom' })).toBeOnTheScreen();
});

test('deleting an event first says that its sales are kept', async () => {
  const eventId = await insertEvent(context);
  await sellPieces(context, await insertStock(context, eventId), { eventId });
  const app = await renderEvent(context);

  await pressButton(app, 'Event options');
  await pressButton(app, 'Delete event');
  const dialog = await findDialog();
  expect(dialog.getByText(/1 sale will stay/, { includeHiddenElements: true })).toBeOnTheScreen();
  await pressDialogButton('Delete');

  expect(await screen.findByText('No markets planned')).toBeOnTheScreen();
});

test('Add pieces offers a new piece if none is available', async () => {
  await insertEvent(context);
  const app = await renderEvent(context);

  await pressButton(app, 'Add pieces');
  await pressButton(app, 'Add a piece');

  expect(await screen.findByRole('heading', { name: 'New piece' })).toBeOnTheScreen();
});

test('a sale at a closed event leads to its piece', async () => {
  const eventId = await insertEvent(context);
  await sellPieces(context, await insertStock(context, eventId), { eventId });
  await closeUncountedEvent(context, eventId);
  const app = await renderEvent(context);

  await pressButton(app, 'Mug');
  await pressButton(app, 'No. 1');

  expect(await screen.findByRole('button', { name: 'Edit piece' })).toBeOnTheScreen();
});

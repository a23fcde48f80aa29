import { screen } from '@testing-library/react-native';
import { getPieceSaleState } from '../../../services/sales/saleQueries';
import { insertEvent, insertStock } from '../../../test/builders/markets';
import { getStageName, insertBatch, insertPiece } from '../../../test/builders/pieces';
import { advanceTime } from '../../../test/interactions';
import { createTestContext } from '../../../test/testContext';
import { fillField, launchOnTab, pressButton } from '../../../test/ui/controls';
import { openFirstPiece } from '../../../test/ui/pieces';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderRecordSale() {
  const app = await openFirstPiece(context.platform);
  await pressButton(app, 'Record sale');
  await screen.findByLabelText('Price');
  return app;
}

async function getSaleOnceRecorded(pieceId) {
  await screen.findByText(/^Sold for/);
  return (await getPieceSaleState(context.database, pieceId)).sale;
}

test('a piece is sold with no event, at the typed price and method', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Finished', price: 3800 });
  const app = await renderRecordSale();

  await fillField(app, 'Price', '35');
  await app.user.press(screen.getByRole('radio', { name: 'Card' }));
  await pressButton(app, 'Record sale');

  expect(await getSaleOnceRecorded(pieceId)).toMatchObject({
    eventId: null,
    price: 3500,
    method: 'card',
  });
});

test('an unpriced piece asks for its price', async () => {
  await insertPiece(context, { stageName: 'Finished' });
  const app = await renderRecordSale();

  await pressButton(app, 'Record sale');

  expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
});

test('the stock of an event that is on today is sold at that event by default', async () => {
  const eventId = await insertEvent(context);
  const [pieceId] = await insertStock(context, eventId);
  const app = await renderRecordSale();

  await pressButton(app, 'Record sale');

  expect(await getSaleOnceRecorded(pieceId)).toMatchObject({ eventId });
});

test('selling the stock of a future event says that it left that stock', async () => {
  await insertStock(context, await insertEvent(context, { date: '2026-04-01' }));
  const app = await renderRecordSale();

  await pressButton(app, 'Record sale');

  expect(await screen.findByText(/taken out of the stock for Spring Fair/)).toBeOnTheScreen();
});

test('Undo works after the form has closed', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Finished', price: 3800 });
  const app = await renderRecordSale();
  await pressButton(app, 'Record sale');

  await pressButton(app, 'Undo');
  await advanceTime(0);

  expect(await getStageName(context, pieceId)).toBe('Finished');
});

test('the total of several pieces follows the typed price', async () => {
  await insertBatch(context, 3, { stageName: 'Finished', price: 3800 });
  const app = await launchOnTab(context, 'Pieces');
  await pressButton(app, 'Select pieces');
  await pressButton(app, 'Select all');
  await pressButton(app, 'Move selection');
  await app.user.press(await screen.findByRole('radio', { name: 'Sold' }));
  await pressButton(app, 'Record sale');

  await fillField(app, 'Price each', '10');

  expect(screen.getByLabelText('Total')).toHaveProp('placeholder', '30.00');
});

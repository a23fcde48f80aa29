import { screen } from '@testing-library/react-native';
import { insertEvent, insertStock, sellPieces } from '../builders/markets';
import { pressDialogButton } from '../interactions';
import { createTestContext } from '../testContext';
import { fillField, pressButton } from '../ui/controls';
import { renderEvent } from '../ui/markets';

test('acceptance 8: counting 168.00 against 170.00 shows −2.00, and closing locks the event', async () => {
  const context = await createTestContext();
  const eventId = await insertEvent(context, { openingFloat: '50.00' });
  const pieceIds = await insertStock(context, eventId, { name: 'Platter', price: 12_000 });
  await sellPieces(context, pieceIds, { eventId, method: 'cash' });
  const app = await renderEvent(context);

  await pressButton(app, 'Reconcile');
  await fillField(app, 'Counted cash', '168.00');
  expect(await screen.findByText('Difference −$2.00')).toBeOnTheScreen();

  await pressButton(app, 'Close event');
  await pressDialogButton('Close event');
  await pressButton(app, 'Done');
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Custom' })).toBeNull();

  await pressButton(app, 'Platter');
  expect(await screen.findByText(/event is closed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete sale' })).toBeNull();
});

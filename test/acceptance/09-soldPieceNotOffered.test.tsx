import { screen } from '@testing-library/react-native';
import { insertEvent, insertStock } from '../builders/markets';
import { insertPiece } from '../builders/pieces';
import { createTestContext } from '../testContext';
import { pressButton } from '../ui/controls';
import { renderEvent } from '../ui/markets';

test('acceptance 9: a piece sold at one event is not offered as stock for another', async () => {
  const context = await createTestContext();
  await insertStock(context, await insertEvent(context), { name: 'Moon jar' });
  await insertPiece(context, { name: 'Tea bowl', stageName: 'Finished' });
  await insertEvent(context, { name: 'Summer Fair', date: '2026-07-04' });
  const app = await renderEvent(context);
  await pressButton(app, 'Moon jar');
  await pressButton(app, 'Card');
  await screen.findByRole('button', { name: 'Undo sale' });

  await pressButton(app, 'Back');
  await pressButton(app, 'Summer Fair');
  await pressButton(app, 'Add pieces');

  expect(await screen.findByRole('checkbox', { name: /^Tea bowl/ })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /^Moon jar/ })).toBeNull();
});

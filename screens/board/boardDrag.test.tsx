import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getStageName, insertBatch, listJournalRows } from '../../test/builders/pieces';
import { insertSales } from '../../test/builders/sales';
import { pressDialogButton } from '../../test/interactions';
import { createTestContext } from '../../test/testContext';
import { dragCard, findColumn } from '../../test/ui/board';
import { launchOnTab } from '../../test/ui/controls';

async function launchWithMugs(pieceCount: number, stageName = 'Wet') {
  const context = await createTestContext();
  const pieceIds = await insertBatch(context, pieceCount, { name: 'Mug', stageName });
  const app = await launchOnTab(context, 'Board');
  await (await findColumn(stageName)).findByText('Mug');
  return { ...app, context, firstId: pieceIds[0]! };
}

test('all 24 of a batch move in one drag and one tap', async () => {
  const { user, firstId, getTapCount } = await launchWithMugs(24);
  const initialTapCount = getTapCount();

  await dragCard(firstId, 'Leather hard');
  await user.press(await screen.findByRole('button', { name: 'Move all 24' }));

  expect(await screen.findByRole('radio', { name: 'Leather hard 24' })).toBeOnTheScreen();
  expect(getTapCount() - initialTapCount).toBe(1);
});

test('moving some of a batch splits its card', async () => {
  const { user, firstId } = await launchWithMugs(24);

  await dragCard(firstId, 'Dry');
  await user.paste(await screen.findByLabelText('How many'), '5');
  await user.press(screen.getByRole('button', { name: 'Move 5' }));

  expect(await (await findColumn('Dry')).findByText(/^5 pieces/)).toBeOnTheScreen();
  expect(await (await findColumn('Wet')).findByText(/^19 pieces/)).toBeOnTheScreen();
});

test('a count larger than the batch is refused with the range', async () => {
  const { user, firstId } = await launchWithMugs(24);

  await dragCard(firstId, 'Dry');
  await user.paste(await screen.findByLabelText('How many'), '25');

  expect(screen.getByText('Enter a number from 1 to 24.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move' })).toBeDisabled();
});

test('haptics mark the lift and the drop', async () => {
  const { device, firstId } = await launchWithMugs(1);

  await dragCard(firstId, 'Dry');

  expect(device.haptics.effects).toEqual(['lift', 'drop']);
});

test('Undo returns the card and leaves no journal entry', async () => {
  const { user, context, firstId } = await launchWithMugs(1);
  await dragCard(firstId, 'Dry');
  await (await findColumn('Dry')).findByText('Mug');

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await (await findColumn('Wet')).findByText('Mug')).toBeOnTheScreen();
  expect(await listJournalRows(context, firstId)).toEqual([]);
});

test('a batch released over its own column asks nothing', async () => {
  const { firstId } = await launchWithMugs(24);

  await dragCard(firstId, 'Wet');

  expect(screen.queryByText('All, or how many?')).toBeNull();
});

test('a drag that the system cancels moves nothing', async () => {
  const { context, firstId } = await launchWithMugs(1);

  await dragCard(firstId, 'Dry', State.CANCELLED);

  expect(await getStageName(context, firstId)).toBe('Wet');
});

test('a failed write says so and leaves the card where it was', async () => {
  const { device, firstId } = await launchWithMugs(1);
  device.sqlDriver.shouldFailWrites = true;

  await dragCard(firstId, 'Dry');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect((await findColumn('Wet')).getByText('Mug')).toBeOnTheScreen();
});

test('a drop on Sold can just move the piece', async () => {
  const { firstId } = await launchWithMugs(1, 'Finished');

  await dragCard(firstId, 'Sold');
  await pressDialogButton('Just move');

  expect(await screen.findByText('Mug moved to Sold')).toBeOnTheScreen();
});

test('a piece with a sale cannot be dragged out of Sold', async () => {
  const { context, firstId } = await launchWithMugs(1, 'Sold');
  await insertSales(context, [{ pieceId: firstId }]);

  await dragCard(firstId, 'Finished');

  expect(
    await screen.findByText('Mug has been sold. Delete its sale to move it.'),
  ).toBeOnTheScreen();
});

import { getStageName, insertPiece, listJournalRows } from '../builders/pieces';
import { createTestContext } from '../testContext';
import { dragCard, findColumn } from '../ui/board';
import { launchOnTab } from '../ui/controls';

test('acceptance 4: dragging a piece from Leather hard to Bisqued changes its stage and journals it', async () => {
  const context = await createTestContext();
  const pieceId = await insertPiece(context, { name: 'Tall mug', stageName: 'Leather hard' });
  await launchOnTab(context, 'Board');
  await (await findColumn('Leather hard')).findByText('Tall mug');

  await dragCard(pieceId, 'Bisqued');

  expect(await (await findColumn('Bisqued')).findByText('Tall mug')).toBeOnTheScreen();
  expect(await getStageName(context, pieceId)).toBe('Bisqued');
  expect(await listJournalRows(context, pieceId)).toMatchObject([
    { kind: 'stage', fromStage: 'Leather hard', toStage: 'Bisqued' },
  ]);
});

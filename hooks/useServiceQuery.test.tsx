import { screen } from '@testing-library/react-native';
import { insertPiece } from '../test/builders/pieces';
import { recordStatements } from '../test/sqlStatements';
import { createTestContext } from '../test/testContext';
import { dragCard } from '../test/ui/board';
import { launchOnTab } from '../test/ui/controls';

/** Visits the Glaze Lab and the grid, and then stays on the Board. */
async function visitTabs() {
  const context = await createTestContext();
  const pieceId = await insertPiece(context, { name: 'Mug' });
  const { user } = await launchOnTab(context, 'Glaze Lab');
  await user.press(screen.getByRole('tab', { name: 'Pieces' }));
  await screen.findByRole('button', { name: 'Mug, No. 1, Idea' });
  await user.press(screen.getByRole('tab', { name: 'Board' }));
  await screen.findByRole('button', { name: /^Mug,/ });
  return { context, pieceId, user };
}

test('a write reloads the selected tab and no hidden one', async () => {
  const { context, pieceId } = await visitTabs();

  const statements = await recordStatements(context, async () => {
    await dragCard(pieceId, 'Wet');
    await screen.findByText('Mug moved to Wet');
  });

  expect(statements.join()).toContain('AS pieceCount');
  expect(statements.join()).not.toMatch(/glazeRecipes|FROM checks/);
});

test('a tab shows a write that was made while it was hidden', async () => {
  const { pieceId, user } = await visitTabs();
  await dragCard(pieceId, 'Wet');
  await screen.findByText('Mug moved to Wet');

  await user.press(screen.getByRole('tab', { name: 'Pieces' }));

  expect(await screen.findByRole('button', { name: 'Mug, No. 1, Wet' })).toBeVisible();
});

import { screen, waitFor } from '@testing-library/react-native';
import { insertDraftRow } from '../../test/builders/drafts';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext, type TestContext } from '../../test/testContext';
import { launchOnTab } from '../../test/ui/controls';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test('a studio with only a draft offers to add the first piece', async () => {
  await insertDraftRow(context);

  await launchOnTab(context, 'Pieces');

  expect(await screen.findByRole('button', { name: 'Add your first piece' })).toBeOnTheScreen();
});

describe('with a mug and a jar', () => {
  let jarId: string;

  beforeEach(async () => {
    await insertPiece(context, { name: 'Mug', stageName: 'Wet' });
    jarId = await insertPiece(context, { name: 'Céladon jar', stageName: 'Finished', price: 8550 });
  });

  async function expectOnlyJar() {
    expect(await screen.findByText('1 of 2 pieces')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Mug')).toBeNull());
    expect(screen.getByText('Céladon jar')).toBeOnTheScreen();
  }

  test('a tile states the name, number, stage and price', async () => {
    await launchOnTab(context, 'Pieces');

    expect(
      await screen.findByRole('button', { name: 'Céladon jar, No. 2, Finished, $85.50' }),
    ).toBeOnTheScreen();
  });

  test('search narrows the grid', async () => {
    const { user } = await launchOnTab(context, 'Pieces');

    await user.paste(await screen.findByLabelText('Search name, notes or tags'), 'celadon');

    await expectOnlyJar();
  });

  test('the stage filter narrows the grid', async () => {
    const { user } = await launchOnTab(context, 'Pieces');

    await user.press(await screen.findByRole('button', { name: 'Filter by stage' }));
    await user.press(await screen.findByRole('radio', { name: 'Finished' }));

    await expectOnlyJar();
  });

  test('the glaze filter narrows the grid', async () => {
    await insertPieceGlazes(context, [jarId], [(await insertRecipe(context)).versionId]);
    const { user } = await launchOnTab(context, 'Pieces');

    await user.press(await screen.findByRole('button', { name: 'Filter by glaze' }));
    await user.press(await screen.findByRole('radio', { name: 'Tenmoku' }));

    await expectOnlyJar();
  });

  test('no matches offers to show all pieces', async () => {
    const { user } = await launchOnTab(context, 'Pieces');
    await user.paste(await screen.findByLabelText('Search name, notes or tags'), 'teapot');

    await user.press(await screen.findByRole('button', { name: 'Show all pieces' }));

    expect(await screen.findByText('Mug')).toBeOnTheScreen();
  });
});

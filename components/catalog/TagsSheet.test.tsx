import { screen } from '@testing-library/react-native';
import { insertCatalogItem } from '../../test/builders/catalog';
import { createTestContext } from '../../test/testContext';
import { fillField, findButton, pressButton } from '../../test/ui/controls';
import { openNewPieceEditor } from '../../test/ui/pieces';

async function searchTags(text) {
  const context = await createTestContext();
  await insertCatalogItem(context, 'tags', 'bowls');
  const app = await openNewPieceEditor(context.platform);
  await pressButton(app, 'Tags');
  await screen.findByRole('checkbox', { name: 'bowls' });
  await fillField(app, 'Search or add', text);
  return app;
}

test('Done includes a new tag that was typed but not added', async () => {
  const app = await searchTags('mugs');

  await pressButton(app, 'Done');

  expect(await findButton('Tags, mugs')).toBeOnTheScreen();
});

test('Done creates no tag from a search that found one', async () => {
  const app = await searchTags('bow');
  await app.user.press(screen.getByRole('checkbox', { name: 'bowls' }));

  await pressButton(app, 'Done');

  expect(await findButton('Tags, bowls')).toBeOnTheScreen();
});

test('a tag that could not be saved stays in the field', async () => {
  const app = await searchTags('mugs');
  app.device.sqlDriver.shouldFailWrites = true;

  await pressButton(app, 'Add “mugs”');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search or add')).toHaveDisplayValue('mugs');
});

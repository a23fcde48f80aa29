import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { typeNewRecipe } from '../../../test/ui/glazes';

const WEIGHED_RECIPE = 'Bucket batch\nCuster 3000 g\nSilica 2000 g\n+ Rutile 100 g';

async function readPastedText(text: string) {
  const { user } = await renderApp();
  await typeNewRecipe(user, {});
  await user.press(screen.getByRole('button', { name: 'Paste a recipe' }));
  await user.paste(await screen.findByLabelText('Recipe text'), text);
  await user.press(screen.getByRole('button', { name: 'Read recipe' }));
  return user;
}

test('shows weights as percentages, with the ignored lines', async () => {
  await readPastedText(WEIGHED_RECIPE);

  expect(screen.getByLabelText('Custer, 60%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rutile, 2%')).toBeOnTheScreen();
  expect(screen.getByText('Bucket batch')).toBeOnTheScreen();
});

test('"Keep as written" passes the weights to the editor', async () => {
  const user = await readPastedText(WEIGHED_RECIPE);

  await user.press(screen.getByRole('radio', { name: /^Keep as written/ }));
  await user.press(screen.getByRole('button', { name: 'Use this recipe' }));

  expect(await screen.findByLabelText('Material 1 percent')).toHaveDisplayValue('3000');
});

test('"Edit text" returns to the pasted text', async () => {
  const user = await readPastedText(WEIGHED_RECIPE);

  await user.press(screen.getByRole('button', { name: 'Edit text' }));

  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue(WEIGHED_RECIPE);
});

test('a refusal quotes the line and names the cause', async () => {
  await readPastedText('Custer 60\nSilica 40\nRutile 3-5');

  expect(screen.getByRole('alert', { name: /“Rutile 3-5” gives a range/ })).toBeOnTheScreen();
});

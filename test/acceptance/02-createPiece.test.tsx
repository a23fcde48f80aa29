import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { findButton } from '../ui/controls';

test('acceptance 2: a piece with a photo, clay body and tag is in the grid and the first stage', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Pieces' }));
  await user.press(await findButton('Add your first piece'));

  await user.press(await findButton('Library'));
  await user.paste(screen.getByLabelText('Name'), 'Breakfast mug');
  await user.press(await findButton('Clay body, None yet'));
  await user.paste(screen.getByLabelText('Search or add'), 'Speckled buff');
  await user.press(await findButton('Add “Speckled buff”'));
  await findButton('Clay body, Speckled buff');
  await user.press(await findButton('Tags, None yet'));
  await user.paste(screen.getByLabelText('Search or add'), 'mugs');
  await user.press(await findButton('Add “mugs”'));
  await screen.findByRole('checkbox', { name: 'mugs', checked: true });
  await user.press(await findButton('Done'));
  await user.press(await findButton('Save piece'));

  expect(await findButton('Breakfast mug, No. 1, Idea')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: 'Board' }));
  expect(await screen.findByRole('radio', { name: 'Idea 1' })).toBeOnTheScreen();
  await user.press(await findButton(/^Breakfast mug, No\. 1/));
  expect(await findButton('View photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Speckled buff')).toBeOnTheScreen();
  expect(screen.getByText('No. 1 · mugs')).toBeOnTheScreen();
});

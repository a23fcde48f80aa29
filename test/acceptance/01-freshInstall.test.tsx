import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

test('acceptance 1: a fresh install opens on the empty Today, with no sign-in', async () => {
  await renderApp();

  expect(await screen.findByText('No checks planned')).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
});

test('acceptance 1: the empty Today offers a check, a first piece and a restore', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Add a check' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add your first piece/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Restore a backup/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from './renderApp';

test('getTapCount counts each press', async () => {
  const { user, getTapCount } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Pieces' }));
  await user.press(screen.getByRole('tab', { name: 'Board' }));

  expect(getTapCount()).toBe(2);
});

test('relaunchApp starts again from the first tab', async () => {
  const { user, platform } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Pieces' }));

  await relaunchApp(platform);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

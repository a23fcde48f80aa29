import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestPlatform } from '../../test/testPlatform';

async function requestFromSettings(promptAnswer) {
  const platform = createTestPlatform();
  platform.device.reminderScheduler.promptAnswer = promptAnswer;
  const app = await renderApp(platform);
  await app.user.press(await screen.findByRole('button', { name: 'Settings' }));
  await app.user.press(
    await screen.findByRole('button', { name: 'Reminders, Off · Tap to allow' }),
  );
  return app;
}

test('allowing notifications from Settings turns reminders on', async () => {
  await requestFromSettings('granted');

  expect(await screen.findByRole('button', { name: 'Reminders, On' })).toBeOnTheScreen();
});

test('after a denial, the row opens the system settings', async () => {
  const { user, device } = await requestFromSettings('denied');

  await user.press(await screen.findByRole('button', { name: /Allow in system settings/ }));

  expect(device.systemSettingsOpenCount).toBe(1);
});

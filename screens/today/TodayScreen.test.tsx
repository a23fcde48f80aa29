import { screen } from '@testing-library/react-native';
import { createContextWithReminders, planCheck } from '../../test/builders/checks';
import { insertBatch } from '../../test/builders/pieces';
import { advanceTime, setAppVisibility } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { DAY_MS, HOUR_MS } from '../../test/time';

let context;

beforeEach(async () => {
  context = await createContextWithReminders();
});

test('a check turns overdue when its time passes', async () => {
  await planCheck(context);
  await renderApp(context.platform);
  expect(await screen.findByText(/^Today, 11:00/)).toBeOnTheScreen();

  await advanceTime(HOUR_MS + 1000);

  expect(screen.getByText(/^Overdue · Today, 11:00/)).toBeOnTheScreen();
});

test('tomorrow’s check becomes due at midnight', async () => {
  await planCheck(context, { dueAt: Date.now() + DAY_MS });
  await renderApp(context.platform);
  expect(await screen.findByText('Nothing due today')).toBeOnTheScreen();

  await advanceTime(14 * HOUR_MS);

  expect(await screen.findByText('Nothing planned.')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing due today')).toBeNull();
});

test('days in stage catch up on return to the foreground', async () => {
  await insertBatch(context, 12, { stageName: 'Wet' });
  const { device } = await renderApp(context.platform);
  await setAppVisibility(device, 'background');
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  await setAppVisibility(device, 'foreground');

  expect(
    await screen.findByRole('button', { name: 'Mug, 12 pieces, Wet for 3 days' }),
  ).toBeOnTheScreen();
});

test('Undo brings back a completed check and its reminder', async () => {
  await planCheck(context);
  const { user, device } = await renderApp(context.platform);
  await user.press(await screen.findByRole('checkbox', { name: 'Trim' }));
  await screen.findByText('No checks planned');

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('checkbox', { name: 'Trim' })).not.toBeChecked();
  expect(device.reminderScheduler.listScheduled()).toHaveLength(1);
});

test('a completed check is listed under Done', async () => {
  await planCheck(context);
  const { user } = await renderApp(context.platform);
  await user.press(await screen.findByRole('checkbox', { name: 'Trim' }));

  await user.press(screen.getByRole('button', { name: 'All checks' }));
  await user.press(await screen.findByRole('tab', { name: 'Done' }));

  expect(await screen.findByRole('checkbox', { name: 'Trim' })).toBeChecked();
});

test('a failed load recovers with Retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await planCheck(context);
  const { user, device } = await renderApp(context.platform);
  device.sqlDriver.shouldFailReads = true;
  await advanceTime(DAY_MS);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  device.sqlDriver.shouldFailReads = false;

  await user.press(retryButton);

  expect(await screen.findByText('Next 7 days')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { createContextWithReminders, planCheck } from '../../test/builders/checks';
import { insertBatch } from '../../test/builders/pieces';
import { pickDateTime, setAppVisibility } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { DAY_MS, HOUR_MS } from '../../test/time';
import { getButton } from '../../test/ui/controls';

let context;
let scheduler;

beforeEach(async () => {
  context = await createContextWithReminders();
  scheduler = context.device.reminderScheduler;
});

async function startCheck(title = 'Trim the bowls') {
  const { user } = await renderApp(context.platform);
  await user.press(await screen.findByRole('button', { name: 'Add a check' }));
  await user.paste(await screen.findByLabelText('What to check'), title);
  return user;
}

test('a quick choice sets the due time', async () => {
  const dueAt = Date.now() + 4 * HOUR_MS;
  const user = await startCheck();

  await user.press(screen.getByRole('radio', { name: 'In 4 hours' }));
  await user.press(getButton('Save check'));

  await screen.findByRole('checkbox', { name: 'Trim the bowls' });
  expect(scheduler.listScheduled()).toMatchObject([{ dueAt }]);
});

test('the piece picker shows a batch as one row', async () => {
  await insertBatch(context, 24, { stageName: 'Wet' });
  const { user } = await renderApp(context.platform);
  await user.press(await screen.findByRole('button', { name: /Plan a check/ }));

  await user.press(await screen.findByRole('button', { name: 'Piece, None' }));

  expect(await screen.findByRole('button', { name: 'Mug, 24 pieces · Wet' })).toBeOnTheScreen();
});

test('a blank title is refused beside its field', async () => {
  const user = await startCheck(' ');

  await user.press(getButton('Save check'));

  expect(await screen.findByText('Say what to check.')).toBeOnTheScreen();
});

test('a time in the past says that there will be no reminder', async () => {
  const user = await startCheck();

  await user.press(getButton(/^Date,/));
  await pickDateTime(new Date(Date.now() - DAY_MS));

  expect(screen.getByText(/saved without a reminder/)).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  const user = await startCheck();
  context.device.sqlDriver.shouldFailWrites = true;

  await user.press(getButton('Save check'));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What to check')).toHaveDisplayValue('Trim the bowls');
});

test('Undo brings back a deleted check', async () => {
  await planCheck(context);
  const { user } = await renderApp(context.platform);
  await user.press(await screen.findByRole('button', { name: /^Trim,/ }));
  await user.press(await screen.findByRole('button', { name: 'Delete check' }));
  await screen.findByText('No checks planned');

  await user.press(getButton('Undo'));

  expect(await screen.findByRole('checkbox', { name: 'Trim' })).toBeOnTheScreen();
});

test('without the exact-alarm permission, the form leads to that setting', async () => {
  scheduler.permission.canScheduleExactly = false;
  const user = await startCheck();

  await user.press(await screen.findByRole('button', { name: 'Allow exact alarms' }));

  expect(scheduler.exactAlarmSettingsOpenCount).toBe(1);
});

describe('when the user denies notifications', () => {
  let user;

  beforeEach(async () => {
    scheduler.permission.status = 'undetermined';
    scheduler.promptAnswer = 'denied';
    user = await startCheck();
    await user.press(screen.getByRole('switch', { name: 'Remind me' }));
    await screen.findByRole('button', { name: 'Allow in system settings' });
  });

  test('the form leads to the system settings', async () => {
    await user.press(getButton('Allow in system settings'));

    expect(context.device.systemSettingsOpenCount).toBe(1);
  });

  test('the check appears on Today with no reminder scheduled', async () => {
    await user.press(getButton('Save check'));

    expect(await screen.findByRole('checkbox', { name: 'Trim the bowls' })).toBeOnTheScreen();
    expect(scheduler.listScheduled()).toEqual([]);
  });

  test('the notice goes away on return from allowing them', async () => {
    await setAppVisibility(context.device, 'background');
    scheduler.permission = { status: 'granted', canScheduleExactly: true };

    await setAppVisibility(context.device, 'foreground');

    await waitFor(() => expect(screen.queryByText('Allow in system settings')).toBeNull());
  });
});

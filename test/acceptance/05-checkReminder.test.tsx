import { screen } from '@testing-library/react-native';
import { advanceTime, pickDateTime } from '../interactions';
import { renderApp } from '../renderApp';
import { MINUTE_MS } from '../time';

async function planCheckInTwoMinutes() {
  const { user, device } = await renderApp();
  const dueTime = new Date(Date.now() + 2 * MINUTE_MS);
  await user.press(await screen.findByRole('button', { name: 'Add a check' }));
  await user.paste(await screen.findByLabelText('What to check'), 'Cover the bowls');
  await user.press(screen.getByRole('button', { name: /^Date,/ }));
  await pickDateTime(dueTime);
  await user.press(screen.getByRole('button', { name: /^Time,/ }));
  await pickDateTime(dueTime);
  await user.press(screen.getByRole('switch', { name: 'Remind me' }));
  await user.press(screen.getByRole('button', { name: 'Save check' }));
  const checkbox = await screen.findByRole('checkbox', { name: 'Cover the bowls' });
  return { user, checkbox, scheduler: device.reminderScheduler };
}

test('acceptance 5: a reminder due in 2 minutes arrives when they have passed', async () => {
  const { scheduler } = await planCheckInTwoMinutes();
  expect(scheduler.listDelivered()).toEqual([]);

  await advanceTime(2 * MINUTE_MS);

  expect(scheduler.listDelivered()).toMatchObject([{ title: 'Cover the bowls' }]);
});

test('acceptance 5: marking the check done earlier cancels its reminder', async () => {
  const { user, checkbox, scheduler } = await planCheckInTwoMinutes();

  await user.press(checkbox);
  await advanceTime(2 * MINUTE_MS);

  expect(scheduler.cancelledIds).toHaveLength(1);
  expect(scheduler.listDelivered()).toEqual([]);
});

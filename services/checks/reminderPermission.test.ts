import { createTestContext } from '../../test/testContext';
import { getReminderPermission, requestReminderPermission } from './reminderPermission';

let context;

beforeEach(async () => {
  context = await createTestContext();
  context.device.reminderScheduler.permission.status = 'denied';
});

test('a denial that Android reports before any request counts as undetermined', async () => {
  expect((await getReminderPermission(context)).status).toBe('undetermined');
});

test('a denial after a request counts as denied', async () => {
  await requestReminderPermission(context);

  expect((await getReminderPermission(context)).status).toBe('denied');
});

test('a permission that is revoked in the system settings counts as denied', async () => {
  const scheduler = context.device.reminderScheduler;
  scheduler.permission = { status: 'granted', canScheduleExactly: true };
  await getReminderPermission(context);

  scheduler.permission = { status: 'denied', canScheduleExactly: true };

  expect((await getReminderPermission(context)).status).toBe('denied');
});

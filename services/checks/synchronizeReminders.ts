import sql from 'sql-template-tag';
import { selectValues } from '../../database/statements';
import type { Reminder } from '../../platform/reminderScheduler';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';

/** iOS keeps only 64 pending notifications. Later reminders are scheduled as earlier ones pass. */
const MAX_SCHEDULED_REMINDERS = 60;

/** Makes the device's scheduled reminders match the open checks. Never rejects. */
export function synchronizeReminders(context: ServiceContext): Promise<void> {
  return runAfterCommit(() => context.reminderMutex.runExclusive(() => applyReminders(context)));
}

async function applyReminders({ database, platform }: ServiceContext): Promise<void> {
  const scheduler = platform.reminderScheduler;
  const permission = await scheduler.getPermission();
  const reminders =
    permission.status === 'granted'
      ? await database.queryAll<Reminder>(sql`
          SELECT checks.id, checks.title, coalesce(pieces.name, '') AS body, checks.dueAt
          FROM checks LEFT JOIN pieces ON pieces.id = checks.pieceId
          WHERE checks.doneAt IS NULL AND checks.hasReminder AND checks.dueAt > ${platform.clock.now()}
          ORDER BY checks.dueAt LIMIT ${MAX_SCHEDULED_REMINDERS}`)
      : [];
  const reminderIds = reminders.map(reminder => reminder.id);

  for (const id of await scheduler.listScheduledIds()) {
    if (!reminderIds.includes(id)) await scheduler.cancelReminder(id);
  }
  for (const reminder of reminders) await scheduler.scheduleReminder(reminder);

  await database.execute(sql`
    UPDATE checks SET notificationId = iif(id IN ${selectValues(reminderIds)}, id, NULL)
    WHERE notificationId IS NOT NULL OR id IN ${selectValues(reminderIds)}`);
}

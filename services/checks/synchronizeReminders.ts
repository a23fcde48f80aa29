import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { selectValues } from '../../database/statements';
import type { Reminder } from '../../platform/reminderScheduler';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';

/** iOS keeps only 64 pending notifications. Later reminders are scheduled as earlier ones pass. */
const MAX_SCHEDULED_REMINDERS = 60;

/**
 * What each reminder was last scheduled with, so that an unchanged one costs no native call. It is
 * kept in memory on purpose: an Android force-stop clears alarms that the scheduler still lists, so
 * each launch must schedule every reminder again.
 */
const signaturesByContext = new WeakMap<ServiceContext, Map<string, string>>();

interface RecordedCheck {
  id: string;
  /** 1 if the check is open, has a reminder, and its due time has passed. */
  isDue: 0 | 1;
}

/** Makes the device's scheduled and delivered reminders match the open checks. Never rejects. */
export function synchronizeReminders(context: ServiceContext): Promise<void> {
  return runAfterCommit(() => context.reminderMutex.runExclusive(() => applyReminders(context)));
}

async function applyReminders(context: ServiceContext): Promise<void> {
  const { database, platform } = context;
  const scheduler = platform.reminderScheduler;
  const { status, canScheduleExactly } = await scheduler.getPermission();
  const scheduledIds = await scheduler.listScheduledIds();
  const deliveredIds = await scheduler.listDeliveredIds();
  const deviceIds = new Set([...scheduledIds, ...deliveredIds]);

  const now = platform.clock.now();
  const reminders = status === 'granted' ? await listUpcomingReminders(database, now) : [];
  const recordedChecks = await listRecordedChecks(database, now);
  // A due reminder stays: it is either on display, or an inexact alarm that has yet to fire.
  const dueIds = recordedChecks
    .filter(check => check.isDue && deviceIds.has(check.id))
    .map(check => check.id);
  const pendingIds = reminders
    .map(reminder => reminder.id)
    .filter(id => scheduledIds.includes(id) && !deliveredIds.includes(id));

  for (const id of deviceIds) {
    if (!dueIds.includes(id) && !pendingIds.includes(id)) await scheduler.cancelReminder(id);
  }

  const previousSignatures = signaturesByContext.get(context);
  const signatures = new Map<string, string>();
  for (const reminder of reminders) {
    // An iOS trigger is a wall-clock time, so a change of time zone changes the signature.
    const timeZoneOffset = new Date(reminder.dueAt).getTimezoneOffset();
    const signature = JSON.stringify([reminder, canScheduleExactly, timeZoneOffset]);
    const isUnchanged =
      pendingIds.includes(reminder.id) && previousSignatures?.get(reminder.id) === signature;
    // One failure, such as a due time that has just passed, does not stop the other reminders.
    await runAfterCommit(async () => {
      if (!isUnchanged) await scheduler.scheduleReminder(reminder);
      signatures.set(reminder.id, signature);
    });
  }
  signaturesByContext.set(context, signatures);

  const recordedIds = recordedChecks.map(check => check.id);
  await recordNotificationIds(database, recordedIds, [...dueIds, ...signatures.keys()]);
}

function listUpcomingReminders(executor: SqlExecutor, now: number): Promise<Reminder[]> {
  return executor.queryAll<Reminder>(sql`
    SELECT checks.id, checks.title, coalesce(pieces.name, '') AS body, checks.dueAt
    FROM checks LEFT JOIN pieces ON pieces.id = checks.pieceId
    WHERE checks.doneAt IS NULL AND checks.hasReminder AND checks.dueAt > ${now}
    ORDER BY checks.dueAt, checks.id LIMIT ${MAX_SCHEDULED_REMINDERS}`);
}

function listRecordedChecks(executor: SqlExecutor, now: number): Promise<RecordedCheck[]> {
  return executor.queryAll<RecordedCheck>(sql`
    SELECT id, doneAt IS NULL AND hasReminder AND dueAt <= ${now} AS isDue
    FROM checks WHERE notificationId IS NOT NULL`);
}

/** Writes nothing if `recordedIds` already equals `activeIds`. */
async function recordNotificationIds(
  executor: SqlExecutor,
  recordedIds: string[],
  activeIds: string[],
): Promise<void> {
  const addedIds = activeIds.filter(id => !recordedIds.includes(id));
  const removedIds = recordedIds.filter(id => !activeIds.includes(id));
  if (addedIds.length + removedIds.length === 0) return;
  await executor.execute(sql`
    UPDATE checks SET notificationId = iif(id IN ${selectValues(addedIds)}, id, NULL)
    WHERE id IN ${selectValues([...addedIds, ...removedIds])}`);
}

import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { getDefaultDueTime, type CheckInput } from '../../domain/checks';
import { requireRow } from '../errors/serviceError';
import type { ServiceContext } from '../serviceContext';
import { findCheck } from './listChecks';

/** A saved check's fields, or those of a new one, which has a reminder if reminders are allowed. */
export async function getCheckEditorValues(
  { database, platform }: ServiceContext,
  { checkId, pieceId }: { checkId?: string; pieceId?: string },
): Promise<CheckInput> {
  if (checkId !== undefined) {
    const check = requireRow(await findCheck(database, checkId), `checkId ${checkId}`);
    const { title, dueAt } = check;
    return { title, dueAt, pieceId: check.pieceId, hasReminder: check.hasReminder === 1 };
  }
  const permission = await platform.reminderScheduler.getPermission();
  return {
    title: '',
    dueAt: getDefaultDueTime(platform.clock.now()),
    pieceId: pieceId ?? null,
    hasReminder: permission.status === 'granted',
  };
}

export async function findPieceName(
  executor: SqlExecutor,
  pieceId: string | null,
): Promise<string | null> {
  const piece = await executor.queryFirst<{ name: string }>(
    sql`SELECT name FROM pieces WHERE id = ${pieceId} AND isDraft = 0`,
  );
  return piece?.name ?? null;
}

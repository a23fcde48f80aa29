import sql from 'sql-template-tag';
import type { CheckInput } from '../../domain/checks';
import type { FiringInput } from '../../domain/firings';
import { createCatalogItem } from '../../services/catalog/catalogItems';
import { createCheck } from '../../services/checks/checkCommands';
import { createFiring } from '../../services/firings/firingCommands';
import type { ServiceContext } from '../../services/serviceContext';
import { createTestContext, type TestContext } from '../testContext';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A fresh install whose user has allowed notifications. */
export async function createContextWithReminders(): Promise<TestContext> {
  const context = await createTestContext();
  context.device.reminderScheduler.permission.status = 'granted';
  return context;
}

/** Due in one hour, with a reminder. */
export function buildCheck(overrides: Partial<CheckInput> = {}): CheckInput {
  return {
    title: 'Trim',
    dueAt: Date.now() + HOUR_MS,
    pieceId: null,
    hasReminder: true,
    ...overrides,
  };
}

/** Returns the check's id. */
export function planCheck(
  context: ServiceContext,
  overrides: Partial<CheckInput> = {},
): Promise<string> {
  return createCheck(context, buildCheck(overrides));
}

/** An empty bisque to cone 06, on the day on which tests start. */
export function buildFiring(overrides: Partial<FiringInput> = {}): FiringInput {
  return {
    date: '2026-03-10',
    type: 'bisque',
    cone: '06',
    atmosphere: '',
    notes: '',
    pieceIds: [],
    ...overrides,
  };
}

/** Returns the firing's id. */
export function insertFiring(
  context: ServiceContext,
  overrides: Partial<FiringInput> = {},
): Promise<string> {
  return createFiring(context, buildFiring(overrides));
}

/** Returns the clay body's id. */
export async function insertClayBody(
  context: ServiceContext,
  name: string,
  coneRange: string,
): Promise<string> {
  const { id } = await createCatalogItem(context, { kind: 'clayBodies', name });
  await context.database.execute(
    sql`UPDATE clayBodies SET coneRange = ${coneRange} WHERE id = ${id}`,
  );
  return id;
}

/** The piece's journal, in the order in which it was written. */
export function listJournalRows(
  context: ServiceContext,
  pieceId: string,
): Promise<{ kind: string; text: string; toStage: string | null; occurredAt: number }[]> {
  return context.database.queryAll(sql`
    SELECT kind, text, toStage, occurredAt FROM journalEntries WHERE pieceId = ${pieceId}
    ORDER BY rowid`);
}

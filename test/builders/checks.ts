import type { CheckInput } from '../../domain/checks';
import { createCheck } from '../../services/checks/checkCommands';
import type { ServiceContext } from '../../services/serviceContext';
import { createTestContext, type TestContext } from '../testContext';
import { HOUR_MS } from '../time';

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

import { Sql } from 'sql-template-tag';
import type { TestContext } from './testContext';

/** Returns the text of every statement that `operation` executes. */
export async function recordStatements(
  { device }: TestContext,
  operation: () => Promise<unknown>,
): Promise<string[]> {
  device.sqlDriver.statements = [];
  await operation();
  return [...device.sqlDriver.statements];
}

/** Returns the query plans of the statements that `operation` executes, one step per line. */
export async function explainStatements(
  context: TestContext,
  operation: () => Promise<unknown>,
): Promise<string> {
  const steps: string[] = [];
  for (const statement of await recordStatements(context, operation)) {
    const parts = `EXPLAIN QUERY PLAN ${statement}`.split('?');
    const rows = await context.database.queryAll<{ detail: string }>(
      new Sql(
        parts,
        parts.slice(1).map(() => null),
      ),
    );
    steps.push(...rows.map(row => row.detail));
  }
  return steps.join('\n');
}

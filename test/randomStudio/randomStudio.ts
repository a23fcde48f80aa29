import fc from 'fast-check';
import sql, { raw } from 'sql-template-tag';
import { ServiceError } from '../../services/errors/serviceError';
import type { TestContext } from '../testContext';
import { MARKET_COMMANDS } from './marketCommands';
import { PIECE_COMMANDS } from './pieceCommands';
import { STUDIO_COMMANDS } from './studioCommands';
import type { CommandInput } from './studioCommand';

const COMMANDS = Object.entries({ ...STUDIO_COMMANDS, ...PIECE_COMMANDS, ...MARKET_COMMANDS });
const STEP_DURATION_MS = 600_000;

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }),
  fc.constantFrom('Mug', 'Émail', '{"a":[1]}', 'null', '007', `'"\\`, 'one\r\ntwo', '茶碗 🏺'),
);

const stepArbitrary = fc.record({
  command: fc.noBias(fc.constantFrom(...COMMANDS)),
  number: fc.noBias(fc.nat(9999)),
  text: textArbitrary,
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A sequence of service calls, each with values that select its records and fill its fields. */
export function createStepsArbitrary(stepCount: number): fc.Arbitrary<Step[]> {
  return fc.array(stepArbitrary, { minLength: stepCount, maxLength: stepCount });
}

function createCommandInput(context: TestContext, { number, text }: Step): CommandInput {
  function pickValue<Value>(values: readonly Value[]): Value {
    const value = values[number % values.length];
    if (value === undefined) throw new ServiceError('RECORD_NOT_FOUND', 'values is empty');
    return value;
  }
  async function listIds(source: string): Promise<string[]> {
    const rows = await context.database.queryAll<{ id: string }>(
      sql`SELECT id FROM ${raw(source)}`,
    );
    return rows.map(row => row.id);
  }
  return {
    number,
    text,
    pickValue,
    pickId: async source => pickValue(await listIds(source)),
    pickOptionalId: async source => pickValue([...(await listIds(source)), null]),
  };
}

/** A call that a service refuses is skipped, as it is when a user makes it. */
export async function runSteps(context: TestContext, steps: readonly Step[]): Promise<void> {
  for (const step of steps) {
    const [, runCommand] = step.command;
    jest.setSystemTime(Date.now() + STEP_DURATION_MS);
    try {
      await runCommand(context, createCommandInput(context, step));
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
    }
  }
}

import type { TestContext } from '../testContext';

export interface CommandInput {
  number: number;
  text: string;
  pickValue: <Value>(values: readonly Value[]) => Value;
  /** `source` is a table with any WHERE. With no matching row, the command is skipped. */
  pickId: (source: string) => Promise<string>;
  pickOptionalId: (source: string) => Promise<string | null>;
}

/** One use case, called with random values. */
export type StudioCommand = (context: TestContext, input: CommandInput) => Promise<unknown>;

export const SAVED_PIECES = 'pieces WHERE isDraft = 0';

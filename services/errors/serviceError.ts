import type { z } from 'zod';
import type { BackupErrorCode } from './backupErrorCodes';
import type { CatalogErrorCode } from './catalogErrorCodes';
import type { CheckErrorCode } from './checkErrorCodes';
import type { ChemistryErrorCode } from './chemistryErrorCodes';
import type { CommonErrorCode } from './commonErrorCodes';
import type { ExportErrorCode } from './exportErrorCodes';
import type { FiringErrorCode } from './firingErrorCodes';
import type { GlazeErrorCode } from './glazeErrorCodes';
import type { MarketErrorCode } from './marketErrorCodes';
import type { PieceErrorCode } from './pieceErrorCodes';

export type ErrorCode =
  | BackupErrorCode
  | CatalogErrorCode
  | CheckErrorCode
  | ChemistryErrorCode
  | CommonErrorCode
  | ExportErrorCode
  | FiringErrorCode
  | GlazeErrorCode
  | MarketErrorCode
  | PieceErrorCode;

/** Values that the user-facing message of a code may show, such as a count or a name. */
export type ErrorDetails = Record<string, string | number>;

/** A broken rule. `message` is technical. `messages/` has the words that users see for `code`. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}

/** Returns `row`, or throws RECORD_NOT_FOUND. `description` names the lookup, as in `pieceId 7`. */
export function requireRow<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) throw new ServiceError('RECORD_NOT_FOUND', `no row for ${description}`);
  return row;
}

/** Validates with a schema whose issue messages are error codes, and throws the first of them. */
export function parseInput<Output, Input>(schema: z.ZodType<Output, Input>, input: Input): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ServiceError(
    issue?.message as ErrorCode,
    `input.${issue?.path.join('.') ?? ''} is invalid: ${issue?.message ?? ''}`,
  );
}

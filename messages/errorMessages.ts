import type { ErrorCode, ErrorDetails } from '../services/errors/serviceError';

/** The words that users see for each of a feature's error codes. */
export type ErrorMessages<Code extends ErrorCode> = Record<
  Code,
  string | ((details: ErrorDetails) => string)
>;

import { format } from 'node:util';

let messages: string[] = [];
let allowedPatterns: RegExp[] = [];

/** Lets the current test log errors that match `pattern`. Any other `console.error` fails it. */
export function allowConsoleError(pattern: RegExp): void {
  allowedPatterns.push(pattern);
}

export function recordConsoleError(...values: unknown[]): void {
  messages.push(format(...values));
}

export function assertNoUnexpectedConsoleError(): void {
  const unexpectedMessages = messages.filter(
    message => !allowedPatterns.some(pattern => pattern.test(message)),
  );
  messages = [];
  allowedPatterns = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console.error:\n${unexpectedMessages.slice(0, 3).join('\n\n')}`);
  }
}

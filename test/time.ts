declare const setProcessTimeZone: (timeZone: string) => void;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every test starts at this instant, Tuesday 10 March 2026 at 10:00 UTC, with fake timers. */
export const TEST_START_TIME = Date.UTC(2026, 2, 10, 10);

/** Sets the IANA time zone, such as `Pacific/Auckland`, until the current test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}

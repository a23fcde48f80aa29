declare const setProcessTimeZone: (timeZone: string) => void;

/** Every test starts at this instant, Tuesday 10 March 2026 at 10:00 UTC, with fake timers. */
export const TEST_START_TIME = Date.UTC(2026, 2, 10, 10);

/** Sets the IANA time zone, such as `Pacific/Auckland`, until the current test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}

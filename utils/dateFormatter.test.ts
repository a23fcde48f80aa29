import { setTimeZone } from '../test/time';
import { createDateFormatter } from './dateFormatter';

const { formatDate, formatShortDate, formatRelativeDay, formatTime } = createDateFormatter(
  { languageTag: 'en-GB', uses24HourClock: true },
  '2026-03-10',
);

test.each([
  ['2026-03-08', '8 March'],
  ['2026-03-09', 'Yesterday'],
  ['2026-03-10', 'Today'],
  ['2026-03-11', 'Tomorrow'],
  ['2026-03-16', 'Monday'],
  ['2026-03-17', '17 March'],
])('the relative day of %s is %s', (localDate, expected) => {
  expect(formatRelativeDay(localDate)).toBe(expected);
});

test('a date in another year shows the year', () => {
  expect(formatDate('2025-12-31')).toBe('31 December 2025');
});

test('a short date abbreviates the month', () => {
  expect(formatShortDate('2025-12-31')).toBe('31 Dec 2025');
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a calendar day does not shift in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(formatDate('2026-03-01')).toBe('1 March');
  },
);

test('a time follows a change of time zone', () => {
  const instant = Date.UTC(2026, 2, 10, 10);
  expect(formatTime(instant)).toBe('10:00');

  setTimeZone('Asia/Kolkata');

  expect(formatTime(instant)).toBe('15:30');
});

test('a time uses the daylight saving offset of its own date', () => {
  setTimeZone('Europe/London');

  expect(formatTime(Date.UTC(2026, 6, 10, 10))).toBe('11:00');
});

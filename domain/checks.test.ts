import { setTimeZone } from '../test/time';
import { combineDateAndTime, getDefaultDueTime, listDueTimeChoices } from './checks';

test('"This evening" is not offered once the evening has begun', () => {
  const labels = listDueTimeChoices(Date.parse('2026-03-10T18:30Z')).map(choice => choice.label);

  expect(labels).toEqual(['In 1 hour', 'In 4 hours', 'Tomorrow morning', 'In 2 days', 'In a week']);
});

test('tomorrow morning is 9:00 on the clock across a daylight saving change', () => {
  setTimeZone('America/New_York');

  const dueAt = getDefaultDueTime(Date.parse('2026-03-07T12:00-05:00'));

  expect(dueAt).toBe(Date.parse('2026-03-08T09:00-04:00'));
});

test('combines the day of one value with the hour and minute of another', () => {
  const dueAt = combineDateAndTime(new Date('2026-03-14T00:00Z'), new Date('2026-03-10T15:30:45Z'));

  expect(dueAt).toBe(Date.parse('2026-03-14T15:30Z'));
});

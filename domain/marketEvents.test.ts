import { findDefaultSaleEvent, getDefaultSaleDate, getEventTiming } from './marketEvents';

const WEEKEND_EVENT = { date: '2026-03-07', endDate: '2026-03-08' };

test.each([
  ['2026-03-06', 'upcoming'],
  ['2026-03-07', 'current'],
  ['2026-03-08', 'current'],
  ['2026-03-09', 'past'],
])('on %s, an event from 7 to 8 March is %s', (today, expectedTiming) => {
  expect(getEventTiming(WEEKEND_EVENT, today)).toBe(expectedTiming);
});

test('a sale during an event is dated today', () => {
  expect(getDefaultSaleDate(WEEKEND_EVENT, '2026-03-07')).toBe('2026-03-07');
});

test('a sale entered after an event is dated its last day', () => {
  expect(getDefaultSaleDate(WEEKEND_EVENT, '2026-04-01')).toBe('2026-03-08');
});

describe('findDefaultSaleEvent', () => {
  const fair = { id: 'fair', date: '2026-03-10', endDate: null };

  test('finds the event that is on today with every piece in stock', () => {
    expect(findDefaultSaleEvent([fair], [{ pendingEventId: 'fair' }], '2026-03-10')).toBe(fair);
  });

  test('skips an event that has not started', () => {
    expect(
      findDefaultSaleEvent([fair], [{ pendingEventId: 'fair' }], '2026-03-09'),
    ).toBeUndefined();
  });

  test('skips an event that holds only some of the pieces', () => {
    const pieces = [{ pendingEventId: 'fair' }, { pendingEventId: null }];

    expect(findDefaultSaleEvent([fair], pieces, '2026-03-10')).toBeUndefined();
  });
});

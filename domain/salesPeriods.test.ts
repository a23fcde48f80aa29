import { setTimeZone } from '../test/time';
import { fillMonthGaps, getDateRange, sumByYear } from './salesPeriods';

describe('getDateRange', () => {
  test.each([
    ['thisMonth', '2024-03-01', '2024-03-31'],
    ['lastMonth', '2024-02-01', '2024-02-29'],
    ['last6Months', '2023-10-01', '2024-03-31'],
    ['last12Months', '2023-04-01', '2024-03-31'],
    ['thisYear', '2024-01-01', '2024-12-31'],
    ['lastYear', '2023-01-01', '2023-12-31'],
  ] as const)('%s runs from %s to %s on 2024-03-31', (preset, startDate, endDate) => {
    expect(getDateRange(preset, '2024-03-31')).toEqual({ startDate, endDate });
  });

  test('allTime has no range', () => {
    expect(getDateRange('allTime', '2024-03-31')).toBeUndefined();
  });
});

describe('fillMonthGaps', () => {
  const createTotal = (startDate: string) => ({ startDate, saleCount: 1, revenue: 100 });

  test('adds a zero total for each month between two sales', () => {
    expect(fillMonthGaps([createTotal('2025-11-01'), createTotal('2026-02-01')])).toEqual([
      createTotal('2025-11-01'),
      { startDate: '2025-12-01', saleCount: 0, revenue: 0 },
      { startDate: '2026-01-01', saleCount: 0, revenue: 0 },
      createTotal('2026-02-01'),
    ]);
  });

  test('keeps the last month if the first began with a clock change at midnight', () => {
    setTimeZone('America/Asuncion');
    const totals = [createTotal('2023-10-01'), createTotal('2023-11-01')];

    expect(fillMonthGaps(totals)).toEqual(totals);
  });

  test('returns no months for no totals', () => {
    expect(fillMonthGaps([])).toEqual([]);
  });
});

test('sumByYear adds up the months of each calendar year', () => {
  const months = ['2025-11-01', '2025-12-01', '2026-01-01'].map(startDate => ({
    startDate,
    saleCount: 2,
    revenue: 100,
  }));

  expect(sumByYear(months)).toEqual([
    { startDate: '2025-01-01', saleCount: 4, revenue: 200 },
    { startDate: '2026-01-01', saleCount: 2, revenue: 100 },
  ]);
});

import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import { parseSharedCsv } from '../builders/exports';
import { sellPieces } from '../builders/markets';
import { insertPiece } from '../builders/pieces';
import { createTestContext, type TestContext } from '../testContext';
import type { TestDevice } from '../testDevice';
import { setTimeZone } from '../time';
import { pressButton } from '../ui/controls';
import { renderSalesHistory } from '../ui/markets';

/** `localTime` has no offset, so it is read in the current time zone. */
async function sellPieceAt(context: TestContext, localTime: string, price: number) {
  jest.setSystemTime(new Date(localTime));
  await sellPieces(context, [await insertPiece(context, { price, stageName: 'Finished' })]);
}

/** In minor units. */
function getMonthlyBarValues(): number[] {
  const chart = screen.UNSAFE_getAllByType(BarChart).find(({ props }) => !props.horizontal);
  return chart?.props.data.map((bar: { value: number }) => bar.value);
}

/** In minor units, keyed by `YYYY-MM`. */
function sumCsvByMonth(device: TestDevice): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const { date = '', price = '' } of parseSharedCsv(device)) {
    const month = date.slice(0, 7);
    totals[month] = (totals[month] ?? 0) + Number(price.replace('.', ''));
  }
  return totals;
}

test.each([
  ['Pacific/Auckland', 'Pacific/Auckland'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['America/Los_Angeles', 'Pacific/Auckland'],
])(
  'acceptance 12: two bars match the CSV totals, for sales made in %s and viewed in %s',
  async (saleTimeZone, viewTimeZone) => {
    setTimeZone(saleTimeZone);
    const context = await createTestContext();
    await sellPieceAt(context, '2026-01-15T12:00', 3850);
    await sellPieceAt(context, '2026-01-31T23:30', 12000);
    await sellPieceAt(context, '2026-02-01T00:30', 4500);
    setTimeZone(viewTimeZone);

    const app = await renderSalesHistory(context);
    await pressButton(app, 'Export these sales');

    const csvTotals = sumCsvByMonth(app.device);
    expect(csvTotals).toEqual({ '2026-01': 15850, '2026-02': 4500 });
    expect(getMonthlyBarValues()).toEqual(Object.values(csvTotals));
    expect(screen.getByLabelText('January 2026, $158.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('February 2026, $45.00')).toBeOnTheScreen();
  },
);

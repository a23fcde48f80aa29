import { screen } from '@testing-library/react-native';
import { parseSharedCsv } from '../../test/builders/exports';
import { closeUncountedEvent, insertEvent } from '../../test/builders/markets';
import { insertSales } from '../../test/builders/sales';
import { pickDateTime } from '../../test/interactions';
import type { RenderedApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';
import { fillField, pressButton } from '../../test/ui/controls';
import { renderSalesHistory } from '../../test/ui/markets';

/** January: a $120 vase at an event with a $40 fee. March: a $38 mug with no event. */
async function renderTwoSales(): Promise<RenderedApp> {
  const context = await createTestContext();
  const eventId = await insertEvent(context, { date: '2026-01-20', stallFee: '40' });
  await closeUncountedEvent(context, eventId);
  await insertSales(context, [
    { eventId, localDate: '2026-01-20', description: 'Vase', price: 12000 },
    { localDate: '2026-03-02', description: 'Mug', price: 3800 },
  ]);
  return renderSalesHistory(context);
}

async function chooseFilter(app: RenderedApp, chipName: string, optionName: string) {
  await pressButton(app, chipName);
  await app.user.press(await screen.findByRole('radio', { name: optionName }));
}

test('a studio with no sales shows the empty state', async () => {
  await renderSalesHistory(await createTestContext());

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});

test('the total is also shown after stall fees', async () => {
  await renderTwoSales();

  expect(await screen.findByText('2 sales · $118.00 after stall fees')).toBeOnTheScreen();
});

test('a month between two sales is a gap in the chart', async () => {
  await renderTwoSales();

  expect(await screen.findByLabelText('February 2026, no sales')).toBeOnTheScreen();
});

test('the export holds only the sales of the chosen event', async () => {
  const app = await renderTwoSales();

  await chooseFilter(app, 'Event', 'Spring Fair');
  await screen.findByText('1 sale · $80.00 after stall fees');
  await pressButton(app, 'Export these sales');

  expect(parseSharedCsv(app.device)).toMatchObject([{ description: 'Vase' }]);
});

test('an end date before the start date moves the start date with it', async () => {
  const app = await renderTwoSales();

  await chooseFilter(app, 'Dates', 'Choose dates…');
  await pressButton(app, 'To');
  await pickDateTime(new Date(2026, 0, 20));
  await pressButton(app, 'Show sales');

  expect(await screen.findByText('Jan 20, 2026 – Jan 20, 2026')).toBeOnTheScreen();
});

test('a filter with no matches offers to show all sales', async () => {
  const app = await renderTwoSales();

  await chooseFilter(app, 'Dates', 'Last year');
  await pressButton(app, 'Show all sales');

  expect(await screen.findByText('$158.00')).toBeOnTheScreen();
});

test('the chart shows an edited price on return', async () => {
  const app = await renderTwoSales();

  await pressButton(app, 'Mug');
  await fillField(app, 'Price', '50');
  await pressButton(app, 'Save.*');

  expect(await screen.findByLabelText('March 2026, $50.00')).toBeOnTheScreen();
});

test('a failed export says so', async () => {
  const app = await renderTwoSales();
  app.platform.appProcess.failCalls(call => call.name === 'fileStore.writeText');

  await pressButton(app, 'Export these sales');

  expect(await screen.findByText(/The spreadsheet couldn’t be made/)).toBeOnTheScreen();
});

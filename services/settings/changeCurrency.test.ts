import sql from 'sql-template-tag';
import { ROW_SCHEMAS } from '../../database/schema';
import { amountColumn } from '../../database/tables/columns';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { AMOUNT_COLUMNS, changeCurrency } from './changeCurrency';

function listPrices(context) {
  return context.database.queryAll(
    sql`SELECT price, currency FROM pieces, settings ORDER BY serialNumber`,
  );
}

test.each([
  ['EUR', 3800],
  ['JPY', 38],
  ['KWD', 38000],
])('a price of 38.00 keeps its face value in %s', async (currency, price) => {
  const context = await createTestContext();
  await insertPiece(context, { price: 3800 });

  await changeCurrency(context, currency);

  expect(await listPrices(context)).toEqual([{ price, currency }]);
});

test('a change that would round an amount is refused with the number of such amounts', async () => {
  const context = await createTestContext();
  await insertPiece(context, { price: 3800 });
  await insertPiece(context, { price: 1250 });

  await expect(changeCurrency(context, 'JPY')).rejects.toMatchObject({
    code: 'CURRENCY_CHANGE_ROUNDS',
    details: { amountCount: 1 },
  });
});

test('a failure after the rescaling leaves the amounts and the currency unchanged', async () => {
  const context = await createTestContext();
  await insertPiece(context, { price: 3800 });
  context.platform.appProcess.failCalls(call => String(call.args[0]).includes('SET currency'));

  await expect(changeCurrency(context, 'JPY')).rejects.toThrow();

  expect(await listPrices(context)).toEqual([{ price: 3800, currency: 'USD' }]);
});

test('every amount column of the schema is rescaled', () => {
  const schemaColumns = Object.entries(ROW_SCHEMAS).flatMap(([tableName, schema]) =>
    Object.entries(schema.shape)
      .filter(([, column]) => (column.unwrap?.() ?? column) === amountColumn)
      .map(([columnName]) => [tableName, columnName]),
  );

  expect(AMOUNT_COLUMNS).toEqual(schemaColumns);
});

import sql from 'sql-template-tag';
import { createTestContext } from '../test/testContext';
import { ROW_SCHEMAS } from './schema';

// Backup, restore and change tracking cover exactly what ROW_SCHEMAS describes.

test('every table has a row schema', async () => {
  const { database } = await createTestContext();

  const tables = await database.queryAll(sql`SELECT name FROM sqlite_schema WHERE type = 'table'`);

  expect(tables.map(table => table.name).sort()).toEqual(Object.keys(ROW_SCHEMAS).sort());
});

test.each(Object.keys(ROW_SCHEMAS))('every column of %s is in its row schema', async tableName => {
  const { database } = await createTestContext();

  const columns = await database.queryAll(sql`SELECT name FROM pragma_table_info(${tableName})`);

  expect(columns.map(column => column.name).sort()).toEqual(
    Object.keys(ROW_SCHEMAS[tableName].shape).sort(),
  );
});

import sql from 'sql-template-tag';
import { insertPiece } from '../test/builders/pieces';
import { createTestContext } from '../test/testContext';

const insertLocation = (executor, name) =>
  executor.execute(sql`INSERT INTO locations (id, name) VALUES (${name}, ${name})`);
const listLocations = executor => executor.queryAll(sql`SELECT name FROM locations`);

test('a failed transaction rolls back and rejects with the original error', async () => {
  const { database } = await createTestContext();
  const error = new RangeError('operation failed');

  const transaction = database.runTransaction(async executor => {
    await insertLocation(executor, 'Shelf A');
    throw error;
  });

  await expect(transaction).rejects.toBe(error);
  expect(await listLocations(database)).toEqual([]);
});

test('a concurrent write is not lost when a transaction rolls back', async () => {
  const { database } = await createTestContext();

  await Promise.allSettled([
    database.runTransaction(async executor => {
      await insertLocation(executor, 'Shelf A');
      throw new Error('operation failed');
    }),
    insertLocation(database, 'Shelf B'),
  ]);

  expect(await listLocations(database)).toEqual([{ name: 'Shelf B' }]);
});

test('a failed commit rolls back, so the next transaction starts clean', async () => {
  const context = await createTestContext();
  const { database } = context;
  await insertPiece(context);
  const deferredViolation = database.runTransaction(executor =>
    executor.execute(sql`UPDATE pieces SET coverPhotoId = 'missing'`),
  );
  await expect(deferredViolation).rejects.toThrow('FOREIGN KEY');

  await database.runTransaction(executor => insertLocation(executor, 'Shelf A'));

  expect(await listLocations(database)).toEqual([{ name: 'Shelf A' }]);
});

test('a snapshot waits for the open transaction', async () => {
  const { database, device } = await createTestContext();

  await Promise.all([
    database.runTransaction(executor => insertLocation(executor, 'Shelf A')),
    database.writeSnapshot('/documents/snapshot.db'),
  ]);

  const snapshot = await device.sqlDriver.open('/documents/snapshot.db');
  expect(await snapshot.execute('SELECT name FROM locations')).toEqual([{ name: 'Shelf A' }]);
});

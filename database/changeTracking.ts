import { listColumnNames, RECORD_TABLE_NAMES } from './recordTables';

/** Reminder bookkeeping, which changes without any action of the user. */
const UNTRACKED_COLUMN_NAME = 'notificationId';

function createTrigger(name: string, event: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event}
    BEGIN UPDATE settings SET changeCount = changeCount + 1; END`;
}

/** Triggers see every write, cascades included, so no service has to report its changes. */
export const CHANGE_TRACKING_STATEMENTS = [
  createTrigger('currencyUpdated', 'UPDATE OF currency ON settings'),
  ...RECORD_TABLE_NAMES.flatMap(tableName => {
    const columnNames = listColumnNames(tableName).filter(name => name !== UNTRACKED_COLUMN_NAME);
    return [
      createTrigger(`${tableName}Inserted`, `INSERT ON ${tableName}`),
      createTrigger(`${tableName}Updated`, `UPDATE OF ${columnNames.join(', ')} ON ${tableName}`),
      createTrigger(`${tableName}Deleted`, `DELETE ON ${tableName}`),
    ];
  }),
];

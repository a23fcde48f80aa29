import { readFileSync } from 'node:fs';
import { listColumnNames, RECORD_TABLE_NAMES } from '../../database/recordTables';

const DOCUMENT_LINES = readFileSync(`${__dirname}/../../docs/backup-format.md`, 'utf8').split('\n');

test.each(RECORD_TABLE_NAMES)('docs/backup-format.md names every column of %s', tableName => {
  const tableLine = DOCUMENT_LINES.find(line => line.startsWith(`| \`${tableName}\``)) ?? '';

  const undocumentedNames = listColumnNames(tableName).filter(
    columnName => !tableLine.includes(`\`${columnName}\``),
  );

  expect(undocumentedNames).toEqual([]);
});

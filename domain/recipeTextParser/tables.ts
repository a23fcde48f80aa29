import Papa from 'papaparse';

interface TableColumns {
  nameIndex: number;
  amountIndex: number;
  /** -1 if the table has no such column. */
  unitIndex: number;
  additionIndex: number;
}

const NAME_HEADER = /^(?:raw )?(?:materials?|ingredients?|recipe|rohstoffe?|item)(?:[ _]name)?:?$/i;
const AMOUNT_HEADER =
  /^(?:%|(?:amount|amt|percent|percentage|pct|parts|grams|weight|qty|quantity|menge)\b)/i;
const UNIT_HEADER = /^units?$/i;
const ADDITION_HEADER = /^(?:is[ _]?)?(?:addition(?:al|s)?|additive|added|type|section|role)\??$/i;
const ADDITION_VALUE = /^(?:true|yes|y|x|1|\+|add\w*|colou?rants?)$/i;

/** A comma that cannot be a decimal comma: `Silica,30`, `30,Silica`, `"30","Silica"` or `Frit 3134,30`. */
const CSV_ROW =
  /[\p{L})"],"?[\d.]{1,12} ?[%g]?"?(?:,|$)|^[\d.]{1,12}%?,"?\p{L}|","|frit \d{4},\d/iu;

/**
 * Rewrites delimited lines with a tab between their cells. Below a header that names its columns,
 * a line keeps its material, its amount and its notes, in that order.
 */
export function normalizeTableLines(lines: readonly string[]): string[] {
  const isCsv = lines.some(
    line => !/[\t|;]/.test(line) && (CSV_ROW.test(line) || findColumns(line.split(','))),
  );
  let columns: TableColumns | undefined;

  return lines.map(line => {
    const cells = parseCells(line, isCsv);
    const headerColumns = findColumns(cells);
    columns = headerColumns ?? columns;
    return (columns && !headerColumns ? selectCells(cells, columns) : cells).join('\t');
  });
}

function parseCells(line: string, isCsv: boolean): string[] {
  const delimiter = ['\t', '|', ';', ...(isCsv ? [','] : [])].find(mark => line.includes(mark));
  const [cells = []] = Papa.parse<string[]>(line, { delimiter: delimiter ?? '\t' }).data;
  return cells.map(cell => cell.trim());
}

function findColumns(cells: readonly string[]): TableColumns | undefined {
  const findIndex = (header: RegExp): number => cells.findIndex(cell => header.test(cell.trim()));
  const columns = {
    nameIndex: findIndex(NAME_HEADER),
    amountIndex: findIndex(AMOUNT_HEADER),
    unitIndex: findIndex(UNIT_HEADER),
    additionIndex: findIndex(ADDITION_HEADER),
  };
  // `Amount v1` beside `Amount v2` names no single column.
  const amountHeaders = cells.filter(cell => AMOUNT_HEADER.test(cell));
  const isAmbiguous = amountHeaders.length > 1 && /\d/.test(amountHeaders[0] ?? '');
  return columns.nameIndex === -1 || columns.amountIndex === -1 || isAmbiguous
    ? undefined
    : columns;
}

function selectCells(cells: readonly string[], columns: TableColumns): readonly string[] {
  const name = cells[columns.nameIndex] ?? '';
  const amount = cells[columns.amountIndex];
  if (!/\p{L}/u.test(name) || amount === undefined) return cells;

  const marker = ADDITION_VALUE.test(cells[columns.additionIndex] ?? '') ? '+' : '';
  const selectedIndexes = Object.values(columns);
  const notes = cells.filter(
    (cell, index) => !selectedIndexes.includes(index) && /^\p{L}/u.test(cell),
  );
  return [marker + name, `${amount} ${cells[columns.unitIndex] ?? ''}`, ...notes];
}

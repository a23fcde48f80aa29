import { resolveMaterial } from '../materials/materialCatalog';
import { isTotalValid, sumPercents } from '../recipes';
import { estimateValue, type AmountRow } from './amountValues';
import { RecipeTextError } from './recipeTextError';
import type { ResolvedRow } from './rowLayout';
import { joinTokens, type Token } from './tokens';

interface ColumnChoice {
  columnCount: number;
  amountIndex: number;
}

/** Allows for a column that was rounded to whole numbers. */
const SHARE_TOLERANCE = 0.01;
const MESH_SIZES = ['200', '325', '400'];

/**
 * Chooses the amount column from the base rows. Several columns must describe one recipe, as a
 * percentage, a batch weight and a running total do. The percentages are preferred.
 */
export function chooseColumn(baseRows: readonly ResolvedRow[]): ColumnChoice {
  const columnCount = Math.min(...baseRows.map(row => listNumberTokens(row).length));
  if (columnCount === 1) return { columnCount, amountIndex: 0 };

  const columns = Array.from({ length: columnCount }, (_, index) =>
    baseRows.map(row => estimateValue(partitionNumbers(row, columnCount).columnTokens[index])),
  );
  const amountColumns = columns.filter(
    column => !isRowNumbers(column) && !columns.some(other => isRunningTotal(column, other)),
  );
  const chosenColumn =
    amountColumns.find(column => isTotalValid(sumPercents(column))) ?? amountColumns[0];
  if (!chosenColumn || !amountColumns.every(column => isProportional(column, chosenColumn))) {
    throw new RecipeTextError('RECIPE_TEXT_AMOUNT_AMBIGUOUS', baseRows[0]?.line);
  }
  return { columnCount, amountIndex: columns.indexOf(chosenColumn) };
}

/** Throws for `Silica 325` among percentages, which is a mesh size with no amount after it. */
export function rejectMeshSizeAmounts(baseRows: readonly AmountRow[]): void {
  const meshRow = baseRows.find(
    ({ material, digits, unit }) =>
      !unit && MESH_SIZES.includes(digits) && resolveMaterial(`${material} ${digits}`),
  );
  const otherAmounts = baseRows.filter(row => row !== meshRow).map(row => Number(row.digits));
  if (meshRow && sumPercents(otherAmounts) < 100) {
    throw new RecipeTextError('RECIPE_TEXT_AMOUNT_MISSING', meshRow.line);
  }
}

/** Returns the row's amount. A number that is in no column becomes part of the name. */
export function selectAmount(row: ResolvedRow, choice: ColumnChoice): AmountRow {
  const { columnTokens, extraTokens } = partitionNumbers(row, choice.columnCount);
  const amount = columnTokens[choice.amountIndex]?.amount;
  const nameParts = [row.name, joinTokens(extraTokens)].filter(Boolean);
  const material = (row.layout === 'amountFirst' ? nameParts.reverse() : nameParts).join(' ');

  const hasExtraAmount = extraTokens.some(
    token => row.layout === 'cells' || !/^\(?\d+\)?$/.test(token.text),
  );
  if (!amount || hasExtraAmount || endsWithSecondAmount(material)) {
    throw new RecipeTextError('RECIPE_TEXT_AMOUNT_AMBIGUOUS', row.line);
  }
  return { material, ...amount, line: row.line };
}

/** Returns the row's numbers, with a weight such as `1 350 g` as one. */
function listNumberTokens({ amountTokens, layout }: ResolvedRow): Token[] {
  const [thousands, rest] = amountTokens.slice(-2);
  const isSpaceGrouped =
    /^\d{1,2}$/.test(thousands?.text ?? '') &&
    /^\d{3}(?!\d)/.test(rest?.text ?? '') &&
    thousands?.cellIndex === rest?.cellIndex &&
    (layout === 'cells' || rest?.amount?.unit === 'g');
  if (!isSpaceGrouped || !thousands || !rest?.amount) return amountTokens;

  const amount = { ...rest.amount, digits: thousands.text + rest.amount.digits };
  return [...amountTokens.slice(0, -2), { ...rest, amount }];
}

/** The columns are the numbers furthest from the name. */
function partitionNumbers(
  row: ResolvedRow,
  columnCount: number,
): { columnTokens: Token[]; extraTokens: Token[] } {
  const tokens = listNumberTokens(row);
  return row.layout === 'amountLast'
    ? { columnTokens: tokens.slice(-columnCount), extraTokens: tokens.slice(0, -columnCount) }
    : { columnTokens: tokens.slice(0, columnCount), extraTokens: tokens.slice(columnCount) };
}

/** True for `Silica 30`, a known material and a number too small for a mesh size or a code. */
function endsWithSecondAmount(material: string): boolean {
  const name = material.replace(/ \d{1,2}(?:[.,]\d+)?%?$|^\d{1,2} /, '');
  return !resolveMaterial(material) && resolveMaterial(name) !== undefined;
}

function isRowNumbers(column: readonly number[]): boolean {
  return column.every((value, index) => value === index + 1);
}

function isRunningTotal(column: readonly number[], source: readonly number[]): boolean {
  const increments = column.map((value, index) => value - (column[index - 1] ?? 0));
  return column.length > 1 && column !== source && isProportional(increments, source);
}

function isProportional(first: readonly number[], second: readonly number[]): boolean {
  const [firstTotal, secondTotal] = [sumPercents(first), sumPercents(second)];
  return first.every(
    (value, index) =>
      Math.abs(value / firstTotal - (second[index] ?? 0) / secondTotal) <= SHARE_TOLERANCE,
  );
}

import { estimateValue } from './amountValues';
import type { LineItem } from './lineItems';
import { RecipeTextError } from './recipeTextError';
import type { RowReading } from './rowReadings';
import { isFormulaName } from './vocabulary';

type RowItem = Extract<LineItem, { kind: 'row' }>;

/** A row with the one reading that fits the rest of the text. */
export type ResolvedRow = Omit<RowItem, 'readings'> & RowReading;
export type ResolvedItem = Exclude<LineItem, RowItem> | ResolvedRow;

/** With fewer rows than this, a name such as `TiO2` is a material and not part of an analysis. */
const MIN_ANALYSIS_ROW_COUNT = 3;

/** Chooses each row's reading, and turns the rows of an oxide analysis into text. */
export function resolveRowLayouts(items: readonly LineItem[]): ResolvedItem[] {
  const rows = items.filter(item => item.kind === 'row');
  const isFormulaRow = (row: RowItem): boolean =>
    row.readings.some(({ name }) => isFormulaName(name));
  const hasAnalysis = rows.filter(isFormulaRow).length >= MIN_ANALYSIS_ROW_COUNT;
  const prevailingLayout = findPrevailingLayout(rows);

  return items.map(item => {
    if (item.kind !== 'row') return item;
    if (hasAnalysis && isFormulaRow(item)) return { ...item, kind: 'text' };
    return { ...item, ...chooseReading(item, prevailingLayout) };
  });
}

function findPrevailingLayout(rows: readonly RowItem[]): RowReading['layout'] | undefined {
  const countRows = (layout: RowReading['layout']): number =>
    rows.filter(({ readings }) => readings.some(reading => reading.layout === layout)).length;
  const difference = countRows('amountFirst') - countRows('amountLast');
  if (difference === 0) return undefined;
  return difference > 0 ? 'amountFirst' : 'amountLast';
}

/** In `20% Spar 200` the unit marks the amount. In `20 Spar 200` only the other rows can. */
function chooseReading(row: RowItem, prevailingLayout: string | undefined): RowReading {
  const readingsWithUnit = row.readings.filter(hasUnit);
  const readings = readingsWithUnit.length === 1 ? readingsWithUnit : row.readings;
  const reading = readings.find(
    ({ layout }) => readings.length === 1 || layout === prevailingLayout,
  );
  if (!reading) throw new RecipeTextError('RECIPE_TEXT_AMOUNT_AMBIGUOUS', row.line);
  return reading;
}

export function hasUnit({ amountTokens }: RowReading): boolean {
  return amountTokens.some(token => token.amount?.unit);
}

/** The value of the number furthest from the name, before a column is chosen. */
export function estimateRowValue({ amountTokens, layout }: RowReading): number {
  return estimateValue(amountTokens.at(layout === 'amountLast' ? -1 : 0));
}

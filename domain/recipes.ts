export interface RecipeRow {
  material: string;
  percent: number;
}

/** The base `ingredients` sum to 100. `additions` are percentages of that base, on top of it. */
export interface RecipeFormula {
  ingredients: RecipeRow[];
  additions: RecipeRow[];
}

export const MAX_PERCENT_DECIMALS = 4;

/** Percentages are summed as whole units of 0.0001%, so a total has no floating-point error. */
const UNITS_PER_PERCENT = 10 ** MAX_PERCENT_DECIMALS;
const MIN_TOTAL = 99.5;
const MAX_TOTAL = 100.5;

function toUnits(percent: number): number {
  return Math.round(percent * UNITS_PER_PERCENT);
}

export function sumPercents(percents: readonly number[]): number {
  return percents.reduce((sum, percent) => sum + toUnits(percent), 0) / UNITS_PER_PERCENT;
}

export function calculateTotal(rows: readonly RecipeRow[]): number {
  return sumPercents(rows.map(row => row.percent));
}

/** The 100 ± 0.5 rule, inclusive. */
export function isTotalValid(total: number): boolean {
  return total >= MIN_TOTAL && total <= MAX_TOTAL;
}

/**
 * Multiplies every row, additions included, by the factor that makes the ingredients sum to exactly
 * 100. The rows may be weights. The largest ingredient takes the rounding difference.
 */
export function scaleToHundred({ ingredients, additions }: RecipeFormula): RecipeFormula {
  const total = calculateTotal(ingredients);
  if (total === 0) return { ingredients, additions };

  const scaleRow = (row: RecipeRow): RecipeRow => ({
    ...row,
    percent: roundPercent((row.percent * 100) / total),
  });
  const scaledRows = ingredients.map(scaleRow);
  const percents = scaledRows.map(row => row.percent);
  const largestIndex = percents.indexOf(Math.max(...percents));
  const difference = 100 - sumPercents(percents);

  return {
    ingredients: scaledRows.map((row, index) =>
      index === largestIndex ? { ...row, percent: sumPercents([row.percent, difference]) } : row,
    ),
    additions: additions.map(scaleRow),
  };
}

/** Two decimals, or all four below 1%, where a colorant's third decimal shows in the glaze. */
function roundPercent(percent: number): number {
  return Number(percent.toFixed(percent < 1 ? MAX_PERCENT_DECIMALS : 2));
}

export interface BatchRow extends RecipeRow {
  /** Changes with the material or its weight, so a tick never carries over to a different weight. */
  key: string;
  grams: number;
}

/** The base weighs `batchGrams`, and the additions go on top. */
export function calculateBatch(
  formula: RecipeFormula,
  batchGrams: number,
): Record<keyof RecipeFormula, BatchRow[]> {
  const createBatchRows = (section: keyof RecipeFormula): BatchRow[] =>
    formula[section].map((row, index) => {
      const grams = (toUnits(row.percent) * batchGrams) / (100 * UNITS_PER_PERCENT);
      return { ...row, grams, key: `${section}:${index}:${row.material}:${grams}` };
    });
  return { ingredients: createBatchRows('ingredients'), additions: createBatchRows('additions') };
}

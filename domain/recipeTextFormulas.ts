import { calculateTotal, isTotalValid, scaleToHundred, type RecipeFormula } from './recipes';
import type { RecipeTextContent } from './recipeText';

export interface FormulaOption {
  kind: 'trailingAdditions' | 'scaled' | 'asWritten';
  formula: RecipeFormula;
}

/** Rows past the first 100 that total more than this are unlikely to be additions. */
const MAX_TRAILING_ADDITIONS_TOTAL = 25;

/** Returns the ways to turn pasted amounts into percentages, with the likeliest first. */
export function listFormulaOptions(recipe: RecipeTextContent): [FormulaOption, ...FormulaOption[]] {
  const formula = {
    ingredients: recipe.ingredients.map(({ material, amount }) => ({ material, percent: amount })),
    additions: recipe.additions.map(({ material, amount }) => ({ material, percent: amount })),
  };
  const asWritten: FormulaOption = { kind: 'asWritten', formula };
  if (isTotalValid(calculateTotal(formula.ingredients))) return [asWritten];

  const scaled: FormulaOption = { kind: 'scaled', formula: scaleToHundred(formula) };
  const splitFormula = splitTrailingAdditions(formula);
  return splitFormula
    ? [{ kind: 'trailingAdditions', formula: splitFormula }, scaled, asWritten]
    : [scaled, asWritten];
}

/** Many recipes list their colorants straight after a base of 100, with no heading. */
function splitTrailingAdditions({ ingredients, additions }: RecipeFormula): RecipeFormula | null {
  const totals = ingredients.map((_, index) => calculateTotal(ingredients.slice(0, index + 1)));
  const lastBaseIndex = totals.includes(100) ? totals.indexOf(100) : totals.findIndex(isTotalValid);
  const trailingRows = ingredients.slice(lastBaseIndex + 1);
  if (lastBaseIndex === -1 || calculateTotal(trailingRows) > MAX_TRAILING_ADDITIONS_TOTAL) {
    return null;
  }
  return {
    ingredients: ingredients.slice(0, lastBaseIndex + 1),
    additions: [...trailingRows, ...additions],
  };
}

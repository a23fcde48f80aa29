import { createMaterialKey } from './materials/materialCatalog';
import { MAX_RECIPE_ROWS } from './recipeSchemas';
import { sumPercents } from './recipes';
import {
  chooseColumn,
  rejectMeshSizeAmounts,
  selectAmount,
} from './recipeTextParser/amountColumns';
import { convertAmounts, type ParsedRow } from './recipeTextParser/amountValues';
import { listLineItems } from './recipeTextParser/lineItems';
import { RecipeTextError, type RecipeTextErrorCode } from './recipeTextParser/recipeTextError';
import { resolveRowLayouts } from './recipeTextParser/rowLayout';
import { assignSections } from './recipeTextParser/sections';
import { splitSourceLines } from './recipeTextParser/sourceLines';
import { demoteTitle } from './recipeTextParser/titleLines';

const MAX_RECIPE_TEXT_LENGTH = 20_000;

/** Additions that weigh this share of the base are a second recipe. */
const MAX_ADDITIONS_SHARE = 0.9;

/** The amounts are as written, percentages or weights, and all in one unit. */
export interface RecipeTextContent {
  ingredients: ParsedRow[];
  additions: ParsedRow[];
  /** Titles, firing notes and remarks: the text that became no row. */
  ignoredLines: string[];
}

type RecipeTextResult =
  ({ ok: true } & RecipeTextContent) | { ok: false; errorCode: RecipeTextErrorCode };

/** Reads a pasted recipe in linear time. Text that has several meanings is refused. Never throws. */
export function parseRecipeText(text: string): RecipeTextResult {
  const result = readRecipeOrError(text);
  return result instanceof RecipeTextError
    ? { ok: false, errorCode: result.code }
    : { ok: true, ...result };
}

/** Returns the line for which `parseRecipeText` refuses `text`, if a single line is the cause. */
export function findRefusedLine(text: string): string | undefined {
  const result = readRecipeOrError(text);
  return result instanceof RecipeTextError ? result.line : undefined;
}

function readRecipeOrError(text: string): RecipeTextContent | RecipeTextError {
  try {
    return readRecipe(text);
  } catch (error) {
    if (error instanceof RecipeTextError) return error;
    throw error;
  }
}

function readRecipe(text: string): RecipeTextContent {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) throw new RecipeTextError('RECIPE_TEXT_TOO_LONG');
  if (text.trim() === '') throw new RecipeTextError('RECIPE_TEXT_EMPTY');

  const items = resolveRowLayouts(splitSourceLines(text).flatMap(listLineItems));
  if (!items.some(item => item.kind === 'row')) throw new RecipeTextError('RECIPE_TEXT_NO_ROWS');

  const { baseRows, additionRows, ignoredLines } = assignSections(demoteTitle(items));
  if (baseRows.length === 0) {
    throw new RecipeTextError(additionRows[0] ? 'RECIPE_TEXT_NO_BASE' : 'RECIPE_TEXT_NO_ROWS');
  }
  if (Math.max(baseRows.length, additionRows.length) > MAX_RECIPE_ROWS) {
    throw new RecipeTextError('RECIPE_TEXT_TOO_MANY_ROWS');
  }

  const column = chooseColumn(baseRows);
  const baseAmounts = baseRows.map(row => selectAmount(row, column));
  rejectMeshSizeAmounts(baseAmounts);
  const { ingredients, additions } = convertAmounts(
    baseAmounts,
    additionRows.map(row => selectAmount(row, column)),
  );
  if (sumRowAmounts(ingredients) === 0) throw new RecipeTextError('RECIPE_TEXT_NO_ROWS');
  if (hasSeveralRecipes(ingredients, additions)) {
    throw new RecipeTextError('RECIPE_TEXT_SEVERAL_RECIPES');
  }

  const zeroRows = [...ingredients, ...additions].filter(row => row.amount === 0);
  return {
    ingredients: ingredients.filter(row => row.amount > 0),
    additions: additions.filter(row => row.amount > 0),
    ignoredLines: [...ignoredLines, ...zeroRows.map(row => `${row.material} 0`)],
  };
}

function sumRowAmounts(rows: readonly ParsedRow[]): number {
  return sumPercents(rows.map(row => row.amount));
}

/** One material may be listed twice, but a second recipe repeats several, or follows a total. */
function hasSeveralRecipes(ingredients: ParsedRow[], additions: ParsedRow[]): boolean {
  const materialKeys = new Set(ingredients.map(row => createMaterialKey(row.material)));
  return (
    ingredients.length - materialKeys.size > 1 ||
    sumRowAmounts(additions) >= sumRowAmounts(ingredients) * MAX_ADDITIONS_SHARE
  );
}

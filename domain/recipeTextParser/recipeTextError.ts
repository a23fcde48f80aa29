export type RecipeTextErrorCode =
  | 'RECIPE_TEXT_EMPTY'
  | 'RECIPE_TEXT_TOO_LONG'
  | 'RECIPE_TEXT_TOO_MANY_ROWS'
  | 'RECIPE_TEXT_NO_ROWS'
  | 'RECIPE_TEXT_NO_BASE'
  | 'RECIPE_TEXT_SEVERAL_RECIPES'
  | 'RECIPE_TEXT_ALTERNATIVES'
  | 'RECIPE_TEXT_AMOUNT_MISSING'
  | 'RECIPE_TEXT_AMOUNT_RANGE'
  | 'RECIPE_TEXT_AMOUNT_INVALID'
  | 'RECIPE_TEXT_AMOUNT_AMBIGUOUS'
  | 'RECIPE_TEXT_SEPARATOR_AMBIGUOUS'
  | 'RECIPE_TEXT_MIXED_UNITS'
  | 'RECIPE_TEXT_VOLUME_UNIT';

/** Stops parsing. It never leaves `domain/recipeText.ts`, which turns it into a result. */
export class RecipeTextError extends Error {
  override readonly name = 'RecipeTextError';

  constructor(
    readonly code: RecipeTextErrorCode,
    /** The pasted line that caused the error, if a single line did. */
    readonly line?: string,
  ) {
    super(line === undefined ? code : `${code} in line "${line}"`);
  }
}

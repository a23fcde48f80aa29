import pluralize from 'pluralize';
import { MAX_QUANTITY } from '../domain/recipeNumbers';
import { MAX_PERCENT_DECIMALS } from '../domain/recipes';
import { MAX_RECIPE_ROWS } from '../domain/recipeSchemas';
import type { GlazeErrorCode } from '../services/errors/glazeErrorCodes';
import type { ErrorDetails } from '../services/errors/serviceError';
import type { ErrorMessages } from './errorMessages';

/** `14 pieces, 1 draft and 2 test tiles`. */
function describeUsage({ pieceCount, draftCount, tileCount }: ErrorDetails): string {
  return Object.entries({ piece: pieceCount, draft: draftCount, 'test tile': tileCount })
    .filter(([, count]) => Number(count) > 0)
    .map(([noun, count]) => pluralize(noun, Number(count), true))
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
}

export const GLAZE_MESSAGES: ErrorMessages<GlazeErrorCode> = {
  QUANTITY_ZERO: 'Enter more than zero.',
  QUANTITY_TOO_LARGE: () => `The largest amount is ${MAX_QUANTITY.toLocaleString()}.`,
  PERCENT_AMBIGUOUS:
    'This could mean thousands or decimals. Leave the mark out for thousands, or add a 0 at the end for decimals.',
  PERCENT_TOO_MANY_DECIMALS: `Use at most ${MAX_PERCENT_DECIMALS} decimals.`,
  GRAMS_TOO_MANY_DECIMALS: 'Use at most 2 decimals. For thousands, leave the mark out, as in 1250.',
  MATERIAL_REQUIRED: 'Name the material.',
  RECIPE_TOO_MANY_ROWS: `A recipe holds up to ${MAX_RECIPE_ROWS} ingredients and ${MAX_RECIPE_ROWS} additions.`,
  RECIPE_TOTAL_OUT_OF_RANGE: 'The ingredients must add up to 100, give or take 0.5.',
  VERSION_IN_USE: details =>
    `Version ${details.versionNumber} is used by ${describeUsage(details)}, so it stays as it was mixed. Make a new version to change it.`,
  VERSION_NOT_LATEST: ({ versionNumber }) =>
    `Version ${versionNumber} is part of this glaze’s history, so it stays as it was mixed. Make a new version to change the recipe.`,
  VERSION_DELETED: 'That glaze has been deleted. Choose another.',
  RECIPE_IN_USE: details =>
    `It is used by ${describeUsage(details)}. Archiving takes it out of your lists and keeps those records whole.`,
  RECIPE_KIND_MISMATCH: 'A commercial glaze has no recipe or versions. Add a new glaze instead.',
  TILE_VERSION_REQUIRED: 'Choose the glaze on this tile.',
  TILE_RATING_OUT_OF_RANGE: 'Rate it from 1 to 5.',
};

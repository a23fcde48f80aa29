import type { RecipeInputErrorCode } from '../../domain/recipeSchemas';

export type GlazeErrorCode =
  | RecipeInputErrorCode
  | 'VERSION_IN_USE'
  | 'VERSION_NOT_LATEST'
  | 'VERSION_DELETED'
  | 'RECIPE_IN_USE'
  | 'RECIPE_KIND_MISMATCH'
  | 'TILE_VERSION_REQUIRED'
  | 'TILE_RATING_OUT_OF_RANGE';

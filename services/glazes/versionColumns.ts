import sql from 'sql-template-tag';

/** Follows `recipeVersions` in a FROM clause. */
export const JOIN_RECIPE = sql`JOIN glazeRecipes ON glazeRecipes.id = recipeVersions.recipeId`;

/** An expression over both tables: `Tenmoku v3`, or only the name of a commercial glaze. */
export const VERSION_LABEL = sql`
  glazeRecipes.name || iif(glazeRecipes.kind = 'mixed', ' v' || recipeVersions.versionNumber, '')`;

/** An expression over `recipeVersions`. */
export const IS_LATEST_VERSION = sql`NOT EXISTS (
  SELECT 1 FROM recipeVersions AS later
  WHERE later.recipeId = recipeVersions.recipeId
    AND later.versionNumber > recipeVersions.versionNumber)`;

export const LAYER_SEPARATOR = ' + ';

import sql, { empty, type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { GlazeRecipeRow } from '../../database/tables/glazes';
import { compareByName } from '../catalog/catalogItems';
import { IS_LATEST_VERSION, JOIN_RECIPE, VERSION_LABEL } from './versionColumns';

export interface RecipeSummary extends GlazeRecipeRow {
  latestVersionId: string;
  latestVersionNumber: number;
  /** The photo of the highest-rated tile that has one. The newest tile wins a tie. */
  coverFileName: string | null;
}

/** Adds what the Glaze Lab shows and a picker does not. */
export interface LabRecipe extends RecipeSummary {
  /** The materials of the latest version, for search. */
  materialNames: string;
  tileCount: number;
  bestRating: number | null;
}

export interface VersionSummary {
  id: string;
  recipeId: string;
  recipeName: string;
  /** Such as `Tenmoku v3`. */
  label: string;
}

const RECIPE_TILES = sql`
  testTiles JOIN recipeVersions AS tileVersions
    ON tileVersions.id = testTiles.recipeVersionId AND tileVersions.recipeId = glazeRecipes.id`;

const LAB_COLUMNS = sql`
  concat_ws(' ',
    (SELECT group_concat(value ->> 'material', ' ') FROM json_each(ingredientsJson)),
    (SELECT group_concat(value ->> 'material', ' ') FROM json_each(additionsJson))
  ) AS materialNames,
  (SELECT count(*) FROM ${RECIPE_TILES}) AS tileCount,
  (SELECT max(rating) FROM ${RECIPE_TILES}) AS bestRating,`;

/** Every recipe, archived ones included, sorted by name. */
export function listRecipes(executor: SqlExecutor): Promise<RecipeSummary[]> {
  return queryRecipes(executor, empty);
}

export function listLabRecipes(executor: SqlExecutor): Promise<LabRecipe[]> {
  return queryRecipes(executor, LAB_COLUMNS);
}

async function queryRecipes<Recipe extends RecipeSummary>(
  executor: SqlExecutor,
  extraColumns: Sql,
): Promise<Recipe[]> {
  const recipes = await executor.queryAll<Recipe>(sql`
    SELECT
      ${extraColumns}
      glazeRecipes.*,
      recipeVersions.id AS latestVersionId,
      recipeVersions.versionNumber AS latestVersionNumber,
      (SELECT fileName FROM ${RECIPE_TILES}
        JOIN photos ON photos.testTileId = testTiles.id AND photos.sortIndex = 0
        ORDER BY rating DESC, testTiles.createdAt DESC LIMIT 1) AS coverFileName
    FROM recipeVersions ${JOIN_RECIPE} WHERE ${IS_LATEST_VERSION}`);
  return recipes.sort(compareByName);
}

/** Every version of every recipe, the highest version number first. */
export function listVersions(executor: SqlExecutor): Promise<VersionSummary[]> {
  return executor.queryAll<VersionSummary>(sql`
    SELECT recipeVersions.id, recipeId, name AS recipeName, ${VERSION_LABEL} AS label
    FROM recipeVersions ${JOIN_RECIPE} ORDER BY versionNumber DESC`);
}

import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { GlazeRecipeRow, RecipeVersionRow } from '../../database/tables/glazes';
import type { RecipeFormula, RecipeRow } from '../../domain/recipes';
import type { RecipeValues } from '../../domain/recipeSchemas';
import { requireRow, ServiceError } from '../errors/serviceError';
import { getVersionUsage, isInUse, type VersionUsage } from './versionUsage';

export interface RecipeVersion extends RecipeFormula {
  id: string;
  versionNumber: number;
  notes: string;
  createdAt: number;
  usage: VersionUsage;
}

export interface Recipe extends GlazeRecipeRow {
  /** Newest first. A commercial glaze has exactly one, with no rows. */
  versions: RecipeVersion[];
  latestVersion: RecipeVersion;
  usage: VersionUsage;
}

export async function getRecipe(executor: SqlExecutor, recipeId: string): Promise<Recipe> {
  const recipe = requireRow(
    await executor.queryFirst<GlazeRecipeRow>(
      sql`SELECT * FROM glazeRecipes WHERE id = ${recipeId}`,
    ),
    `recipeId ${recipeId}`,
  );
  const rows = await executor.queryAll<RecipeVersionRow>(
    sql`SELECT * FROM recipeVersions WHERE recipeId = ${recipeId} ORDER BY versionNumber DESC`,
  );
  const versions = await Promise.all(
    rows.map(async ({ ingredientsJson, additionsJson, ...row }) => ({
      ...row,
      ingredients: JSON.parse(ingredientsJson) as RecipeRow[],
      additions: JSON.parse(additionsJson) as RecipeRow[],
      usage: await getVersionUsage(executor, [row.id]),
    })),
  );
  const versionIds = versions.map(version => version.id);
  return {
    ...recipe,
    versions,
    latestVersion: requireRow(versions[0], `latest version of recipeId ${recipeId}`),
    usage: await getVersionUsage(executor, versionIds),
  };
}

/** The version `versionId` of `recipe`, or else its latest version. */
export function selectVersion(recipe: Recipe, versionId: string | undefined): RecipeVersion {
  return recipe.versions.find(({ id }) => id === versionId) ?? recipe.latestVersion;
}

/**
 * The reason why `version` is immutable, or undefined if it can be edited. A commercial glaze has
 * no formula to preserve, so it is always editable.
 */
export function findEditRefusal(recipe: Recipe, version: RecipeVersion): ServiceError | undefined {
  if (recipe.kind === 'commercial') return undefined;
  const { id, versionNumber, usage } = version;
  if (isInUse(usage)) {
    return new ServiceError('VERSION_IN_USE', `versionId ${id} is referenced`, {
      ...usage,
      versionNumber,
    });
  }
  if (id !== recipe.latestVersion.id) {
    return new ServiceError('VERSION_NOT_LATEST', `versionId ${id} has a later version`, {
      versionNumber,
    });
  }
  return undefined;
}

/** The reason why `recipe` cannot be deleted, or undefined if it can. */
export function findDeleteRefusal({ id, usage }: Recipe): ServiceError | undefined {
  if (!isInUse(usage)) return undefined;
  return new ServiceError('RECIPE_IN_USE', `recipeId ${id} has referenced versions`, { ...usage });
}

/** The values of `version` as the save functions take them. */
export function toRecipeValues(recipe: Recipe, version: RecipeVersion): RecipeValues {
  const { name, kind, brand, coneRange } = recipe;
  const { ingredients, additions, notes } = version;
  return {
    name,
    kind,
    brand: brand ?? '',
    coneRange: coneRange ?? '',
    ingredients,
    additions,
    notes,
  };
}

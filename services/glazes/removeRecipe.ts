import sql from 'sql-template-tag';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { findDeleteRefusal, getRecipe } from './getRecipe';
import { removeWeighing } from './weighing';

/** An archived recipe leaves the pickers, and still shows on its pieces and tiles. */
export function setRecipeArchived(
  { database }: ServiceContext,
  { recipeId, isArchived }: { recipeId: string; isArchived: boolean },
): Promise<void> {
  return database.execute(
    sql`UPDATE glazeRecipes SET isArchived = ${Number(isArchived)} WHERE id = ${recipeId}`,
  );
}

/** Refuses a recipe with a version in use. */
export async function deleteRecipe(context: ServiceContext, recipeId: string): Promise<void> {
  const versions = await context.database.runTransaction(async transaction => {
    const recipe = await getRecipe(transaction, recipeId);
    const refusal = findDeleteRefusal(recipe);
    if (refusal) throw refusal;
    await transaction.execute(sql`DELETE FROM glazeRecipes WHERE id = ${recipeId}`);
    return recipe.versions;
  });
  for (const version of versions) await runAfterCommit(() => removeWeighing(context, version.id));
}

import { useVersionsQuery } from './useRecipeQueries';

/** The name of a recipe, or undefined if `recipeId` is absent, deleted or still loading. */
export function useRecipeName(recipeId: string | undefined): string | undefined {
  return useVersionsQuery().data?.find(version => version.recipeId === recipeId)?.recipeName;
}

import type { ReactNode } from 'react';
import { useRecipesQuery } from '../../hooks/glazes/useRecipeQueries';
import { PickerSheet } from '../sheets/PickerSheet';
import { createRecipeOption } from './createRecipeOption';

/** Picks a recipe to filter by. Archived recipes come last, because their pieces still exist. */
export function RecipeSheet({ onSelect }: { onSelect: (recipeId: string) => void }): ReactNode {
  const { data: recipes, error, refetch } = useRecipesQuery();
  const options = recipes
    ?.slice()
    .sort((first, second) => first.isArchived - second.isArchived)
    .map(createRecipeOption);

  return (
    <PickerSheet
      title="Glaze"
      options={{ data: options, error, refetch }}
      emptyMessage="No glazes yet. Add one in the Glaze Lab."
      onSelect={onSelect}
    />
  );
}

import type { ReactNode } from 'react';
import { useRecipesQuery, useVersionsQuery } from '../../hooks/glazes/useRecipeQueries';
import type { RecipeSummary } from '../../services/glazes/listRecipes';
import type { PickerOption } from '../sheets/OptionListSheet';
import { PickerSheet } from '../sheets/PickerSheet';
import { useAddCommercialGlaze } from './useAddCommercialGlaze';
import { createRecipeOption } from './createRecipeOption';

interface VersionSheetProps {
  selectedId?: string;
  /** Offers only the versions of this recipe, even if it is archived. */
  recipeId?: string;
  onSelect: (versionId: string) => void;
}

/** Picks one version of a recipe. */
export function VersionSheet({ selectedId, recipeId, onSelect }: VersionSheetProps): ReactNode {
  const recipesQuery = useRecipesQuery();
  const versionsQuery = useVersionsQuery();
  const addCommercialGlaze = useAddCommercialGlaze(onSelect);
  const isAnyRecipe = recipeId === undefined;

  function createVersionOptions(recipe: RecipeSummary): PickerOption<string>[] {
    const recipeOption = createRecipeOption(recipe);
    return (versionsQuery.data ?? [])
      .filter(version => version.recipeId === recipe.id)
      .map(({ id, label }) => ({
        ...recipeOption,
        value: id,
        label,
        detail: id === recipe.latestVersionId ? recipeOption.detail : 'Earlier version',
      }));
  }

  const options = recipesQuery.data
    ?.filter(recipe => (isAnyRecipe ? !recipe.isArchived : recipe.id === recipeId))
    .flatMap(createVersionOptions);

  return (
    <PickerSheet
      title={isAnyRecipe ? 'Glaze' : 'Version'}
      options={{
        data: versionsQuery.data && options,
        error: recipesQuery.error ?? versionsQuery.error,
        refetch: () => Promise.all([recipesQuery.refetch(), versionsQuery.refetch()]),
      }}
      emptyMessage="No glazes yet. Type a name above to add a commercial glaze, or write a recipe in the Glaze Lab."
      selectedValue={selectedId}
      onSelect={onSelect}
      onCreate={isAnyRecipe ? addCommercialGlaze : undefined}
    />
  );
}

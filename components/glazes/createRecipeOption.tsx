import type { RecipeSummary } from '../../services/glazes/listRecipes';
import { joinDetails } from '../../utils/text';
import { Photo } from '../display/Photo';
import type { PickerOption } from '../sheets/OptionListSheet';
import { describeRecipe } from './describeRecipe';

export function createRecipeOption(recipe: RecipeSummary): PickerOption<string> {
  return {
    value: recipe.id,
    label: recipe.name,
    detail: joinDetails([describeRecipe(recipe), recipe.isArchived === 1 && 'Archived']),
    leading: (
      <Photo fileName={recipe.coverFileName} silhouette="tile" className="h-11 w-11 rounded-xl" />
    ),
  };
}

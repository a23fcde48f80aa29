import { setRecipeArchived } from '../../services/glazes/removeRecipe';
import { createRecipe, createRecipeVersion, EMPTY_RECIPE } from '../../services/glazes/saveRecipe';
import { SAMPLE_RECIPES, toRecipeRows } from './sampleRecipes';
import type { SampleStudio } from './sampleStudio';

export async function addSampleGlazes({ context, setDaysAgo }: SampleStudio): Promise<void> {
  for (const { name, coneRange, versions } of SAMPLE_RECIPES) {
    let recipeId: string | undefined;
    for (const { daysAgo, notes, ...percents } of versions) {
      setDaysAgo(daysAgo);
      const ingredients = toRecipeRows(percents.ingredients);
      const additions = toRecipeRows(percents.additions);
      const values = { ...EMPTY_RECIPE, name, coneRange, notes, ingredients, additions };
      if (recipeId === undefined) ({ recipeId } = await createRecipe(context, values));
      else await createRecipeVersion(context, { recipeId, values });
    }
  }

  await createRecipe(context, {
    kind: 'commercial',
    name: 'Blue Rutile',
    brand: 'Amaco',
    coneRange: '5-6',
    notes: 'Three brushed coats. Brown where it is thin.',
  });
  const { recipeId } = await createRecipe(context, {
    name: 'Old studio clear',
    coneRange: '6',
    ingredients: toRecipeRows({ 'Gerstley borate': 50, Silica: 30, Kaolin: 20 }),
    notes: 'Clouds over underglaze.',
  });
  await setRecipeArchived(context, { recipeId, isArchived: true });
}

import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { RecipeFormula, RecipeRow } from '../../../domain/recipes';
import type { RecipeValues, TypedRecipeValues, TypedRow } from '../../../domain/recipeSchemas';
import { useRecipeFormatter } from '../../../hooks/glazes/useRecipeFormatter';

export type RowSection = keyof RecipeFormula;
export type RowPath = `${RowSection}.${number}`;

export const BLANK_ROW: TypedRow = { material: '', percent: '' };

export function toTypedRows(
  rows: readonly RecipeRow[],
  formatNumber: (value: number) => string,
): TypedRow[] {
  return rows.map(({ material, percent }) => ({ material, percent: formatNumber(percent) }));
}

export function useRecipeFormContext(): UseFormReturn<TypedRecipeValues, unknown, RecipeValues> {
  return useFormContext<TypedRecipeValues, unknown, RecipeValues>();
}

/** Returns a function that replaces every row of the form. */
export function useReplaceRows(): (formula: RecipeFormula) => void {
  const { setValue, clearErrors } = useRecipeFormContext();
  const { formatNumber } = useRecipeFormatter();
  return ({ ingredients, additions }) => {
    setValue('ingredients', toTypedRows(ingredients, formatNumber), { shouldDirty: true });
    setValue('additions', toTypedRows(additions, formatNumber), { shouldDirty: true });
    clearErrors(['ingredients', 'additions']);
  };
}

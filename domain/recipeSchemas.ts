import { z } from 'zod';
import type { DecimalSeparator } from './decimalText';
import { nameSchema, notesSchema, optionalNameSchema } from './inputSchemas';
import { createPercentSchema, quantitySchema, type RecipeNumberErrorCode } from './recipeNumbers';
import { calculateTotal, isTotalValid, type RecipeFormula, type RecipeRow } from './recipes';

export type RecipeInputErrorCode =
  | RecipeNumberErrorCode
  | 'MATERIAL_REQUIRED'
  | 'RECIPE_TOO_MANY_ROWS'
  | 'RECIPE_TOTAL_OUT_OF_RANGE';

export const RECIPE_KINDS = ['mixed', 'commercial'] as const;
export type RecipeKind = (typeof RECIPE_KINDS)[number];

/** The values that belong to a recipe as a whole. They stay editable while it is in use. */
export type RecipeDetails = z.infer<typeof recipeDetailsSchema>;

export interface RecipeValues extends RecipeDetails, RecipeFormula {
  kind: RecipeKind;
  notes: string;
}

/** A row of the editor, as typed. */
export interface TypedRow {
  material: string;
  percent: string;
}

export interface TypedRecipeValues extends Omit<RecipeValues, keyof RecipeFormula> {
  ingredients: TypedRow[];
  additions: TypedRow[];
}

/** Applies to the ingredients and to the additions separately. */
export const MAX_RECIPE_ROWS = 100;

export const recipeDetailsSchema = z.object({
  name: nameSchema,
  brand: optionalNameSchema,
  coneRange: optionalNameSchema,
});

const materialSchema = optionalNameSchema.min(1, 'MATERIAL_REQUIRED');
const rowsSchema = z
  .array(z.object({ material: materialSchema, percent: quantitySchema }))
  .max(MAX_RECIPE_ROWS, 'RECIPE_TOO_MANY_ROWS');

const recipeFieldsSchema = recipeDetailsSchema.extend({
  kind: z.enum(RECIPE_KINDS),
  notes: notesSchema,
});

/** A commercial glaze keeps no rows, and a mixed glaze no brand. */
export const recipeSchema: z.ZodType<RecipeValues, RecipeValues> = recipeFieldsSchema
  .extend({ ingredients: rowsSchema, additions: rowsSchema })
  .overwrite(values =>
    values.kind === 'commercial'
      ? { ...values, ingredients: [], additions: [] }
      : { ...values, brand: '' },
  )
  .refine(
    values => values.kind === 'commercial' || isTotalValid(calculateTotal(values.ingredients)),
    {
      path: ['ingredients'],
      error: 'RECIPE_TOTAL_OUT_OF_RANGE',
    },
  );

/** `recipeSchema` for the editor, whose percentages are text and whose blank rows are dropped. */
export function createTypedRecipeSchema(
  separator: DecimalSeparator,
): z.ZodType<RecipeValues, TypedRecipeValues> {
  const typedRowsSchema = createTypedRowsSchema(separator);
  return recipeFieldsSchema
    .extend({ ingredients: typedRowsSchema, additions: typedRowsSchema })
    .pipe(recipeSchema);
}

export function isBlankRow(row: TypedRow): boolean {
  return row.material.trim() === '' && row.percent.trim() === '';
}

export function createTypedRowsSchema(
  separator: DecimalSeparator,
): z.ZodType<RecipeRow[], TypedRow[]> {
  const rowSchema = z.object({ material: materialSchema, percent: createPercentSchema(separator) });
  return z
    .array(
      z
        .object({ material: z.string(), percent: z.string() })
        .transform(row => (isBlankRow(row) ? null : row))
        .pipe(rowSchema.nullable()),
    )
    .transform(rows => rows.filter(row => row !== null));
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/fields/FormTextField';
import { FormConeField } from '../../../components/firings/FormConeField';
import { FormBody } from '../../../components/layout/FormBody';
import { usePlatform } from '../../../contexts/PlatformContext';
import { createTypedRecipeSchema, type RecipeValues } from '../../../domain/recipeSchemas';
import { useRecipeFormatter } from '../../../hooks/glazes/useRecipeFormatter';
import { useSaveGlazeMutation, type RecipeTarget } from '../../../hooks/glazes/useRecipeMutations';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { VersionReference } from '../../../services/glazes/saveRecipe';
import { FormulaFields } from './FormulaFields';
import { BLANK_ROW, toTypedRows, type RowPath } from './formRows';
import { MaterialSuggestions } from './MaterialSuggestions';
import { TotalBar } from './TotalBar';

const INITIAL_ROWS = [BLANK_ROW, BLANK_ROW, BLANK_ROW];

interface RecipeFormProps {
  target: RecipeTarget;
  initialValues: RecipeValues;
  submitLabel: string;
  onSaved: (saved: VersionReference) => void;
}

export function RecipeForm({
  target,
  initialValues,
  submitLabel,
  onSaved,
}: RecipeFormProps): ReactNode {
  const { decimalSeparator } = usePlatform().locale;
  const { formatNumber } = useRecipeFormatter();
  const saveRecipe = useSaveGlazeMutation(target);
  const [activeRow, setActiveRow] = useState<RowPath | null>(null);
  const { kind, ingredients, additions } = initialValues;
  const form = useForm({
    resolver: zodResolver(createTypedRecipeSchema(decimalSeparator)),
    defaultValues: {
      ...initialValues,
      ingredients: ingredients.length > 0 ? toTypedRows(ingredients, formatNumber) : INITIAL_ROWS,
      additions: toTypedRows(additions, formatNumber),
    },
  });
  const { control, handleSubmit, formState } = form;
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const clearActiveRow = (): void => setActiveRow(null);

  function closeAfterSave(saved: VersionReference): void {
    disableGuard();
    onSaved(saved);
  }

  const submitForm = handleSubmit(
    values => saveRecipe.mutate(values, { onSuccess: closeAfterSave }),
    clearActiveRow,
  );

  return (
    <FormProvider {...form}>
      <FormBody
        error={saveRecipe.error}
        submitButton={{
          label: submitLabel,
          isBusy: saveRecipe.isPending || saveRecipe.isSuccess,
          onPress: () => void submitForm(),
        }}
        footer={
          kind === 'mixed' &&
          (activeRow ? (
            <MaterialSuggestions rowPath={activeRow} fallback={<TotalBar />} />
          ) : (
            <TotalBar />
          ))
        }
      >
        <FormTextField control={control} name="name" label="Name" onFocus={clearActiveRow} />
        {kind === 'commercial' && (
          <FormTextField control={control} name="brand" label="Brand" autoCapitalize="words" />
        )}
        <FormConeField control={control} name="coneRange" label="Cone" onFocus={clearActiveRow} />
        {kind === 'mixed' && <FormulaFields onActiveRowChange={setActiveRow} />}
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder={
            kind === 'mixed' ? 'Sieve mesh, specific gravity, what changed' : 'Coats, how it layers'
          }
          multiline
          onFocus={clearActiveRow}
        />
      </FormBody>
    </FormProvider>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { recipeDetailsSchema, type RecipeDetails } from '../../domain/recipeSchemas';
import type { ServiceMutation } from '../../hooks/useServiceMutation';
import { FormTextField } from '../fields/FormTextField';
import { FormConeField } from '../firings/FormConeField';
import { FormSheet } from '../sheets/FormSheet';

interface RecipeDetailsSheetProps<Result> {
  title: string;
  subtitle: string;
  submitLabel: string;
  initialDetails: RecipeDetails;
  hasBrand: boolean;
  mutation: ServiceMutation<RecipeDetails, Result>;
  onSaved: (result: Result) => void;
}

/** The name, brand and cone of a glaze. */
export function RecipeDetailsSheet<Result>(props: RecipeDetailsSheetProps<Result>): ReactNode {
  const { title, subtitle, submitLabel, initialDetails, hasBrand, mutation, onSaved } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recipeDetailsSchema),
    defaultValues: initialDetails,
  });
  const submitForm = handleSubmit(details =>
    mutation.mutate(details, { onSuccess: result => onSaved(result) }),
  );

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      isDirty={formState.isDirty}
      error={mutation.error}
      submitButton={{
        label: submitLabel,
        isBusy: mutation.isPending,
        onPress: () => void submitForm(),
      }}
    >
      <FormTextField control={control} name="name" label="Name" />
      {hasBrand && (
        <FormTextField control={control} name="brand" label="Brand" autoCapitalize="words" />
      )}
      <FormConeField control={control} name="coneRange" label="Cone" />
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { RowGroup } from '../../../components/display/RowGroup';
import { FormSuggestionField } from '../../../components/fields/FormSuggestionField';
import { FormTextField } from '../../../components/fields/FormTextField';
import { LocalDateRow } from '../../../components/fields/LocalDateRow';
import { FormConeField } from '../../../components/firings/FormConeField';
import { FormBody } from '../../../components/layout/FormBody';
import { firingInputSchema, type FiringInput, type FiringType } from '../../../domain/firings';
import { useSaveFiringMutation } from '../../../hooks/firings/useFiringMutations';
import { useConeWarningsQuery } from '../../../hooks/firings/useFiringQueries';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { FiringEditorState } from '../../../services/firings/firingDetail';
import { ConeWarningBanner } from '../ConeWarningBanner';
import { LoadField } from './LoadField';

const TYPE_OPTIONS = [
  { value: 'bisque', label: 'Bisque' },
  { value: 'glaze', label: 'Glaze' },
  { value: 'other', label: 'Other' },
] as const;

const CONE_SUGGESTIONS: Record<FiringType, string[]> = {
  bisque: ['08', '07', '06', '05', '04', '03'],
  glaze: ['06', '04', '5', '6', '9', '10'],
  other: ['020', '018', '015', '010', '06', '6'],
};

const ATMOSPHERE_SUGGESTIONS = [
  'Oxidation',
  'Reduction',
  'Neutral',
  'Wood',
  'Soda',
  'Salt',
  'Raku',
];

interface FiringFormProps extends FiringEditorState {
  /** Null for a new firing. */
  firingId: string | null;
  onSaved: (firingId: string) => void;
}

export function FiringForm({ firingId, values, isUnloaded, onSaved }: FiringFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: values,
    resolver: zodResolver(firingInputSchema),
  });
  const typeField = useController({ control, name: 'type' }).field;
  const dateField = useController({ control, name: 'date' }).field;
  const piecesField = useController({ control, name: 'pieceIds' }).field;
  const load = { type: typeField.value, pieceIds: piecesField.value };
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const saveFiring = useSaveFiringMutation(firingId);

  const submitForm = handleSubmit(input =>
    saveFiring.mutate(input, {
      onSuccess: savedId => {
        disableGuard();
        onSaved(savedId);
      },
    }),
  );

  return (
    <FormBody
      error={saveFiring.error}
      submitButton={{
        label: 'Save firing',
        isBusy: formState.isSubmitting || saveFiring.isPending || saveFiring.isSuccess,
        onPress: () => void submitForm(),
      }}
    >
      <SegmentedControl
        role="radio"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <RowGroup>
        <LocalDateRow label="Date" value={dateField.value} onChange={dateField.onChange} />
      </RowGroup>
      <FormConeField
        control={control}
        name="cone"
        label="Cone"
        placeholder="Such as 6 or 04"
        suggestions={CONE_SUGGESTIONS[typeField.value]}
      />
      {!isUnloaded && <LoadWarnings control={control} />}
      <LoadField
        {...load}
        firingId={firingId}
        isUnloaded={isUnloaded}
        savedPieceIds={values.pieceIds}
        onChange={piecesField.onChange}
      />
      <FormSuggestionField
        control={control}
        name="atmosphere"
        label="Atmosphere"
        placeholder="Pick one, or describe it"
        suggestions={ATMOSPHERE_SUGGESTIONS}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Schedule, holds, how the cones fell"
        multiline
      />
    </FormBody>
  );
}

/** Watches the fields itself, so that typing a cone does not render the whole form. */
function LoadWarnings({ control }: { control: Control<FiringInput> }): ReactNode {
  const [type, cone, pieceIds] = useWatch({ control, name: ['type', 'cone', 'pieceIds'] });
  return <ConeWarningBanner warnings={useConeWarningsQuery({ type, cone, pieceIds }).data ?? []} />;
}

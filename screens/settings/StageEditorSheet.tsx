import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Banner } from '../../components/display/Banner';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useConfirm } from '../../contexts/ConfirmationContext';
import type { StageRow } from '../../database/tables/catalog';
import { STAGE_COLORS, STAGE_KINDS } from '../../domain/stages';
import {
  useDeleteStageMutation,
  useSaveStageMutation,
} from '../../hooks/settings/useSettingsMutations';
import { getCodeMessage } from '../../messages/getErrorMessage';
import { hasErrorCode } from '../../services/errors/serviceError';
import { stageValuesSchema, type StageValues } from '../../services/stages/editStages';
import { StageColorField } from './StageColorField';
import { STAGE_KIND_LABELS } from './stageKindLabels';

const NEW_STAGE: StageValues = { name: '', kind: 'active', color: STAGE_COLORS.tan };

interface StageEditorSheetProps {
  /** Absent for a new stage. */
  stage?: StageRow;
  onDone: () => void;
}

export function StageEditorSheet({ stage, onDone }: StageEditorSheetProps): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saveStage = useSaveStageMutation(stage?.id);
  const deleteStage = useDeleteStageMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stageValuesSchema),
    defaultValues: stage ?? NEW_STAGE,
  });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: color } = useController({ control, name: 'color' });
  const error = deleteStage.error ?? saveStage.error;
  const isInUse = hasErrorCode(error, 'STAGE_IN_USE');

  const submitForm = handleSubmit(values => {
    deleteStage.reset();
    saveStage.mutate(values, { onSuccess: () => onDone() });
  });

  async function confirmDeletion({ id, name }: StageRow): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: 'Journal entries that mention it stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteStage.mutate(id, { onSuccess: () => onDone() });
  }

  function showOnBoard({ id }: StageRow): void {
    onDone();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Board', params: { stageId: id } }));
  }

  return (
    <FormSheet
      title={stage ? 'Edit stage' : 'New stage'}
      isDirty={formState.isDirty}
      error={error}
      submitButton={{
        label: 'Save stage',
        isBusy: saveStage.isPending,
        onPress: () => void submitForm(),
      }}
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Trimmed" />
      <StageColorField value={color.value} onChange={color.onChange} />
      {stage?.firingRole ? (
        <Banner message={getCodeMessage('STAGE_HAS_FIRING_ROLE')} />
      ) : (
        <FieldFrame label="Kind" hint={STAGE_KIND_LABELS[kind.value].hint}>
          <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
            {STAGE_KINDS.map(option => (
              <Chip
                key={option}
                label={STAGE_KIND_LABELS[option].label}
                isSelected={option === kind.value}
                onPress={() => kind.onChange(option)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {stage && isInUse && (
        <Button
          label="Show them on the Board"
          variant="secondary"
          icon={SquareKanban}
          onPress={() => showOnBoard(stage)}
        />
      )}
      {stage?.firingRole === null && !isInUse && (
        <Button
          label="Delete stage"
          variant="danger"
          icon={Trash}
          onPress={() => void confirmDeletion(stage)}
        />
      )}
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { FormSuggestionField } from '../../components/fields/FormSuggestionField';
import { FormBody } from '../../components/layout/FormBody';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { QueryView } from '../../components/states/QueryView';
import { checkInputSchema, type CheckInput } from '../../domain/checks';
import { useDeleteCheckMutation, useSaveCheckMutation } from '../../hooks/checks/useCheckMutations';
import { useCheckEditorQuery } from '../../hooks/checks/useCheckQueries';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '../../navigation/types';
import { CheckPieceField } from './CheckPieceField';
import { DueTimeField } from './DueTimeField';
import { ReminderField } from './ReminderField';

const TITLE_SUGGESTIONS = ['Trim', 'Attach handles', 'Check dryness', 'Unload the kiln', 'Glaze'];

export function CheckEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CheckEditor'>): ReactNode {
  const params = route.params ?? {};
  const query = useCheckEditorQuery(params);

  return (
    <Screen>
      <StackHeader exit="close" title={params.checkId === undefined ? 'New check' : 'Edit check'} />
      <QueryView query={query} keepsDataOnError>
        {values => (
          <CheckForm
            checkId={params.checkId}
            initialValues={values}
            onDone={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface CheckFormProps {
  checkId: string | undefined;
  initialValues: CheckInput;
  onDone: () => void;
}

function CheckForm({ checkId, initialValues, onDone }: CheckFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(checkInputSchema),
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const saveCheck = useSaveCheckMutation(checkId);
  const deleteCheck = useDeleteCheckMutation();

  function closeForm(): void {
    disableGuard();
    onDone();
  }

  const submitForm = handleSubmit(values => saveCheck.mutate(values, { onSuccess: closeForm }));

  return (
    <FormBody
      error={saveCheck.error}
      submitButton={{
        label: 'Save check',
        isBusy: formState.isSubmitting || saveCheck.isPending || saveCheck.isSuccess,
        onPress: () => void submitForm(),
      }}
    >
      <FormSuggestionField
        control={control}
        name="title"
        label="What to check"
        placeholder="Trim the bowls"
        suggestions={TITLE_SUGGESTIONS}
      />
      <DueTimeField control={control} />
      <CheckPieceField control={control} />
      <ReminderField control={control} />
      {checkId !== undefined && (
        <Button
          variant="danger"
          icon={Trash}
          label="Delete check"
          isBusy={deleteCheck.isPending}
          onPress={() => deleteCheck.mutate(checkId, { onSuccess: closeForm })}
        />
      )}
    </FormBody>
  );
}

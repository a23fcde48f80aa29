import { usePlatform } from '../../contexts/PlatformContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { CheckRow } from '../../database/tables/checks';
import type { CheckInput } from '../../domain/checks';
import {
  createCheck,
  deleteCheck,
  insertCheck,
  setCheckDone,
  updateCheck,
} from '../../services/checks/checkCommands';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

/** Creates a check if `checkId` is undefined. */
export function useSaveCheckMutation(checkId: string | undefined): ServiceMutation<CheckInput> {
  return useServiceMutation(
    async (context, input: CheckInput) => {
      if (checkId === undefined) await createCheck(context, input);
      else await updateCheck(context, { ...input, checkId });
    },
    { errorDisplay: 'inline' },
  );
}

/** Completes an open check or reopens a done one, and offers Undo. */
export function useToggleCheckMutation(): ServiceMutation<CheckRow> {
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const undo = useServiceMutation(setCheckDone);

  return useServiceMutation(async (context, { id: checkId, title, doneAt }) => {
    const isDone = doneAt === null;
    await setCheckDone(context, { checkId, isDone });
    if (isDone) haptics.playEffect('success');
    showToast({
      message: `${isDone ? 'Done' : 'Planned again'}: ${title}`,
      action: { label: 'Undo', onPress: () => undo.mutate({ checkId, isDone: !isDone }) },
    });
  });
}

/** Deletes the check with the given id, and offers Undo. */
export function useDeleteCheckMutation(): ServiceMutation<string> {
  const showToast = useShowToast();
  const undo = useServiceMutation(insertCheck);

  return useServiceMutation(async (context, checkId) => {
    const check = await deleteCheck(context, checkId);
    showToast({
      message: 'Check deleted',
      action: { label: 'Undo', onPress: () => undo.mutate(check) },
    });
  });
}

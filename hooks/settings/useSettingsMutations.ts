import { changeCurrency } from '../../services/settings/changeCurrency';
import {
  createStage,
  deleteStage,
  reorderStage,
  updateStage,
  type StageValues,
} from '../../services/stages/editStages';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

export function useChangeCurrencyMutation(): ServiceMutation<string> {
  return useServiceMutation(changeCurrency);
}

/** Creates a stage if `stageId` is undefined. */
export function useSaveStageMutation(stageId: string | undefined): ServiceMutation<StageValues> {
  return useServiceMutation(
    async (context, values) => {
      if (stageId === undefined) await createStage(context, values);
      else await updateStage(context, { ...values, stageId });
    },
    { errorDisplay: 'inline' },
  );
}

export function useDeleteStageMutation(): ServiceMutation<string> {
  return useServiceMutation(deleteStage, { errorDisplay: 'inline' });
}

export function useReorderStageMutation(): ServiceMutation<{ stageId: string; offset: -1 | 1 }> {
  return useServiceMutation(reorderStage);
}

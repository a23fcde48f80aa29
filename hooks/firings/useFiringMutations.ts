import type { FiringInput } from '../../domain/firings';
import type { ConeWarning } from '../../services/firings/coneWarnings';
import {
  createFiring,
  deleteFiring,
  linkPieceToFiring,
  unlinkPieceFromFiring,
  updateFiring,
  type FiringLink,
} from '../../services/firings/firingCommands';
import {
  undoUnload,
  unloadFiring,
  type Unload,
  type UnloadInput,
} from '../../services/firings/unloadFiring';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

/** Creates a firing if `firingId` is null. Resolves to the firing's id. */
export function useSaveFiringMutation(
  firingId: string | null,
): ServiceMutation<FiringInput, string> {
  return useServiceMutation(
    async (context, input: FiringInput) => {
      if (firingId === null) return createFiring(context, input);
      await updateFiring(context, { ...input, firingId });
      return firingId;
    },
    { errorDisplay: 'inline' },
  );
}

export function useDeleteFiringMutation(): ServiceMutation<string> {
  return useServiceMutation(deleteFiring);
}

export function useLinkPieceMutation(): ServiceMutation<FiringLink, ConeWarning[]> {
  return useServiceMutation(linkPieceToFiring);
}

export function useUnlinkPieceMutation(): ServiceMutation<FiringLink> {
  return useServiceMutation(unlinkPieceFromFiring);
}

export function useUnloadFiringMutation(): ServiceMutation<UnloadInput, Unload> {
  return useServiceMutation(unloadFiring, { errorDisplay: 'inline' });
}

export function useUndoUnloadMutation(): ServiceMutation<Unload> {
  return useServiceMutation(undoUnload);
}

import { BatchCountSheet } from '../../components/pieces/BatchCountSheet';
import { useShowSheet } from '../../contexts/SheetContext';
import type { PieceGroup } from '../../services/pieces/pieceGroups';

type PickFromGroup = (group: PieceGroup, verb: string) => Promise<string[] | undefined>;

/** Returns a function that asks how many of a batch, and resolves to their ids unless cancelled. */
export function usePickFromGroup(): PickFromGroup {
  const showSheet = useShowSheet();
  return async ({ name, pieceIds }, verb) => {
    if (pieceIds.length === 1) return pieceIds;
    const count = await showSheet<number>(close => (
      <BatchCountSheet title={name} verb={verb} pieceCount={pieceIds.length} onSelect={close} />
    ));
    return count === undefined ? undefined : pieceIds.slice(0, count);
  };
}

import { useShowSheet } from '../../contexts/SheetContext';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { BatchCountSheet } from './BatchCountSheet';

type PickFromGroup = (
  group: PieceGroup,
  verb: string,
  title?: string,
) => Promise<string[] | undefined>;

/** Returns a function that asks how many of a batch, and takes that many of its first ids. */
export function usePickFromGroup(): PickFromGroup {
  const showSheet = useShowSheet();
  return async ({ name, pieceIds }, verb, title = name) => {
    if (pieceIds.length === 1) return pieceIds;
    const count = await showSheet<number>(close => (
      <BatchCountSheet title={title} verb={verb} pieceCount={pieceIds.length} onSelect={close} />
    ));
    return count === undefined ? undefined : pieceIds.slice(0, count);
  };
}

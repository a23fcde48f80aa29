import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import pluralize from 'pluralize';
import { CatalogSheet } from '../../../components/catalog/CatalogSheet';
import { describePieceGroup } from '../../../components/pieces/describePieceGroup';
import { usePickFromGroup } from '../../../components/pieces/usePickFromGroup';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useShowSheet } from '../../../contexts/SheetContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { useUndoStageMoveMutation } from '../../../hooks/board/useStageMoveMutations';
import {
  useMarkBrokenMutation,
  useReturnStockMutation,
} from '../../../hooks/markets/useStockMutations';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import type { StageMove } from '../../../services/stages/stageMoves';

interface UnsoldActions {
  relocatePieces: (pieceIds: string[]) => Promise<void>;
  showMenu: (group: PieceGroup, isReturned: boolean) => void;
}

export function useUnsoldActions(eventId: string): UnsoldActions {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const pickFromGroup = usePickFromGroup();
  const returnStock = useReturnStockMutation();
  const markBroken = useMarkBrokenMutation();
  const undoMove = useUndoStageMoveMutation();

  async function relocatePieces(pieceIds: string[]): Promise<void> {
    const title = `Move ${pluralize('piece', pieceIds.length, true)} to…`;
    const locationId = await showSheet<string>(close => (
      <CatalogSheet kind="locations" title={title} onSelect={close} />
    ));
    if (locationId !== undefined) returnStock.mutate({ eventId, pieceIds, locationId });
  }

  function markBrokenWithUndo(pieceIds: string[]): void {
    const showUndo = (move: StageMove): void =>
      showToast({
        message: `${pluralize('piece', pieceIds.length, true)} marked as broken`,
        action: { label: 'Undo', onPress: () => undoMove.mutate(move) },
      });
    markBroken.mutate({ eventId, pieceIds }, { onSuccess: showUndo });
  }

  function showMenu(group: PieceGroup, isReturned: boolean): void {
    const createPickHandler = (verb: string, onPicked: (pieceIds: string[]) => unknown) => () =>
      void pickFromGroup(group, verb).then(pieceIds => pieceIds && onPicked(pieceIds));

    void showSheet(() => (
      <MenuSheet
        title={group.name}
        subtitle={describePieceGroup(group)}
        items={[
          !isReturned && {
            label: 'Return to the studio',
            icon: Undo2,
            onPress: createPickHandler('Return', pieceIds =>
              returnStock.mutate({ eventId, pieceIds }),
            ),
          },
          { label: 'Move to…', icon: MapPin, onPress: createPickHandler('Move', relocatePieces) },
          {
            label: 'Record a forgotten sale',
            icon: Banknote,
            onPress: createPickHandler('Sold', pieceIds =>
              navigation.navigate('RecordSale', { pieceIds, eventId }),
            ),
          },
          {
            label: 'Mark as broken',
            icon: HeartCrack,
            isDestructive: true,
            onPress: createPickHandler('Mark', markBrokenWithUndo),
          },
        ]}
      />
    ));
  }

  return { relocatePieces, showMenu };
}

import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Banknote from 'lucide-react-native/icons/banknote';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Flame from 'lucide-react-native/icons/flame';
import Trash from 'lucide-react-native/icons/trash';
import { useLinkToFiring } from '../../../components/firings/useLinkToFiring';
import { useMovePieces } from '../../../components/pieces/useMovePieces';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useAskChoice, useConfirm } from '../../../contexts/ConfirmationContext';
import { useShowSheet } from '../../../contexts/SheetContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { formatSerialNumber } from '../../../domain/serialNumbers';
import { useDeletePieceMutation } from '../../../hooks/pieces/useDeletePieceMutation';
import type { PieceDetail } from '../../../services/pieces/getPieceDetail';

export interface PieceActions {
  editPiece: () => void;
  addEntry: () => void;
  recordSale: () => void;
  chooseStage: () => void;
  moveToStage: (stageId: string) => void;
  showMenu: () => void;
}

export function usePieceActions(piece: PieceDetail): PieceActions {
  const pieceId = piece.id;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const askChoice = useAskChoice();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const mover = useMovePieces();
  const linkToFiring = useLinkToFiring();
  const deletePiece = useDeletePieceMutation();

  function recordSale(): void {
    navigation.navigate('RecordSale', { pieceIds: [pieceId] });
  }

  /** A batch's card and its checks open one of its pieces, from which the whole batch can move. */
  async function moveToStage(stageId: string): Promise<void> {
    const batchCount = piece.batchIdsInStage.length;
    const pieceIds =
      batchCount > 1
        ? await askChoice({
            title: 'Move the whole batch?',
            message: `${batchCount} pieces of this batch are at the same stage.`,
            choices: [
              { value: piece.batchIdsInStage, label: `Move all ${batchCount}` },
              { value: [pieceId], label: 'Just this one' },
            ],
          })
        : [pieceId];
    if (pieceIds) await mover.moveToStage(pieceIds, stageId);
  }

  async function confirmDeletion(): Promise<void> {
    const saleNote = piece.saleId === null ? '' : ' Its sale stays in your sales history.';
    const isConfirmed = await confirm({
      title: `Delete ${piece.name}?`,
      message: `Its photos, journal and checks are deleted with it.${saleNote}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletePiece.mutate(pieceId, {
      onSuccess: () => {
        navigation.goBack();
        showToast({ message: `${piece.name} deleted` });
      },
    });
  }

  function showMenu(): void {
    void showSheet(() => (
      <MenuSheet
        title={piece.name}
        subtitle={formatSerialNumber(piece.serialNumber)}
        items={[
          {
            label: 'Make another like this',
            detail: 'Same clay, glazes, tags and price',
            icon: CopyPlus,
            onPress: () => navigation.navigate('PieceEditor', { templatePieceId: pieceId }),
          },
          { label: 'Link to a firing', icon: Flame, onPress: () => linkToFiring(pieceId) },
          {
            label: 'Add a check',
            icon: AlarmClock,
            onPress: () => navigation.navigate('CheckEditor', { pieceId }),
          },
          piece.saleId === null && { label: 'Record sale', icon: Banknote, onPress: recordSale },
          {
            label: 'Delete piece',
            icon: Trash,
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
    ));
  }

  return {
    editPiece: () => navigation.navigate('PieceEditor', { pieceId }),
    addEntry: () => navigation.navigate('JournalEntryEditor', { pieceId }),
    chooseStage: () => void mover.chooseStage([pieceId], piece.stageId),
    moveToStage: stageId => void moveToStage(stageId),
    recordSale,
    showMenu,
  };
}

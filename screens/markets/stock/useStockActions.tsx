import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Eye from 'lucide-react-native/icons/eye';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Tag from 'lucide-react-native/icons/tag';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { describePieceGroup } from '../../../components/pieces/describePieceGroup';
import { usePickFromGroup } from '../../../components/pieces/usePickFromGroup';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useCurrentSheet, useShowSheet } from '../../../contexts/SheetContext';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { formatPlainAmount } from '../../../domain/money';
import {
  useAddStockMutation,
  useRemoveStockMutation,
  useSetPackedMutation,
  useSetPriceMutation,
} from '../../../hooks/markets/useStockMutations';
import type { StockAddition } from '../../../services/markets/stockChanges';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { GroupPriceSheet } from '../GroupPriceSheet';

interface StockActions {
  setPacked: (pieceIds: string[], isPacked: boolean) => void;
  editPrice: (group: PieceGroup) => void;
  showMenu: (group: PieceGroup) => void;
}

export function useStockActions(eventId: string): StockActions {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const pickFromGroup = usePickFromGroup();
  const addStock = useAddStockMutation();
  const removeStock = useRemoveStockMutation();
  const setStockPacked = useSetPackedMutation();

  function setPacked(pieceIds: string[], isPacked: boolean): void {
    setStockPacked.mutate({ eventId, pieceIds, isPacked });
  }

  function editPrice(group: PieceGroup): void {
    void showSheet(() => <StockPriceSheet eventId={eventId} group={group} />);
  }

  async function packPartOfGroup(group: PieceGroup): Promise<void> {
    const pieceIds = await pickFromGroup(group, 'Packed');
    if (!pieceIds) return;
    setPacked(pieceIds, true);
    setPacked(group.pieceIds.slice(pieceIds.length), false);
  }

  async function removeWithUndo(group: PieceGroup): Promise<void> {
    // Reversed, so that the pieces not yet packed are the first to go.
    const pieceIds = await pickFromGroup(
      { ...group, pieceIds: [...group.pieceIds].reverse() },
      'Remove',
    );
    if (!pieceIds) return;
    const showUndo = (removedStock: StockAddition): void =>
      showToast({
        message: `${pluralize('piece', pieceIds.length, true)} removed from the stock`,
        action: { label: 'Undo', onPress: () => addStock.mutate(removedStock) },
      });
    removeStock.mutate({ eventId, pieceIds }, { onSuccess: showUndo });
  }

  function showMenu(group: PieceGroup): void {
    void showSheet(() => (
      <MenuSheet
        title={group.name}
        subtitle={describePieceGroup(group)}
        items={[
          { label: 'Set price', icon: Tag, onPress: () => editPrice(group) },
          group.pieceIds.length > 1 && {
            label: 'Tick some as packed',
            icon: PackageCheck,
            onPress: () => void packPartOfGroup(group),
          },
          {
            label: 'View piece',
            icon: Eye,
            onPress: () => navigation.navigate('PieceDetail', { pieceId: group.id }),
          },
          {
            label: 'Remove from stock',
            icon: CircleMinus,
            isDestructive: true,
            onPress: () => void removeWithUndo(group),
          },
        ]}
      />
    ));
  }

  return { setPacked, editPrice, showMenu };
}

function StockPriceSheet({ eventId, group }: { eventId: string; group: PieceGroup }): ReactNode {
  const { dismiss } = useCurrentSheet();
  const money = useMoneyFormatter();
  const setPrice = useSetPriceMutation();
  return (
    <GroupPriceSheet
      group={group}
      submitLabel="Save price"
      isBusy={setPrice.isPending}
      error={setPrice.error}
      onSubmit={price =>
        setPrice.mutate(
          { eventId, pieceIds: group.pieceIds, priceText: formatPlainAmount(price, money) },
          { onSuccess: dismiss },
        )
      }
    />
  );
}

import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useShowSheet } from '../../../contexts/SheetContext';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import {
  addBasketItem,
  createBasket,
  listItemsOfPieces,
  removeBasketItem,
  type Basket,
  type BasketItem,
} from '../../../domain/basket';
import type { PaymentMethod } from '../../../domain/sales';
import { useOpenBasket } from '../../../hooks/markets/useOpenBasket';
import {
  useRecordSaleMutation,
  useUndoSaleMutation,
} from '../../../hooks/markets/useSaleMutations';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import type { RecordedSale } from '../../../services/sales/recordSale';
import { GroupPriceSheet } from '../GroupPriceSheet';
import { useAnnounceSale } from '../useAnnounceSale';
import { BasketSheet } from './BasketSheet';
import { CustomItemSheet } from './CustomItemSheet';

export interface Checkout {
  basket: Basket;
  /** The sale that Undo would revert. */
  lastSale: RecordedSale | undefined;
  addPiece: (group: PieceGroup) => Promise<void>;
  removePiece: (group: PieceGroup) => void;
  addCustomItem: () => Promise<void>;
  showBasket: () => void;
  takePayment: (method: PaymentMethod) => void;
  /** Reverts `lastSale` and puts its items back in the basket. */
  undoLastSale: () => void;
  forgetLastSale: () => void;
}

export function useCheckout(eventId: string, savedBasket: Basket, onSold: () => void): Checkout {
  const platform = usePlatform();
  const { formatAmount } = useMoneyFormatter();
  const showSheet = useShowSheet();
  const announceSale = useAnnounceSale();
  const recordSale = useRecordSaleMutation();
  const undoSale = useUndoSaleMutation();
  const [basket, setBasket] = useOpenBasket(eventId, savedBasket);
  const [lastPayment, setLastPayment] = useState<{ sale: RecordedSale; basket: Basket }>();

  async function addPiece(group: PieceGroup): Promise<void> {
    Keyboard.dismiss();
    const items = listItemsOfPieces(basket, group.pieceIds);
    const pieceId = group.pieceIds.find(id => !items.some(item => item.pieceId === id));
    if (pieceId === undefined) return;
    const price =
      group.price ??
      items[0]?.price ??
      (await showSheet<number>(close => (
        <GroupPriceSheet group={group} submitLabel="Add to basket" onSubmit={close} />
      )));
    if (price === undefined) return;
    setBasket(addBasketItem(basket, { pieceId, description: group.name, price }));
  }

  function removePiece(group: PieceGroup): void {
    const item = listItemsOfPieces(basket, group.pieceIds).at(-1);
    if (item) setBasket(removeBasketItem(basket, item));
  }

  async function addCustomItem(): Promise<void> {
    const item = await showSheet<BasketItem>(close => <CustomItemSheet onAdd={close} />);
    if (item) setBasket(addBasketItem(basket, item));
  }

  async function sellBasket(paidBasket: Basket, method: PaymentMethod): Promise<void> {
    const { id: basketId, items, adjustedTotal, currencyCode } = paidBasket;
    // The mutation shows its own failure. Null also stands for the second of a double tap.
    const sale = await recordSale
      .mutateAsync({ basketId, eventId, items, adjustedTotal, method })
      .catch(() => null);
    if (!sale) return;
    setBasket(createBasket(platform.createId(), currencyCode));
    setLastPayment({ sale, basket: paidBasket });
    if (sale.withdrawnEventNames.length > 0) announceSale(sale);
    else AccessibilityInfo.announceForAccessibility(`Sold for ${formatAmount(sale.total)}`);
    onSold();
  }

  function showBasket(): void {
    void showSheet(close => (
      <BasketSheet
        initialBasket={basket}
        onChange={setBasket}
        onPay={(paidBasket, method) => {
          close();
          void sellBasket(paidBasket, method);
        }}
      />
    ));
  }

  function undoLastSale(): void {
    if (!lastPayment) return;
    undoSale.mutate(lastPayment.sale, {
      onSuccess: () => {
        setBasket(lastPayment.basket);
        setLastPayment(undefined);
      },
    });
  }

  return {
    basket,
    lastSale: lastPayment?.sale,
    addPiece,
    removePiece,
    addCustomItem,
    showBasket,
    takePayment: method => void sellBasket(basket, method),
    undoLastSale,
    forgetLastSale: () => setLastPayment(undefined),
  };
}

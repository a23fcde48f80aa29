import X from 'lucide-react-native/icons/x';
import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { TextButton } from '../../../components/controls/TextButton';
import { ListRow } from '../../../components/display/ListRow';
import { Photo } from '../../../components/display/Photo';
import { RowGroup } from '../../../components/display/RowGroup';
import { ThemedText } from '../../../components/display/ThemedText';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCurrentSheet } from '../../../contexts/SheetContext';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import {
  calculateBasketTotal,
  calculateSubtotal,
  removeBasketItem,
  type Basket,
} from '../../../domain/basket';
import { formatFieldAmount, formatPlainAmount } from '../../../domain/money';
import type { PaymentMethod } from '../../../domain/sales';
import { usePiecesByIdQuery } from '../../../hooks/board/usePieceListQueries';
import { LiveAmountField, parseLiveAmount } from '../LiveAmountField';
import { PaymentButtons } from './PaymentButtons';

interface BasketSheetProps {
  initialBasket: Basket;
  /** Called on every change, so that closing the sheet loses nothing. */
  onChange: (basket: Basket) => void;
  onPay: (basket: Basket, method: PaymentMethod) => void;
}

/** The basket's items, its adjustable total and the change due. */
export function BasketSheet({ initialBasket, onChange, onPay }: BasketSheetProps): ReactNode {
  const money = useMoneyFormatter();
  const { dismiss } = useCurrentSheet();
  const [basket, setBasket] = useState(initialBasket);
  const [totalText, setTotalText] = useState(formatFieldAmount(basket.adjustedTotal, money));
  const [cashText, setCashText] = useState('');
  const { data: pieces } = usePiecesByIdQuery(
    initialBasket.items.flatMap(item => item.pieceId ?? []),
  );
  const subtotal = calculateSubtotal(basket.items);
  const total = calculateBasketTotal(basket);
  const isTotalValid = parseLiveAmount(totalText, money).error === undefined;
  const cashReceived = parseLiveAmount(cashText, money).amount;

  function findCoverFileName(pieceId: string | null): string | null {
    return pieces?.find(piece => piece.id === pieceId)?.coverFileName ?? null;
  }

  function changeBasket(nextBasket: Basket, nextTotalText = ''): void {
    setBasket(nextBasket);
    setTotalText(nextTotalText);
    onChange(nextBasket);
    if (nextBasket.items.length === 0) dismiss();
  }

  return (
    <Sheet
      title="Basket"
      subtitle={`${pluralize('item', basket.items.length, true)} · ${money.formatAmount(subtotal)}`}
      footer={
        <>
          {isTotalValid && <AmountDue total={total} cashReceived={cashReceived} />}
          <PaymentButtons isDisabled={!isTotalValid} onPay={method => onPay(basket, method)} />
        </>
      }
    >
      <View className="flex-row flex-wrap gap-3">
        <LiveAmountField
          className="min-w-[130px] flex-1"
          label="Total"
          placeholder={formatPlainAmount(subtotal, money)}
          value={totalText}
          onChangeText={text =>
            changeBasket({ ...basket, adjustedTotal: parseLiveAmount(text, money).amount }, text)
          }
        />
        <LiveAmountField
          className="min-w-[130px] flex-1"
          label="Cash given"
          value={cashText}
          onChangeText={setCashText}
        />
      </View>
      <View>
        <RowGroup>
          {basket.items.map((item, index) => (
            <ListRow
              key={index}
              title={item.description}
              subtitle={money.formatAmount(item.price)}
              leading={
                <Photo
                  fileName={findCoverFileName(item.pieceId)}
                  className="h-11 w-11 rounded-xl"
                />
              }
              trailing={
                <View className="-mr-3">
                  <IconButton
                    icon={X}
                    label={`Remove ${item.description}`}
                    variant="plain"
                    onPress={() => changeBasket(removeBasketItem(basket, item))}
                  />
                </View>
              }
            />
          ))}
        </RowGroup>
        <TextButton
          label="Empty the basket"
          onPress={() => changeBasket({ ...basket, items: [], adjustedTotal: null })}
        />
      </View>
    </Sheet>
  );
}

function AmountDue(props: { total: number; cashReceived: number | null }): ReactNode {
  const { formatAmount } = useMoneyFormatter();
  const balance = props.total - (props.cashReceived ?? 0);
  const hasChange = props.cashReceived !== null && balance <= 0;
  const unpaidLabel = props.cashReceived === null ? 'To pay' : 'Still to pay';
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <ThemedText variant="bodyStrong">{hasChange ? 'Change due' : unpaidLabel}</ThemedText>
      <ThemedText
        variant="display"
        color={hasChange ? 'success' : 'text'}
        isNumeric
        maxFontSizeMultiplier={1.3}
      >
        {formatAmount(Math.abs(balance))}
      </ThemedText>
    </View>
  );
}

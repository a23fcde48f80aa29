import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ThemedText } from '../../../components/display/ThemedText';
import { PAYMENT_METHOD_DISPLAY } from '../../../components/sales/paymentMethods';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { calculateBasketTotal, calculateSubtotal } from '../../../domain/basket';
import { useBottomMargin } from '../../../hooks/useBottomInset';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { FLOATING_SHADOW } from '../../../theme/shadows';
import { joinDetails } from '../../../utils/text';
import { PaymentButtons } from './PaymentButtons';
import type { Checkout } from './useCheckout';

interface CheckoutBarProps {
  checkout: Checkout;
  onReconcile: () => void;
}

/**
 * Undo is in the bar because a toast would cover the next customer's total. The payment buttons
 * stay after a sale, disabled, so that the second of a double tap lands on nothing else.
 */
export function CheckoutBar({ checkout, onReconcile }: CheckoutBarProps): ReactNode {
  const paddingBottom = useBottomMargin();
  const isEmpty = checkout.basket.items.length === 0;
  return (
    <View
      className="gap-2.5 rounded-t-sheet border border-b-0 border-border bg-surface px-5 pt-3.5"
      style={[FLOATING_SHADOW, { paddingBottom }]}
    >
      {isEmpty ? (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <LastSale checkout={checkout} />
          <Button variant="secondary" label="Reconcile" onPress={onReconcile} />
        </View>
      ) : (
        <BasketTotal checkout={checkout} />
      )}
      {(!isEmpty || checkout.lastSale) && (
        <PaymentButtons isDisabled={isEmpty} onPay={checkout.takePayment} />
      )}
    </View>
  );
}

function BasketTotal({ checkout: { basket, showBasket } }: { checkout: Checkout }): ReactNode {
  const { formatAmount, formatShortAmount } = useMoneyFormatter();
  const isCompact = useIsCompact();
  const totalText = formatAmount(calculateBasketTotal(basket));
  const countText = pluralize('item', basket.items.length, true);
  const subtotalText = formatShortAmount(calculateSubtotal(basket.items));
  return (
    <Pressable
      role="button"
      aria-label={`Basket, ${countText}, ${totalText}`}
      accessibilityHint="Adjusts the price or works out change"
      onPress={showBasket}
      className="min-h-[52px] flex-row flex-wrap content-center items-center justify-between gap-x-3 active:opacity-60"
    >
      <View className="max-w-full">
        <ThemedText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {joinDetails([countText, basket.adjustedTotal !== null && `was ${subtotalText}`])}
        </ThemedText>
        <ThemedText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.4}>
          {isCompact ? 'Adjust price' : 'Adjust price · Change due'}
        </ThemedText>
      </View>
      <ThemedText variant="display" isNumeric maxFontSizeMultiplier={1.3} className="max-w-full">
        {totalText}
      </ThemedText>
    </Pressable>
  );
}

function LastSale({ checkout: { lastSale, undoLastSale } }: { checkout: Checkout }): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  if (!lastSale) {
    return (
      <ThemedText color="textMuted" maxFontSizeMultiplier={1.4} className="min-w-[100px] flex-1">
        Tap a piece to sell
      </ThemedText>
    );
  }
  const methodLabel = PAYMENT_METHOD_DISPLAY[lastSale.method].label;
  return (
    <Pressable
      role="button"
      aria-label="Undo sale"
      onPress={undoLastSale}
      className="min-h-[52px] min-w-[100px] flex-1 justify-center active:opacity-60"
    >
      <ThemedText variant="bodyStrong" color="success" maxFontSizeMultiplier={1.4}>
        {joinDetails([`Sold ${formatShortAmount(lastSale.total)}`, methodLabel])}
      </ThemedText>
      <ThemedText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.4}>
        Undo
      </ThemedText>
    </Pressable>
  );
}

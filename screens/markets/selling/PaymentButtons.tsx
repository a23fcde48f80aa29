import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { PAYMENT_METHOD_DISPLAY } from '../../../components/sales/paymentMethods';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../domain/sales';
import { useIsCompact } from '../../../hooks/useIsCompact';

interface PaymentButtonsProps {
  isDisabled: boolean;
  onPay: (method: PaymentMethod) => void;
}

export function PaymentButtons({ isDisabled, onPay }: PaymentButtonsProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View className="flex-row flex-wrap gap-2">
      {PAYMENT_METHODS.map(method => {
        const { label, icon } = PAYMENT_METHOD_DISPLAY[method];
        const isMain = method !== 'other';
        return (
          <Button
            key={method}
            className="grow !px-3"
            variant={isMain ? 'primary' : 'secondary'}
            icon={isMain && !isCompact ? icon : undefined}
            label={label}
            isDisabled={isDisabled}
            onPress={() => onPay(method)}
          />
        );
      })}
    </View>
  );
}

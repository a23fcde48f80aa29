import type { ReactNode } from 'react';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { PAYMENT_METHOD_OPTIONS } from '../../../components/sales/paymentMethods';
import type { PaymentMethod } from '../../../domain/sales';

interface PaymentMethodFieldProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodField(props: PaymentMethodFieldProps): ReactNode {
  return (
    <FieldFrame label="Paid by">
      <SegmentedControl role="radio" options={PAYMENT_METHOD_OPTIONS} {...props} />
    </FieldFrame>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Receipt from 'lucide-react-native/icons/receipt';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/sales';

export const PAYMENT_METHOD_DISPLAY: Record<PaymentMethod, { label: string; icon: LucideIcon }> = {
  cash: { label: 'Cash', icon: Banknote },
  card: { label: 'Card', icon: CreditCard },
  other: { label: 'Other', icon: Receipt },
};

export const PAYMENT_METHOD_OPTIONS = PAYMENT_METHODS.map(method => ({
  value: method,
  label: PAYMENT_METHOD_DISPLAY[method].label,
}));

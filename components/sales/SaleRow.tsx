import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useDateFormatter, useToday } from '../../contexts/TodayContext';
import { formatSerialNumber } from '../../domain/serialNumbers';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SaleSummary } from '../../services/sales/saleQueries';
import { toLocalDate } from '../../utils/localDate';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Photo } from '../display/Photo';
import { ThemedText } from '../display/ThemedText';
import { PAYMENT_METHOD_DISPLAY } from './paymentMethods';

interface SaleRowProps {
  sale: SaleSummary;
  /** Names the event in place of the piece's number, for a list that spans events. */
  showsEvent?: boolean;
  onPress: () => void;
}

export function SaleRow({ sale, showsEvent = false, onPress }: SaleRowProps): ReactNode {
  const { formatShortDate, formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const priceText = useMoneyFormatter().formatAmount(sale.price);
  const method = PAYMENT_METHOD_DISPLAY[sale.method];
  // `occurredAt` is the time of entry, which says nothing about a backdated sale.
  const showsTime =
    !showsEvent && sale.localDate === today && toLocalDate(sale.occurredAt) === today;
  const subtitle = joinDetails([
    showsTime ? formatTime(sale.occurredAt) : formatShortDate(sale.localDate),
    showsEvent
      ? sale.eventName
      : sale.serialNumber !== null && formatSerialNumber(sale.serialNumber),
  ]);
  const thumbnail =
    sale.pieceId === null ? (
      <IconTile icon={method.icon} tone="neutral" />
    ) : (
      <Photo fileName={sale.coverFileName} className="h-11 w-11 rounded-xl" />
    );

  return (
    <ListRow
      title={sale.description}
      subtitle={subtitle}
      accessibilityLabel={`${sale.description}, ${priceText}, ${method.label}, ${subtitle}`}
      leading={!isLargeText && thumbnail}
      trailing={
        <View className="max-w-[45%] items-end">
          <ThemedText variant="bodyStrong" isNumeric maxFontSizeMultiplier={1.5}>
            {priceText}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {method.label}
          </ThemedText>
        </View>
      }
      onPress={onPress}
    />
  );
}

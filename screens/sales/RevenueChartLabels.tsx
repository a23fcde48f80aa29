import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { ThemedText } from '../../components/display/ThemedText';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useDateFormatter } from '../../contexts/TodayContext';
import type { PeriodTotal } from '../../domain/salesPeriods';

export const MAX_FONT_SCALE = 1.5;

export type PeriodLabelFormat = 'month' | 'monthAndYear' | 'year';

export function ValueLabel({ revenue, isBest }: { revenue: number; isBest: boolean }): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={1}
      className={clsx(
        'pb-1 text-[11px]',
        isBest ? 'font-sans-bold text-text' : 'font-sans-medium text-textMuted',
      )}
    >
      {useMoneyFormatter().formatShortAmount(revenue)}
    </Text>
  );
}

interface PeriodLabelProps {
  total: PeriodTotal;
  format: PeriodLabelFormat;
}

/** Stands for the whole column in a screen reader. */
export function PeriodLabel({ total, format }: PeriodLabelProps): ReactNode {
  const { formatAmount } = useMoneyFormatter();
  const { formatDateParts } = useDateFormatter();
  const { startDate, saleCount, revenue } = total;
  const year = formatDateParts(startDate, { year: 'numeric' });
  const fullName =
    format === 'year' ? year : formatDateParts(startDate, { month: 'long', year: 'numeric' });
  const valueText = saleCount === 0 ? 'no sales' : formatAmount(revenue);

  return (
    <View
      accessible
      role="img"
      aria-label={`${fullName}, ${valueText}`}
      className="flex-1 items-center"
    >
      <ThemedText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {format === 'year' ? year : formatDateParts(startDate, { month: 'short' })}
      </ThemedText>
      {format === 'monthAndYear' && (
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="font-sans-regular text-[11px] text-textMuted"
        >
          {year}
        </Text>
      )}
    </View>
  );
}

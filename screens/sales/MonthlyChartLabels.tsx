import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useDateFormatter } from '../../contexts/TodayContext';
import type { MonthTotal } from '../../domain/salesPeriods';

export const MAX_FONT_SCALE = 1.5;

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

/** Stands for the whole column in a screen reader. */
export function MonthLabel({ total, showsYear }: { total: MonthTotal; showsYear: boolean }): ReactNode {
  const { formatAmount } = useMoneyFormatter();
  const { formatWith } = useDateFormatter();
  const monthName = formatWith(total.month, { month: 'long', year: 'numeric' });
  const valueText = total.saleCount === 0 ? 'no sales' : formatAmount(total.revenue);

  return (
    <View accessible role="img" aria-label={`${monthName}, ${valueText}`} className="flex-1 items-center">
      <AppText variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatWith(total.month, { month: 'short' })}
      </AppText>
      {showsYear && (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className="font-sans-regular text-[11px] text-textMuted">
          {formatWith(total.month, { year: 'numeric' })}
        </Text>
      )}
    </View>
  );
}

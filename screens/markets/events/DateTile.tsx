import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../../components/display/ThemedText';
import { TONE_STYLES, type Tone } from '../../../components/display/tones';
import { useDateFormatter } from '../../../contexts/TodayContext';
import { parseLocalDate, type LocalDate } from '../../../utils/localDate';

/** A calendar leaf. It is decorative: the text beside it states the date. */
export function DateTile({ date, tone }: { date: LocalDate; tone: Tone }): ReactNode {
  const { formatDateParts } = useDateFormatter();
  const { fillClass, color } = TONE_STYLES[tone];
  return (
    <View
      aria-hidden
      className={clsx('min-h-12 min-w-12 items-center justify-center rounded-xl p-1', fillClass)}
    >
      <ThemedText variant="overline" color={color} maxFontSizeMultiplier={1.2}>
        {formatDateParts(date, { month: 'short' })}
      </ThemedText>
      <ThemedText variant="heading" color={color} maxFontSizeMultiplier={1.2}>
        {parseLocalDate(date).getDate()}
      </ThemedText>
    </View>
  );
}

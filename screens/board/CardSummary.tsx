import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/display/ThemedText';
import { describePieceGroup } from '../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../components/pieces/PiecePhoto';
import { useToday } from '../../contexts/TodayContext';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { countDaysSince } from '../../utils/localDate';
import { joinDetails } from '../../utils/text';

/** `Today`, or the days in the current stage, as in `3 days`. */
export function useTimeInStage({ stageChangedAt }: PieceGroup): string {
  const dayCount = countDaysSince(stageChangedAt, useToday());
  return dayCount > 0 ? pluralize('day', dayCount, true) : 'Today';
}

/** As in `12 pieces · 3 days`. */
export function useCardDetails(group: PieceGroup): string {
  return joinDetails([describePieceGroup(group), useTimeInStage(group)]);
}

/** The photo, name and details of a card. */
export function CardSummary({ group }: { group: PieceGroup }): ReactNode {
  const details = useCardDetails(group);
  const pieceCount = group.pieceIds.length;
  return (
    <View className="flex-row items-center gap-3 py-2 pl-2">
      <PiecePhoto piece={group} className="h-14 w-14 rounded-[10px]">
        {pieceCount > 1 && (
          <View className="absolute bottom-0 right-0 rounded-tl-lg bg-text px-1.5 py-0.5">
            <ThemedText variant="overline" color="background" maxFontSizeMultiplier={1.3} isNumeric>
              ×{pieceCount}
            </ThemedText>
          </View>
        )}
      </PiecePhoto>
      <View className="flex-1">
        <ThemedText variant="bodyStrong" numberOfLines={2}>
          {group.name}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted" numberOfLines={3}>
          {details}
        </ThemedText>
      </View>
    </View>
  );
}

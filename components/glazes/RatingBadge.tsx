import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../display/Icon';
import { ThemedText } from '../display/ThemedText';

export function describeRating(rating: number | null): string {
  return rating === null ? 'Not rated' : `Rated ${rating} of 5`;
}

export function RatingBadge({ rating }: { rating: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-surface px-2 py-0.5">
      <Icon icon={Star} color="warning" size={13} isFilled />
      <ThemedText variant="captionStrong" maxFontSizeMultiplier={1.5} isNumeric>
        {rating}
      </ThemedText>
    </View>
  );
}

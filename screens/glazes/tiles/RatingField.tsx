import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { TextButton } from '../../../components/controls/TextButton';
import { Card } from '../../../components/display/Card';
import { Icon } from '../../../components/display/Icon';
import { ThemedText } from '../../../components/display/ThemedText';
import { describeRating } from '../../../components/glazes/RatingBadge';
import { TILE_RATINGS } from '../../../services/glazes/saveTile';

interface RatingFieldProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingField({ rating, onChange }: RatingFieldProps): ReactNode {
  return (
    <Card className="px-4 pb-2">
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <ThemedText variant="captionStrong" color="textMuted" className="shrink">
          {rating === null ? 'Rate it once it’s fired' : describeRating(rating)}
        </ThemedText>
        {rating !== null && (
          <TextButton
            label="Clear"
            accessibilityLabel="Clear rating"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <View role="radiogroup" aria-label="Rating" className="max-w-[340px] flex-row">
        {TILE_RATINGS.map(value => {
          const isFilled = value <= (rating ?? 0);
          return (
            <Pressable
              key={value}
              role="radio"
              aria-label={`${value} of 5`}
              aria-checked={value === rating}
              onPress={() => onChange(value)}
              className="h-12 flex-1 items-center justify-center active:opacity-60"
            >
              <Icon
                icon={Star}
                size={32}
                color={isFilled ? 'warning' : 'borderStrong'}
                isFilled={isFilled}
              />
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}

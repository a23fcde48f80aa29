import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '../display/Photo';
import { ThemedText } from '../display/ThemedText';
import { RatingBadge } from './RatingBadge';

interface TilePhotoProps {
  fileName: string | null;
  rating: number | null;
  tileCode?: string;
  /** Sets the size and corner radius. */
  className: string;
}

export function TilePhoto({ rating, tileCode, ...props }: TilePhotoProps): ReactNode {
  return (
    <Photo {...props} silhouette="tile">
      {tileCode !== undefined && (
        <View className="absolute right-2 top-2 max-w-[80%] rounded-full bg-surface px-2 py-1">
          <ThemedText variant="overline" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {tileCode}
          </ThemedText>
        </View>
      )}
      {rating !== null && (
        <View className="absolute bottom-2 left-2">
          <RatingBadge rating={rating} />
        </View>
      )}
    </Photo>
  );
}

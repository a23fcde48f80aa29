import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '../display/Photo';
import { RatingBadge } from './RatingBadge';

interface TilePhotoProps {
  fileName: string | null;
  rating: number | null;
  /** Sets the size and corner radius. */
  className: string;
}

export function TilePhoto({ rating, ...props }: TilePhotoProps): ReactNode {
  return (
    <Photo {...props} silhouette="tile">
      {rating !== null && (
        <View className="absolute bottom-2 left-2">
          <RatingBadge rating={rating} />
        </View>
      )}
    </Photo>
  );
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Photo } from '../../../components/display/Photo';
import { ThemedText } from '../../../components/display/ThemedText';
import { usePhotoViewer } from '../../../components/photos/usePhotoViewer';
import type { PhotoFile } from '../../../services/photos/photoRows';

const COVER_CLASS = 'aspect-[6/5] w-full rounded-card';

interface TilePhotosProps {
  photos: PhotoFile[];
  onAdd: () => void;
}

/** The first photo at full width, and the others as thumbnails below it. */
export function TilePhotos({ photos, onAdd }: TilePhotosProps): ReactNode {
  const showPhotos = usePhotoViewer();
  if (photos.length === 0) {
    return (
      <Pressable
        role="button"
        aria-label="Add a photo"
        onPress={onAdd}
        className="active:opacity-80"
      >
        <Photo
          fileName={null}
          silhouette="tile"
          className="h-44 items-center justify-end rounded-card pb-3"
        >
          <ThemedText variant="captionStrong" maxFontSizeMultiplier={1.5}>
            Add a photo
          </ThemedText>
        </Photo>
      </Pressable>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.fileName}
          role="button"
          aria-label={`View photo ${index + 1} of ${photos.length}`}
          onPress={() => showPhotos(photos, index)}
          className={index === 0 ? 'w-full active:opacity-80' : 'active:opacity-80'}
        >
          <Photo
            fileName={photo.fileName}
            silhouette="tile"
            className={index === 0 ? COVER_CLASS : 'h-16 w-16 rounded-input'}
          />
        </Pressable>
      ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../../components/display/Badge';
import { Photo } from '../../../components/display/Photo';
import { usePhotoViewer } from '../../../components/photos/usePhotoViewer';
import type { PhotoFile } from '../../../services/photos/photoRows';

const MAX_THUMBNAIL_COUNT = 3;

/** The first photos of an entry. The viewer shows them all. */
export function EntryPhotos({ photos }: { photos: PhotoFile[] }): ReactNode {
  const viewPhotos = usePhotoViewer();
  const hiddenCount = photos.length - MAX_THUMBNAIL_COUNT;
  return (
    <View className="flex-row gap-2">
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={`View journal photo ${index + 1} of ${photos.length}`}
          onPress={() => viewPhotos(photos, index)}
          className="max-w-[160px] flex-1 active:opacity-70"
        >
          <Photo fileName={photo.fileName} className="aspect-square rounded-2xl">
            {hiddenCount > 0 && index === MAX_THUMBNAIL_COUNT - 1 && (
              <View className="absolute bottom-1.5 right-1.5">
                <Badge label={`+${hiddenCount}`} />
              </View>
            )}
          </Photo>
        </Pressable>
      ))}
    </View>
  );
}

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useImportPhotosMutation } from '../../hooks/photos/useImportPhotosMutation';
import type { PhotoSource } from '../../platform/photos';
import type { PhotoFile } from '../../services/photos/photoRows';
import { GUTTER } from '../../theme/layout';
import { ThemedText } from '../display/ThemedText';
import { PhotoImportNotice } from './PhotoImportNotice';
import { AddPhotoTile, PhotoTile, TILE_SIZE } from './PhotoTiles';
import { usePhotoMenu } from './usePhotoMenu';

const TILE_GAP = 8;
const SOURCE_TILES = [
  { source: 'camera', label: 'Camera', icon: Camera },
  { source: 'library', label: 'Library', icon: Images },
] as const;

interface PhotoStripFieldProps {
  photos: PhotoFile[];
  onChange: (photos: PhotoFile[]) => void;
  maxCount: number;
  /** Marks the first photo as the cover. */
  hasCover?: boolean;
  /** Runs before the picker opens, during which the system may kill the app. Must not reject. */
  onBeforePick?: () => Promise<unknown>;
  /** Runs once the picker has closed, whatever its result. */
  onAfterPick?: () => void;
}

/** A form's photos, with tiles that add more. It sits inside the page gutters. */
export function PhotoStripField(props: PhotoStripFieldProps): ReactNode {
  const { photos, onChange, maxCount, hasCover = false, onBeforePick, onAfterPick } = props;
  const photoImport = useImportPhotosMutation();
  const showPhotoMenu = usePhotoMenu({ photos, onChange, hasCover });
  const scrollView = useRef<ScrollView>(null);
  const hasAddedPhotos = useRef(false);
  const remainingCount = maxCount - photos.length;

  async function pickPhotos(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    await onBeforePick?.();
    photoImport.mutate(
      { source, selectionLimit: remainingCount },
      {
        onSuccess: result => {
          if (result.status !== 'imported') return;
          hasAddedPhotos.current = true;
          onChange([...photos, ...result.photos]);
        },
        onSettled: () => onAfterPick?.(),
      },
    );
  }

  function scrollToLastPhoto(): void {
    const lastPhotoOffset = (photos.length - 1) * (TILE_SIZE + TILE_GAP);
    if (hasAddedPhotos.current) scrollView.current?.scrollTo({ x: lastPhotoOffset });
    hasAddedPhotos.current = false;
  }

  return (
    <View className="gap-3">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToLastPhoto}
        className="-mx-5 shrink-0 grow-0"
        contentContainerStyle={{ gap: TILE_GAP, paddingHorizontal: GUTTER }}
      >
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.fileName}
            fileName={photo.fileName}
            label={`Photo ${index + 1} of ${photos.length}`}
            isCover={hasCover && index === 0}
            isDisabled={photoImport.isPending}
            onPress={() => showPhotoMenu(index)}
          />
        ))}
        {remainingCount > 0 &&
          SOURCE_TILES.map(({ source, label, icon }) => (
            <AddPhotoTile
              key={source}
              label={label}
              icon={icon}
              isBusy={photoImport.isPending && photoImport.variables.source === source}
              isDisabled={photoImport.isPending}
              onPress={() => void pickPhotos(source)}
            />
          ))}
      </ScrollView>
      {remainingCount <= 0 && maxCount > 1 && (
        <ThemedText variant="caption" color="textMuted">
          {maxCount} photos is the limit. Remove one to add another.
        </ThemedText>
      )}
      <PhotoImportNotice photoImport={photoImport} />
    </View>
  );
}

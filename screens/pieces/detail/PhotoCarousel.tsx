import clsx from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { Badge } from '../../../components/display/Badge';
import { Photo } from '../../../components/display/Photo';
import { usePhotoViewer } from '../../../components/photos/usePhotoViewer';
import { useStage } from '../../../contexts/StudioSetupContext';
import type { PieceDetail } from '../../../services/pieces/getPieceDetail';

/** More photos than this show a count in place of dots. */
const MAX_DOT_COUNT = 10;

interface PhotoCarouselProps {
  piece: PieceDetail;
  size: { width: number; height: number };
  onAddPhotos: () => void;
}

export function PhotoCarousel({ piece, size, onAddPhotos }: PhotoCarouselProps): ReactNode {
  const { photos } = piece;
  const viewPhotos = usePhotoViewer();
  const silhouetteColor = useStage(piece.stageId)?.color;
  const [pageIndex, setPageIndex] = useState(0);

  if (photos.length === 0) {
    return (
      <View style={size}>
        <Photo fileName={null} silhouetteColor={silhouetteColor} className="flex-1" />
        <View className="absolute bottom-8 right-5">
          <Chip role="button" label="Add photos" leadingIcon={Camera} onPress={onAddPhotos} />
        </View>
      </View>
    );
  }

  return (
    <View style={size}>
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        keyExtractor={photo => photo.fileName}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({ index, length: size.width, offset: size.width * index })}
        scrollEventThrottle={32}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / size.width))}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={`View photo ${index + 1} of ${photos.length}`}
            onPress={() => viewPhotos(photos, index)}
            style={size}
          >
            <Photo fileName={item.fileName} silhouetteColor={silhouetteColor} className="flex-1" />
          </Pressable>
        )}
      />
      {photos.length > 1 && (
        <View aria-hidden className="absolute bottom-9 self-center">
          <PageIndicator index={Math.min(pageIndex, photos.length - 1)} count={photos.length} />
        </View>
      )}
    </View>
  );
}

function PageIndicator({ index, count }: { index: number; count: number }): ReactNode {
  if (count > MAX_DOT_COUNT) return <Badge label={`${index + 1} of ${count}`} />;
  return (
    <View className="flex-row gap-1.5 rounded-full bg-black/25 px-2 py-1.5">
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={clsx(
            'h-[7px] w-[7px] rounded-full bg-white',
            dotIndex !== index && 'opacity-50',
          )}
        />
      ))}
    </View>
  );
}

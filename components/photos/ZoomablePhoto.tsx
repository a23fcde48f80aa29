import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { usePlatform } from '../../contexts/PlatformContext';
import { getPhotoPath } from '../../services/photos/photoPaths';
import type { PhotoFile } from '../../services/photos/photoRows';
import { Badge } from '../display/Badge';
import { Photo } from '../display/Photo';
import { useZoomGesture, type SwipeHandlers } from './useZoomGesture';

interface ZoomablePhotoProps extends SwipeHandlers {
  photo: PhotoFile;
  label: string;
}

/** A photo fitted to the window, and decoded at full size so that it stays sharp when zoomed. */
export function ZoomablePhoto({ photo, label, ...swipeHandlers }: ZoomablePhotoProps): ReactNode {
  const { fileStore } = usePlatform();
  const [isMissing, setIsMissing] = useState(false);
  const viewport = useWindowDimensions();
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const size = { width: photo.width * fitScale, height: photo.height * fitScale };
  const { gesture, zoomStyle } = useZoomGesture(size, viewport, swipeHandlers);

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View entering={FadeIn.duration(180)} style={styles.viewport}>
        {isMissing ? (
          <View className="items-center gap-4">
            <Photo fileName={null} className="h-48 w-48 rounded-card" />
            <Badge label="This photo is no longer on the phone" />
          </View>
        ) : (
          <Animated.View style={[size, zoomStyle]}>
            <Image
              source={{ uri: fileStore.getFileUri(getPhotoPath(fileStore, photo.fileName)) }}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              accessible
              accessibilityLabel={label}
              onError={() => setIsMissing(true)}
              style={styles.image}
            />
          </Animated.View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1, pointerEvents: 'none' },
});

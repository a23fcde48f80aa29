import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_ANIMATION_MS, useCurrentSheet } from '../../contexts/SheetContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useBottomMargin } from '../../hooks/useBottomInset';
import type { PhotoFile } from '../../services/photos/photoRows';
import { IconButton } from '../controls/IconButton';
import { Badge } from '../display/Badge';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: readonly PhotoFile[];
  initialIndex: number;
}

/** Fills the window in place of a sheet. It decodes one full-size photo at a time. */
export function PhotoViewer({ photos, initialIndex }: PhotoViewerProps): ReactNode {
  const { isClosing, dismiss } = useCurrentSheet();
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();
  const bottom = useBottomMargin();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const photo = photos[index];

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: SHEET_ANIMATION_MS }));
  }, [isClosing, opacity]);

  useAndroidBack(dismiss, !isClosing);

  function showAdjacentPhoto(step: number): void {
    setIndex(current => Math.min(photos.length - 1, Math.max(0, current + step)));
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <StatusBar barStyle="light-content" />
      <View
        role="dialog"
        aria-label="Photos"
        onAccessibilityEscape={dismiss}
        className="flex-1 overflow-hidden bg-black"
      >
        {photo && (
          <ZoomablePhoto
            key={photo.fileName}
            photo={photo}
            label={`Photo ${index + 1} of ${photos.length}, full screen`}
            onSwipeSideways={showAdjacentPhoto}
            onSwipeDown={dismiss}
          />
        )}
        <View className="absolute" style={{ top: insets.top + 8, left: insets.left + 20 }}>
          <IconButton icon={X} label="Close" onPress={dismiss} />
        </View>
        {photos.length > 1 && (
          <View className="absolute flex-row items-center gap-4 self-center" style={{ bottom }}>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <Badge label={`${index + 1} of ${photos.length}`} />
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              isDisabled={index === photos.length - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </View>
        )}
      </View>
    </Animated.View>
  );
}

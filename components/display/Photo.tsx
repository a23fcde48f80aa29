import clsx from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePlatform } from '../../contexts/PlatformContext';
import { getPhotoPath } from '../../services/photos/photoPaths';
import { useThemeColors } from '../../theme/useThemeColors';

const SILHOUETTE_PATHS = {
  pot: 'M40 24h20c-1 4-3 6-3 10 0 6 14 11 14 24 0 9-6 15-10 19H39c-4-4-10-10-10-19 0-13 14-18 14-24 0-4-2-6-3-10z',
  tile: 'M39 22h22a6 6 0 0 1 6 6v31c-6 5-11-3-17 0s-11 4-17 0V28a6 6 0 0 1 6-6zm11 6a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7zM33 63c6 4 11 3 17 0s11 5 17 0v9a6 6 0 0 1-6 6H39a6 6 0 0 1-6-6z',
};

interface PhotoProps {
  fileName: string | null;
  /** Sets the size and corner radius. */
  className?: string;
  /** Drawn if there is no photo or its file is missing. */
  silhouette?: keyof typeof SILHOUETTE_PATHS;
  silhouetteColor?: string;
  /** Omit it where the text beside the photo already names it. */
  label?: string;
  /** Overlays, such as a badge. */
  children?: ReactNode;
}

/** A stored photo, cropped to fill and decoded at the size of its view. */
export function Photo(props: PhotoProps): ReactNode {
  const { fileName, className, silhouette = 'pot', label = '', children } = props;
  const { fileStore } = usePlatform();
  const colors = useThemeColors();
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  const color = props.silhouetteColor ?? colors.borderStrong;

  return (
    <View className={clsx('overflow-hidden bg-surfaceMuted', className)}>
      {fileName === null || fileName === failedFileName ? (
        <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: `${color}26` }]}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path d={SILHOUETTE_PATHS[silhouette]} fill={color} fillRule="evenodd" opacity={0.75} />
          </Svg>
        </View>
      ) : (
        <Image
          source={{ uri: fileStore.getFileUri(getPhotoPath(fileStore, fileName)) }}
          recyclingKey={fileName}
          cachePolicy="memory"
          contentFit="cover"
          enforceEarlyResizing
          accessibilityLabel={label}
          onError={() => setFailedFileName(fileName)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon } from '../display/Icon';
import { Photo } from '../display/Photo';
import { ThemedText } from '../display/ThemedText';

export const TILE_SIZE = 104;

interface TileProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function PhotoTile(props: TileProps & { fileName: string; isCover: boolean }): ReactNode {
  const { fileName, label, isCover, isDisabled, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-label={isCover ? `${label}, cover` : label}
      disabled={isDisabled}
      onPress={onPress}
      className="active:opacity-70"
      style={{ width: TILE_SIZE, height: TILE_SIZE }}
    >
      <Photo fileName={fileName} className="flex-1 rounded-2xl">
        {isCover && (
          <View className="absolute bottom-1.5 left-1.5 rounded-full bg-surface px-2.5 py-0.5">
            <ThemedText variant="captionStrong" maxFontSizeMultiplier={1.4}>
              Cover
            </ThemedText>
          </View>
        )}
      </Photo>
    </Pressable>
  );
}

export function AddPhotoTile(props: TileProps & { icon: LucideIcon; isBusy: boolean }): ReactNode {
  const { label, icon, isBusy, isDisabled, onPress } = props;
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={{ minWidth: TILE_SIZE, height: TILE_SIZE }}
      className="items-center justify-center gap-1 rounded-2xl bg-primarySubtle px-3 active:opacity-70"
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={icon} color="primary" size={22} />
      )}
      <ThemedText variant="captionStrong" color="primary">
        {label}
      </ThemedText>
    </Pressable>
  );
}

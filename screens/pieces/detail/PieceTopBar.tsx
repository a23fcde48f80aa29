import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { ThemedText } from '../../../components/display/ThemedText';
import { useThemeColors } from '../../../theme/useThemeColors';
import type { PieceActions } from './usePieceActions';

export const TOP_BAR_HEIGHT = 60;

interface PieceTopBarProps {
  title: string;
  /** True once the photos have scrolled away. The bar then has a fill and shows `title`. */
  isCollapsed: boolean;
  actions: PieceActions;
}

/** Floats over the photos. A gradient keeps the status bar readable on any photo. */
export function PieceTopBar({ title, isCollapsed, actions }: PieceTopBarProps): ReactNode {
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top;
  const { background } = useThemeColors();

  return (
    <View
      className={clsx(
        'absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 border-b px-5',
        isCollapsed ? 'border-border bg-background' : 'border-transparent',
      )}
      style={{ paddingTop: topInset, height: topInset + TOP_BAR_HEIGHT }}
    >
      <LinearGradient
        colors={[`${background}B3`, `${background}66`, `${background}00`]}
        style={[styles.gradient, { height: topInset + TOP_BAR_HEIGHT / 2 }]}
      />
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      <ThemedText
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="flex-1 pl-1"
      >
        {isCollapsed && title}
      </ThemedText>
      <IconButton icon={Pencil} label="Edit piece" onPress={actions.editPiece} />
      <IconButton icon={Ellipsis} label="More actions" onPress={actions.showMenu} />
    </View>
  );
}

const styles = StyleSheet.create({ gradient: { position: 'absolute', top: 0, left: 0, right: 0 } });

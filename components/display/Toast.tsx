import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { GUTTER, TAB_BAR_HEIGHT } from '../../theme/layout';
import { FLOATING_SHADOW } from '../../theme/shadows';
import { TextButton } from '../controls/TextButton';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  onClose: () => void;
}

/** Floats above the tab bar or a screen's bottom bar. */
export function Toast({ message, isError, action, onClose }: ToastProps): ReactNode {
  const bottom = useBottomMargin() + TAB_BAR_HEIGHT + 12;
  return (
    <KeyboardStickyView style={[styles.anchor, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(180)} style={styles.frame}>
        <View
          className="min-h-[52px] flex-row items-center gap-3 rounded-input bg-text px-4 py-1"
          style={FLOATING_SHADOW}
        >
          {isError && <Icon icon={CircleAlert} color="background" />}
          <ThemedText
            variant="captionStrong"
            color="background"
            className="flex-1 py-2"
            role="alert"
          >
            {message}
          </ThemedText>
          {action && (
            <TextButton
              label={action.label}
              color="background"
              isUnderlined
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: 480 },
});

import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_ANIMATION_MS, useCurrentSheet } from '../../contexts/SheetContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useBottomMargin } from '../../hooks/useBottomInset';
import { SCRIM_COLOR } from '../../theme/colors';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';
import { useThemeColors } from '../../theme/useThemeColors';

const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetFrameProps {
  label: string;
  /** The part that can be dragged down. */
  header: ReactNode;
  isFullHeight: boolean;
  /** Called on Android Back, a press on the scrim, and a drag down. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The scrim and the sliding panel of a `Sheet`. */
export function SheetFrame(props: SheetFrameProps): ReactNode {
  const { label, header, isFullHeight, onRequestClose, children } = props;
  const { isClosing } = useCurrentSheet();
  const { height: windowHeight } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const bottomMargin = useBottomMargin();
  const { background: backgroundColor, border: borderColor } = useThemeColors();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, TIMING));
  }, [isClosing, progress]);

  useAndroidBack(onRequestClose, !isClosing);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      dragOffset.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onRequestClose);
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={onRequestClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={12 - bottomMargin}
        style={[styles.anchor, { paddingTop: topInset + 12 }]}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { backgroundColor, borderColor },
            slideStyle,
          ]}
        >
          <View
            role="dialog"
            aria-label={label}
            onAccessibilityEscape={onRequestClose}
            className="shrink grow"
            style={{ paddingBottom: bottomMargin }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>{header}</View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM_COLOR },
  anchor: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    // In the dark theme, the scrim alone does not show where the panel starts.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  fullHeight: { flex: 1 },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../components/display/Icon';
import { useBottomMargin } from '../hooks/useBottomInset';
import { TAB_BAR_HEIGHT } from '../theme/layout';
import { FLOATING_SHADOW } from '../theme/shadows';
import { FONT_FAMILIES, TEXT_SIZES } from '../theme/typography';
import { useThemeColors } from '../theme/useThemeColors';
import type { TabParamList } from './types';

const TABS: Record<keyof TabParamList, { label: string; icon: LucideIcon }> = {
  Today: { label: 'Today', icon: Sun },
  Pieces: { label: 'Pieces', icon: Amphora },
  Board: { label: 'Board', icon: SquareKanban },
  GlazeLab: { label: 'Glaze Lab', icon: FlaskConical },
  Market: { label: 'Market', icon: Store },
};

const MAX_BAR_WIDTH = 460;
const BAR_PADDING = 5;

/** A screen hides the bar with `navigation.setOptions({ tabBarStyle: { display: 'none' } })`. */
export function CapsuleTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const colors = useThemeColors();
  const bottom = useBottomMargin();
  const { width: windowWidth } = useWindowDimensions();
  const barWidth = Math.min(MAX_BAR_WIDTH, windowWidth - (windowWidth < 360 ? 8 : 32));
  const tabWidth = (barWidth - 2 * BAR_PADDING) / state.routes.length;
  const capsuleOffset = state.index * tabWidth;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(capsuleOffset, { duration: 180 }) }],
  }));

  const focusedKey = state.routes[state.index]?.key ?? '';
  if (descriptors[focusedKey]?.options.tabBarStyle) return null;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        FLOATING_SHADOW,
        { bottom, width: barWidth, backgroundColor: colors.surface, outlineColor: colors.border },
      ]}
    >
      <Animated.View
        style={[styles.capsule, { width: tabWidth, backgroundColor: colors.primary }, slideStyle]}
      />
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimary' : 'textMuted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            className="flex-1 items-center justify-center gap-0.5 active:opacity-70"
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          >
            <Icon icon={icon} color={color} />
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.label, { color: colors[color] }]}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: BAR_PADDING,
    borderRadius: TAB_BAR_HEIGHT / 2,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  capsule: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  label: { ...TEXT_SIZES.overline, fontFamily: FONT_FAMILIES['sans-semibold'] },
});

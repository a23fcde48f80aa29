import type { ReactNode } from 'react';
import { View, type ScrollViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { GUTTER } from '../../../theme/layout';
import type { DropRow } from './useDropRow';

interface DropRowViewProps extends Pick<
  ScrollViewProps,
  'children' | 'snapToInterval' | 'decelerationRate' | 'onContentSizeChange'
> {
  row: DropRow;
  gap: number;
  style: ViewStyle;
}

/** The scroll view of a `DropRow`. It must be a direct child of `Screen`, from which `top` counts. */
export function DropRowView({ row, gap, style, ...props }: DropRowViewProps): ReactNode {
  const { scrollRef, scrollOffset, top } = row;
  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    // The last event of a scroll can arrive once the screen is hidden, with width and offset 0.
    if (layoutMeasurement.width > 0) scrollOffset.set(contentOffset.x);
  });

  return (
    <View style={style} onLayout={event => top.set(event.nativeEvent.layout.y)}>
      <Animated.ScrollView
        {...props}
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onScroll={onScroll}
        contentContainerStyle={{ gap, paddingHorizontal: GUTTER }}
      />
    </View>
  );
}

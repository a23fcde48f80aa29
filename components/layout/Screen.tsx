import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** Uses the whole width of a tablet, as a grid or the Board does. */
  isWide?: boolean;
  /** Lets content, such as a photo, extend under the status bar. */
  isUnderStatusBar?: boolean;
  children: ReactNode;
}

/** The root of every screen: the page colour, and the top and side safe areas. */
export function Screen({ isWide, isUnderStatusBar, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{
        paddingTop: isUnderStatusBar ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className={clsx('w-full flex-1', !isWide && 'max-w-content')}>{children}</View>
    </View>
  );
}

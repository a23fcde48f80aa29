import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` is for forms. */
  exit?: keyof typeof EXIT_BUTTONS;
  /** Icon buttons or a badge. */
  children?: ReactNode;
}

/** The header of a pushed screen. Keep it outside `QueryView`, so that Back is always there. */
export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  children,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      <IconButton {...EXIT_BUTTONS[exit]} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}

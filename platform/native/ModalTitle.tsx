import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { FONT_FAMILIES, TEXT_SIZES } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';

export function ModalTitle({ children }: { children: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      accessibilityRole="header"
      style={{
        ...TEXT_SIZES.heading,
        fontFamily: FONT_FAMILIES['serif-semibold'],
        color: colors.text,
      }}
    >
      {children}
    </Text>
  );
}

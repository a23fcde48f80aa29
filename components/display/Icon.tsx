import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

/** A decorative glyph. The control around it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20, isFilled }: IconProps): ReactNode {
  const value = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={value} fill={isFilled ? value : 'none'} size={size} />
    </View>
  );
}

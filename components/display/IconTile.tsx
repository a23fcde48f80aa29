import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TONE_STYLES, type Tone } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** An icon on a tinted square, for the start of a row. */
export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactNode {
  const { fillClass, color } = TONE_STYLES[tone];
  return (
    <View className={clsx('h-11 w-11 items-center justify-center rounded-xl', fillClass)}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

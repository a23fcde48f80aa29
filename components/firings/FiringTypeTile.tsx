import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import type { FiringType } from '../../domain/firings';
import { IconTile } from '../display/IconTile';

const TILE_PROPS = {
  bisque: { icon: Flame, tone: 'primary' },
  glaze: { icon: Droplets, tone: 'info' },
  other: { icon: Sparkles, tone: 'warning' },
} as const;

export function FiringTypeTile({ type }: { type: FiringType }): ReactNode {
  return <IconTile {...TILE_PROPS[type]} />;
}

import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useThemeColors } from '../theme/useThemeColors';

/** Draws a phone's status bar and home indicator over the safe-area insets. */
export function SystemBars(): ReactNode {
  const { text } = useThemeColors();
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>9:41</span>
        <Plane size={16} color={text} fill={text} />
        <BatteryFull size={24} color={text} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}

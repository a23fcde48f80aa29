import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { TextButton } from '../controls/TextButton';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { TONE_STYLES, type Tone } from './tones';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactNode {
  const { fillClass, color } = TONE_STYLES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';

  // Neither VoiceOver nor TalkBack announces a view for its alert role alone.
  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);
  return (
    <View className={clsx('flex-row gap-3 rounded-card p-4', fillClass, action && 'pb-1')}>
      <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} color={color} />
      <View className="flex-1 items-start gap-0.5">
        {title !== undefined && (
          <ThemedText variant="bodyStrong" color={color}>
            {title}
          </ThemedText>
        )}
        <ThemedText variant="caption" color={color} role={isAlert ? 'alert' : undefined}>
          {message}
        </ThemedText>
        {action && <TextButton {...action} color={color} isUnderlined />}
      </View>
    </View>
  );
}

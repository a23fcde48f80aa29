import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { ThemedText, type TextColor } from './ThemedText';

export interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  subtitleColor?: TextColor;
  /** Neither `leading` nor `trailing` may hold a control if the row has `onPress`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  /** For the radio and checkbox roles. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Defaults to `title, subtitle`. */
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, leading, trailing, onPress, role = 'button' } = props;
  const chevron = onPress && <Icon icon={ChevronRight} color="textMuted" size={18} />;
  const content = (
    <View className="min-h-[52px] flex-row items-center gap-3 py-3">
      {leading}
      <View className="flex-1">
        <ThemedText variant="bodyStrong" color={props.titleColor} numberOfLines={2}>
          {title}
        </ThemedText>
        {!!subtitle && (
          <ThemedText
            variant="caption"
            color={props.subtitleColor ?? 'textMuted'}
            numberOfLines={3}
          >
            {subtitle}
          </ThemedText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </View>
  );
  if (!onPress) return content;

  return (
    <Pressable
      role={role}
      aria-label={props.accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
      aria-checked={role === 'button' ? undefined : (props.isChecked ?? false)}
      disabled={props.isDisabled}
      onPress={onPress}
      className={props.isDisabled ? 'opacity-50 active:opacity-50' : 'active:opacity-60'}
    >
      {content}
    </Pressable>
  );
}

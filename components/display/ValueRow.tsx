import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface ValueRowProps {
  label: string;
  value: string | null | undefined;
  /** Shown while there is no value. */
  placeholder?: string;
  onPress?: () => void;
}

/** A label with its value on the right, or below it at large text. As a button, its name is `label, value`. */
export function ValueRow({
  label,
  value,
  placeholder = 'None',
  onPress,
}: ValueRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const hasValue = !!value;
  const valueText = hasValue ? value : placeholder;
  const content = (
    <View className="min-h-[52px] flex-row items-center gap-1.5 py-3">
      <View className={clsx('flex-1', !isStacked && 'flex-row items-center gap-4')}>
        <ThemedText color="textMuted" className={clsx(!isStacked && 'max-w-[60%]')}>
          {label}
        </ThemedText>
        <ThemedText
          variant={hasValue ? 'bodyStrong' : 'body'}
          color={hasValue ? 'text' : 'textMuted'}
          className={clsx(!isStacked && 'flex-1 text-right')}
          numberOfLines={3}
        >
          {valueText}
        </ThemedText>
      </View>
      {onPress && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </View>
  );
  if (!onPress) return content;

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      onPress={onPress}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}

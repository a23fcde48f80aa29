import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ValueRowProps {
  label: string;
  value: string | null | undefined;
  /** Shown while there is no value. */
  placeholder?: string;
  onPress?: () => void;
}

/** A label with its value on the right. As a button, its name is `label, value`. */
export function ValueRow({
  label,
  value,
  placeholder = 'None',
  onPress,
}: ValueRowProps): ReactNode {
  const hasValue = !!value;
  const valueText = hasValue ? value : placeholder;
  const content = (
    <View className="min-h-[52px] flex-row items-center gap-1.5 py-3">
      <AppText color="textMuted" className="mr-3 max-w-[60%]">
        {label}
      </AppText>
      <AppText
        variant={hasValue ? 'bodyStrong' : 'body'}
        color={hasValue ? 'text' : 'textMuted'}
        className="flex-1 text-right"
        numberOfLines={3}
      >
        {valueText}
      </AppText>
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

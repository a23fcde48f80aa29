import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { ThemedText } from '../../../components/display/ThemedText';
import { useDateFormatter } from '../../../contexts/TodayContext';
import { joinDetails } from '../../../utils/text';

interface EntryHeadingProps {
  title: string;
  occurredAt: number;
  /** Makes the heading a button, with `icon` at its end. */
  action?: { label: string; icon: LucideIcon; onPress: () => void };
}

export function EntryHeading({ title, occurredAt, action }: EntryHeadingProps): ReactNode {
  const { formatRelativeDay, formatTime } = useDateFormatter();
  const time = joinDetails([formatRelativeDay(occurredAt), formatTime(occurredAt)]);
  const content = (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <ThemedText variant="bodyStrong">{title}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {time}
        </ThemedText>
      </View>
      {action && <Icon icon={action.icon} color="textMuted" size={16} />}
    </View>
  );
  if (!action) return content;

  return (
    <Pressable
      role="button"
      aria-label={`${action.label}, ${title}, ${time}`}
      onPress={action.onPress}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}

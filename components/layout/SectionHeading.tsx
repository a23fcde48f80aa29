import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { ThemedText } from '../display/ThemedText';

interface SectionHeadingProps {
  title: string;
  action?: TextButtonProps;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <ThemedText variant="heading" role="heading" className="shrink py-1.5">
        {title}
      </ThemedText>
      {action && <TextButton {...action} />}
    </View>
  );
}

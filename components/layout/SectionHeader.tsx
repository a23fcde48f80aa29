import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { AppText } from '../display/AppText';

interface SectionHeaderProps {
  title: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <AppText variant="heading" role="heading" className="shrink py-1.5">
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

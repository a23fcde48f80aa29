import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { ThemedText } from '../display/ThemedText';
import { Illustration, type IllustrationSubject } from './Illustration';

interface EmptyViewProps {
  /** Omit it for "no matches" and other states that are not a first visit. */
  illustration?: IllustrationSubject;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** It does not scroll by itself: put it in a `ScreenBody` or a list's `ListEmptyComponent`. */
export function EmptyView({ illustration, title, message, action }: EmptyViewProps): ReactNode {
  return (
    <View className="items-center gap-4 px-3 py-8">
      {illustration && <Illustration subject={illustration} />}
      <View className="max-w-[320px] gap-1.5">
        <ThemedText
          variant={illustration ? 'title' : 'heading'}
          role="heading"
          maxFontSizeMultiplier={1.5}
          className="text-center"
        >
          {title}
        </ThemedText>
        <ThemedText color="textMuted" className="text-center">
          {message}
        </ThemedText>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

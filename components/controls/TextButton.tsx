import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { ThemedText, type TextColor } from '../display/ThemedText';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: TextColor;
  /** Marks the button where its colour equals that of the text around it. */
  isUnderlined?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function TextButton(props: TextButtonProps): ReactNode {
  const { label, onPress, color = 'primary', isUnderlined, accessibilityLabel = label } = props;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full items-center justify-center py-1.5 active:opacity-60"
    >
      <ThemedText
        variant="captionStrong"
        color={color}
        className={clsx(isUnderlined && 'underline')}
      >
        {label}
      </ThemedText>
    </Pressable>
  );
}

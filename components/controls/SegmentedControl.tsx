import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CARD_SHADOW } from '../../theme/shadows';
import { ThemedText } from '../display/ThemedText';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below. `radio` sets a form value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      className="flex-row rounded-full bg-surfaceMuted"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            aria-label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-auto p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'min-h-[38px] items-center justify-center rounded-full px-2',
                isSelected && 'bg-surfaceRaised',
              )}
              style={isSelected ? CARD_SHADOW : undefined}
            >
              <ThemedText
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </ThemedText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { STAGE_COLORS } from '../../domain/stages';

interface StageColorFieldProps {
  value: string;
  onChange: (color: string) => void;
}

export function StageColorField({ value, onChange }: StageColorFieldProps): ReactNode {
  return (
    <FieldFrame label="Colour">
      <View role="radiogroup" className="flex-row flex-wrap gap-1">
        {Object.entries(STAGE_COLORS).map(([name, color]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className={clsx(
              'h-11 w-11 rounded-full border-2 p-1 active:opacity-70',
              color === value ? 'border-text' : 'border-transparent',
            )}
          >
            <View className="flex-1 rounded-full" style={{ backgroundColor: color }} />
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}

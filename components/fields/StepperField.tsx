import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { IconButton } from '../controls/IconButton';
import type { FieldFrameProps } from './FieldFrame';
import { TextField } from './TextField';

interface StepperFieldProps extends FieldFrameProps {
  /** The text as typed. The form validates it. */
  value: string;
  onChangeText: (text: string) => void;
  min: number;
  max: number;
  ref?: Ref<TextInput>;
}

/** A whole number that can be typed or stepped. */
export function StepperField({ min, max, ...props }: StepperFieldProps): ReactNode {
  const count = Number.parseInt(props.value, 10) || 0;
  const addToCount = (step: number): void =>
    props.onChangeText(String(Math.min(max, Math.max(min, count + step))));

  return (
    <TextField
      {...props}
      inputMode="numeric"
      textAlign="center"
      selectTextOnFocus
      leading={
        <View className="-ml-3 -mr-2">
          <IconButton
            icon={Minus}
            label="One fewer"
            variant="plain"
            isDisabled={count <= min}
            onPress={() => addToCount(-1)}
          />
        </View>
      }
      trailing={
        <View className="-ml-2 -mr-3">
          <IconButton
            icon={Plus}
            label="One more"
            variant="plain"
            isDisabled={count >= max}
            onPress={() => addToCount(1)}
          />
        </View>
      }
    />
  );
}

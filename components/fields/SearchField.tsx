import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useOptimistic, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useIsCompact } from '../../hooks/useIsCompact';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  /** Shown in place of a long `placeholder` on a narrow phone or with large text. */
  compactPlaceholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

/** Shows a keystroke at once. The owner of `value` renders in a transition, which typing interrupts. */
export function SearchField({
  placeholder,
  compactPlaceholder = placeholder,
  ...props
}: SearchFieldProps): ReactNode {
  const isCompact = useIsCompact();
  const [text, setText] = useOptimistic(props.value);

  function changeText(newText: string): void {
    startTransition(() => {
      setText(newText);
      props.onChangeText(newText);
    });
  }

  return (
    <TextField
      {...props}
      value={text}
      onChangeText={changeText}
      label={placeholder}
      placeholder={isCompact ? compactPlaceholder : placeholder}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="search"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        text !== '' && (
          <View className="-mr-3">
            <IconButton
              icon={X}
              label="Clear search"
              variant="plain"
              onPress={() => changeText('')}
            />
          </View>
        )
      }
    />
  );
}

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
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

export function SearchField({
  placeholder,
  compactPlaceholder = placeholder,
  ...props
}: SearchFieldProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <TextField
      {...props}
      label={placeholder}
      placeholder={isCompact ? compactPlaceholder : placeholder}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="search"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        props.value !== '' && (
          <View className="-mr-3">
            <IconButton
              icon={X}
              label="Clear search"
              variant="plain"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      label={props.placeholder}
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

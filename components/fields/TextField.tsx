import clsx from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { DEFAULT_FONT_SCALE_CAP, FONT_FAMILIES, TEXT_SIZES } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  /** Marks the field where its error is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    hint,
    error,
    className,
    leading,
    trailing,
    isInvalid = error !== undefined,
    textAlign,
    ...inputProps
  } = props;
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, className }}>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-input border-[1.5px] bg-surface px-3.5',
          isInvalid ? 'border-danger' : idleBorderClass,
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={DEFAULT_FONT_SCALE_CAP}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, textAlign },
          ]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

// No line height: iOS misplaces the text of a single-line input that has one.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontFamily: FONT_FAMILIES['sans-regular'],
    fontSize: TEXT_SIZES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 110, maxHeight: 240, paddingVertical: 12, textAlignVertical: 'top' },
});

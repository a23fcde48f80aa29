import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { FONT_FAMILIES, TEXT_SIZES } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';
import type { DialogAction } from '../dialogs';

const ROLE_COLORS: Record<DialogAction['role'], { fill: ColorToken; label: ColorToken }> = {
  default: { fill: 'primary', label: 'onPrimary' },
  secondary: { fill: 'primarySubtle', label: 'primary' },
  destructive: { fill: 'dangerSubtle', label: 'danger' },
  cancel: { fill: 'surfaceMuted', label: 'text' },
};

export function ModalButton({ label, role, onPress }: DialogAction): ReactElement {
  const colors = useThemeColors();
  const tokens = ROLE_COLORS[role];
  return (
    <Pressable accessibilityRole="button" onPress={onPress}>
      {({ pressed }) => (
        <View
          style={[
            styles.button,
            { backgroundColor: colors[tokens.fill] },
            pressed && styles.pressed,
          ]}
        >
          <Text style={[styles.label, { color: colors[tokens.label] }]}>{label}</Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 26,
  },
  pressed: { opacity: 0.7 },
  label: { ...TEXT_SIZES.body, fontFamily: FONT_FAMILIES['sans-bold'], textAlign: 'center' },
});

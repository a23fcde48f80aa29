import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM_COLOR } from '../../theme/colors';
import { GUTTER } from '../../theme/layout';
import { useThemeColors } from '../../theme/useThemeColors';
import type { DateTimePickerProps } from '../dialogs';
import { ModalButton } from './ModalButton';
import { ModalTitle } from './ModalTitle';
import { useDeferredAction } from './useDeferredAction';

/** A bottom panel around the system calendar or time wheel. It answers once it is gone. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  // The key starts a new panel when a time picker directly replaces a date picker.
  return <PickerPanel key={props.mode} {...props} />;
}

function PickerPanel(props: DateTimePickerProps): ReactElement {
  const { title, mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [selectedValue, setSelectedValue] = useState(value);
  const { isPending, deferAction, runAction } = useDeferredAction();

  const cancelSelection = (): void => deferAction(onDismiss);
  const confirmSelection = (): void => deferAction(() => onConfirm(selectedValue));

  return (
    <Modal
      transparent
      animationType="fade"
      visible={!isPending}
      onDismiss={runAction}
      onRequestClose={cancelSelection}
    >
      <View
        style={[styles.scrim, { paddingTop: insets.top }]}
        onAccessibilityEscape={cancelSelection}
      >
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={cancelSelection} />
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, GUTTER) },
          ]}
        >
          <View style={styles.header}>
            <ModalTitle>{title}</ModalTitle>
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.picker}
          >
            <SystemPicker
              accessibilityLabel={title}
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={selectedValue}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              accentColor={colors.primary}
              textColor={colors.text}
              onValueChange={(_event, date) => setSelectedValue(date)}
            />
          </ScrollView>
          <View style={styles.actions}>
            <View style={styles.action}>
              <ModalButton label="Cancel" role="cancel" onPress={cancelSelection} />
            </View>
            <View style={styles.action}>
              <ModalButton label="Done" role="default" onPress={confirmSelection} />
            </View>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: SCRIM_COLOR,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    gap: 8,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  header: { paddingHorizontal: GUTTER, paddingTop: 24 },
  scrollView: { flexGrow: 0 },
  picker: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER },
  action: { flex: 1 },
});

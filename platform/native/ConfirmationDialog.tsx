import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Dialog from 'react-native-dialog';
import { GUTTER } from '../../theme/layout';
import { FONT_FAMILIES, TEXT_SIZES } from '../../theme/typography';
import { useThemeColors } from '../../theme/useThemeColors';
import type { ConfirmationDialogProps } from '../dialogs';
import { ModalButton } from './ModalButton';
import { ModalTitle } from './ModalTitle';
import { useDeferredAction } from './useDeferredAction';

const MAX_WIDTH = 360;
const MAX_HEIGHT_FRACTION = 0.8;

/** Hides itself on a press, and calls the action once it is gone. */
export function ConfirmationDialog(props: ConfirmationDialogProps): ReactElement {
  const { isVisible, title, message, actions, onDismiss } = props;
  const colors = useThemeColors();
  const { width, height } = useWindowDimensions();
  const { isPending, deferAction, runAction } = useDeferredAction();

  // The container forwards these to its modal, although its prop types omit them. onHide follows
  // the fade, and onDismiss, which only iOS has, follows the view controller's removal.
  const modalProps = Platform.OS === 'ios' ? { onDismiss: runAction } : { onHide: runAction };
  const orderedActions = [
    ...actions.filter(action => action.role !== 'cancel'),
    ...actions.filter(action => action.role === 'cancel'),
  ];

  // Dialog.Button has a fixed height and no accessibility role, so the content is the app's own.
  return (
    <Dialog.Container
      {...modalProps}
      visible={isVisible && !isPending}
      useNativeDriver
      onBackdropPress={() => deferAction(onDismiss)}
      onRequestClose={() => deferAction(onDismiss)}
      headerStyle={styles.header}
      blurStyle={{ backgroundColor: colors.surface }}
      contentStyle={[
        styles.card,
        {
          width: Math.min(width - 2 * GUTTER, MAX_WIDTH),
          maxHeight: height * MAX_HEIGHT_FRACTION,
          backgroundColor: colors.surface,
        },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <ModalTitle>{title}</ModalTitle>
        {message ? (
          <Text style={[styles.message, { color: colors.textMuted }]}>{message}</Text>
        ) : null}
        <View style={styles.actions}>
          {orderedActions.map(({ label, role, onPress }) => (
            <ModalButton
              key={label}
              label={label}
              role={role}
              onPress={() => deferAction(onPress)}
            />
          ))}
        </View>
      </ScrollView>
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 0, margin: 0, padding: 0, borderRadius: 28 },
  header: { margin: 0 },
  scrollView: { flexGrow: 0 },
  content: { gap: 8, padding: 24 },
  message: { ...TEXT_SIZES.body, fontFamily: FONT_FAMILIES['sans-regular'] },
  actions: { gap: 8, marginTop: 12 },
});

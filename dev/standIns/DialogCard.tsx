import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, Text, View } from 'react-native';
import type { DialogAction } from '../../platform/dialogs';
import { SCRIM_COLOR } from '../../theme/colors';
import { FLOATING_SHADOW } from '../../theme/shadows';

const ACTION_CLASSES = {
  default: { button: 'bg-primary', label: 'text-onPrimary' },
  secondary: { button: 'bg-primarySubtle', label: 'text-primary' },
  destructive: { button: 'bg-dangerSubtle', label: 'text-danger' },
  cancel: { button: 'bg-surfaceMuted', label: 'text-text' },
};

interface DialogCardProps {
  title: string;
  actions: DialogAction[];
  onDismiss: () => void;
  children: ReactNode;
}

export function DialogCard({ title, actions, onDismiss, children }: DialogCardProps): ReactNode {
  const sortedActions = [
    ...actions.filter(action => action.role !== 'cancel'),
    ...actions.filter(action => action.role === 'cancel'),
  ];

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View className="flex-1 items-center justify-center px-5">
        <div
          style={{ position: 'absolute', inset: 0, background: SCRIM_COLOR }}
          onClick={onDismiss}
        />
        <ScrollView
          className="max-h-[80%] w-full max-w-[360px] grow-0 rounded-sheet bg-surface"
          contentContainerClassName="gap-3 p-6"
          style={FLOATING_SHADOW}
        >
          <Text role="heading" className="font-serif-semibold text-heading text-text">
            {title}
          </Text>
          {children}
          <View className="gap-2 pt-2">
            {sortedActions.map(({ label, role, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={() => onPress()}
                className={clsx(
                  'min-h-12 justify-center rounded-full px-4 active:opacity-70',
                  ACTION_CLASSES[role].button,
                )}
              >
                <Text
                  className={clsx(
                    'text-center font-sans-semibold text-body',
                    ACTION_CLASSES[role].label,
                  )}
                >
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

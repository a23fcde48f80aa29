import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../contexts/ConfirmationContext';

/** Returns a function that asks whether to throw away typed input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before the screen closes while `isDirty`. After a save or a deletion, call the returned
 * function, then navigate.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDisabled.current) navigation.dispatch(action);
    else void confirmDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(action));
  });

  return () => {
    isDisabled.current = true;
  };
}

import { createContext, useCallback, useState, type ReactNode } from 'react';
import type { DialogAction } from '../platform/dialogs';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

interface DialogRequest<Choice> {
  title: string;
  message?: string;
  /** At most two, the main one first. The dialog adds the cancel action. */
  choices: { value: Choice; label: string; isDestructive?: boolean }[];
  cancelLabel?: string;
}

interface ConfirmationRequest extends Omit<DialogRequest<never>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

type AskChoice = <const Choice>(request: DialogRequest<Choice>) => Promise<Choice | undefined>;

interface DialogState {
  isVisible: boolean;
  title: string;
  message?: string;
  actions: DialogAction[];
  onDismiss: () => void;
}

const ConfirmationContext = createContext<AskChoice | null>(null);

function getChoiceRole(index: number): DialogAction['role'] {
  return index === 0 ? 'default' : 'secondary';
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const { ConfirmationDialog } = usePlatform();
  const [dialog, setDialog] = useState<DialogState | null>(null);

  const askChoice = useCallback<AskChoice>(
    ({ title, message, choices, cancelLabel = 'Cancel' }) =>
      new Promise(resolve => {
        function closeDialog(choice?: (typeof choices)[number]): void {
          setDialog(current => current && { ...current, isVisible: false });
          resolve(choice?.value);
        }
        const onDismiss = (): void => closeDialog();
        const actions = choices.map<DialogAction>((choice, index) => ({
          label: choice.label,
          role: choice.isDestructive ? 'destructive' : getChoiceRole(index),
          onPress: () => closeDialog(choice),
        }));
        actions.unshift({ label: cancelLabel, role: 'cancel', onPress: onDismiss });
        setDialog({ isVisible: true, title, message, actions, onDismiss });
      }),
    [],
  );

  return (
    <ConfirmationContext value={askChoice}>
      {children}
      {dialog && <ConfirmationDialog {...dialog} />}
    </ConfirmationContext>
  );
}

/** Returns a function that shows a dialog and resolves to the choice, or undefined on cancel. */
export function useAskChoice(): AskChoice {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

/** Returns a function that asks a yes-or-no question. */
export function useConfirm(): (request: ConfirmationRequest) => Promise<boolean> {
  const askChoice = useAskChoice();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...request }) => {
      const choices = [{ value: true, label: confirmLabel, isDestructive }];
      return (await askChoice({ ...request, choices })) ?? false;
    },
    [askChoice],
  );
}

import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { ConfirmationDialogProps } from '../../platform/dialogs';
import { DialogCard } from './DialogCard';

export function BrowserConfirmationDialog({
  isVisible,
  message,
  ...cardProps
}: ConfirmationDialogProps): ReactNode {
  if (!isVisible) return null;
  return (
    <DialogCard {...cardProps}>
      {message ? (
        <Text className="font-sans-regular text-body text-textMuted">{message}</Text>
      ) : null}
    </DialogCard>
  );
}

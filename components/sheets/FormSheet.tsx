import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../controls/Button';
import { ErrorBanner } from '../display/ErrorBanner';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  submitButton: ButtonProps;
  /** The failure of the last save. It shows above the button, and the fields keep their input. */
  error?: Error | null;
  children: ReactNode;
}

/** A short form in a sheet. */
export function FormSheet({ submitButton, error, ...props }: FormSheetProps): ReactNode {
  return (
    <Sheet
      {...props}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button {...submitButton} />
        </>
      }
    />
  );
}

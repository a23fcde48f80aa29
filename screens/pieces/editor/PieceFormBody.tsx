import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { ButtonProps } from '../../../components/controls/Button';
import { FormBody } from '../../../components/layout/FormBody';
import { batchSizeSchema, type PieceValues } from '../../../services/pieces/pieceValues';

interface PieceFormBodyProps {
  control: Control<PieceValues>;
  isNewPiece: boolean;
  submitButton: Omit<ButtonProps, 'label'>;
  error: Error | null;
  children: ReactNode;
}

/** Watches the quantity for the button's label here, so that typing it does not render `children`. */
export function PieceFormBody(props: PieceFormBodyProps): ReactNode {
  const { control, isNewPiece, submitButton, ...bodyProps } = props;
  const quantity = batchSizeSchema.safeParse(useWatch({ control, name: 'quantity' })).data ?? 1;
  const createLabel = quantity > 1 ? `Save ${quantity} pieces` : 'Save piece';
  const label = isNewPiece ? createLabel : 'Save changes';
  return <FormBody {...bodyProps} submitButton={{ ...submitButton, label }} />;
}

import type { ReactNode } from 'react';
import { parseBatchCount } from '../../domain/batchCounts';
import type { FieldFrameProps } from '../fields/FieldFrame';
import { StepperField } from '../fields/StepperField';

interface BatchCountFieldProps extends Pick<FieldFrameProps, 'isLabelHidden' | 'className'> {
  pieceCount: number;
  /** The text as typed, for `parseBatchCount` to read. */
  value: string;
  onChangeText: (text: string) => void;
}

export function BatchCountField({ pieceCount, ...props }: BatchCountFieldProps): ReactNode {
  const isValid = parseBatchCount(props.value, pieceCount) !== null;
  return (
    <StepperField
      {...props}
      label="How many"
      min={1}
      max={pieceCount}
      error={isValid ? undefined : `Enter a number from 1 to ${pieceCount}.`}
    />
  );
}

import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { RowGroup } from '../../components/display/RowGroup';
import { ValueRow } from '../../components/display/ValueRow';
import { PiecePickerSheet } from '../../components/pieces/PiecePickerSheet';
import type { CheckInput } from '../../domain/checks';
import { useCheckPieceNameQuery } from '../../hooks/checks/useCheckQueries';
import { usePickValue } from '../../hooks/usePickValue';

export function CheckPieceField({ control }: { control: Control<CheckInput> }): ReactNode {
  const pickValue = usePickValue();
  const { field } = useController({ control, name: 'pieceId' });
  const pieceName = useCheckPieceNameQuery(field.value).data;

  function choosePiece(): void {
    pickValue<string | null>(
      close => (
        <PiecePickerSheet
          title="Which piece?"
          onSelect={close}
          footer={
            field.value !== null && (
              <Button variant="secondary" label="No piece" onPress={() => close(null)} />
            )
          }
        />
      ),
      field.onChange,
    );
  }

  return (
    <RowGroup>
      <ValueRow label="Piece" value={pieceName} onPress={choosePiece} />
    </RowGroup>
  );
}

import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { RowGroup } from '../../components/display/RowGroup';
import { ValueRow } from '../../components/display/ValueRow';
import { PiecePickerSheet } from '../../components/pieces/PiecePickerSheet';
import { useShowSheet } from '../../contexts/SheetContext';
import type { CheckInput } from '../../domain/checks';
import { useCheckPieceNameQuery } from '../../hooks/checks/useCheckQueries';

export function CheckPieceField({ control }: { control: Control<CheckInput> }): ReactNode {
  const showSheet = useShowSheet();
  const { field } = useController({ control, name: 'pieceId' });
  const pieceName = useCheckPieceNameQuery(field.value).data;

  async function choosePiece(): Promise<void> {
    const pieceId = await showSheet<string | null>(close => (
      <PiecePickerSheet
        title="Which piece?"
        onSelect={close}
        footer={
          field.value !== null && (
            <Button variant="secondary" label="No piece" onPress={() => close(null)} />
          )
        }
      />
    ));
    if (pieceId !== undefined) field.onChange(pieceId);
  }

  return (
    <RowGroup>
      <ValueRow label="Piece" value={pieceName} onPress={() => void choosePiece()} />
    </RowGroup>
  );
}

import type { ReactNode } from 'react';
import { useShowSheet } from '../contexts/SheetContext';

type PickValue = <Value>(
  renderSheet: (close: (value: Value) => void) => ReactNode,
  onPick: (value: Value) => void,
) => void;

/** Returns a function that shows a sheet, and calls `onPick` unless the sheet is dismissed. */
export function usePickValue(): PickValue {
  const showSheet = useShowSheet();
  return (renderSheet, onPick) =>
    void showSheet(renderSheet).then(value => value !== undefined && onPick(value));
}

import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useShowToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

export const SHEET_ANIMATION_MS = 240;

/**
 * Shows the element that `render` returns, which contains a `Sheet`, and resolves to the value
 * passed to `close`, or to undefined if the sheet is dismissed. `render` runs once, so a sheet
 * keeps its own state and queries.
 */
type ShowSheet = <Result = void>(
  render: (close: (result: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface SheetEntry {
  id: number;
  element: ReactNode;
  isClosing: boolean;
  dismiss: () => void;
  /** Records whether the sheet holds unsaved input. */
  setIsDirty: (isDirty: boolean) => void;
}

interface SheetActions {
  showSheet: ShowSheet;
  dismissAllSheets: () => boolean;
}

const SheetActionsContext = createContext<SheetActions | null>(null);
const CurrentSheetContext = createContext<SheetEntry | null>(null);

/**
 * Sheets are views above the navigator, not native modals. iOS cannot present a modal while
 * another is closing, and a dialog, a picker or a second sheet often follows a sheet.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const showToast = useShowToast();
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const nextSheetId = useRef(0);
  const openSheetDismissers = useRef(new Set<() => void>());
  const dirtySheetIds = useRef(new Set<number>());

  const actions = useMemo<SheetActions>(
    () => ({
      showSheet: <Result,>(render: (close: (result: Result) => void) => ReactNode) =>
        new Promise<Result | undefined>(resolve => {
          const id = nextSheetId.current++;
          const dismiss = (): void => close(undefined);
          function close(result: Result | undefined): void {
            openSheetDismissers.current.delete(dismiss);
            Keyboard.dismiss();
            setSheets(all =>
              all.map(sheet => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
            );
            setTimeout(
              () => setSheets(all => all.filter(sheet => sheet.id !== id)),
              SHEET_ANIMATION_MS,
            );
            resolve(result);
          }
          function setIsDirty(isDirty: boolean): void {
            if (isDirty) dirtySheetIds.current.add(id);
            else dirtySheetIds.current.delete(id);
          }
          const element = render(close);
          openSheetDismissers.current.add(dismiss);
          Keyboard.dismiss();
          // An earlier toast would cover the sheet's rows, with its Undo under the finger.
          showToast(null);
          setSheets(all => [...all, { id, element, isClosing: false, dismiss, setIsDirty }]);
        }),
      dismissAllSheets: () => {
        if (dirtySheetIds.current.size > 0) return false;
        openSheetDismissers.current.forEach(dismiss => dismiss());
        return true;
      },
    }),
    [showToast],
  );

  const topSheet = sheets.filter(sheet => !sheet.isClosing).at(-1);

  return (
    <SheetActionsContext value={actions}>
      <View className="flex-1" aria-hidden={topSheet !== undefined} collapsable={false}>
        {children}
      </View>
      {sheets.map(sheet => (
        <View
          key={sheet.id}
          aria-hidden={sheet !== topSheet}
          collapsable={false}
          style={[StyleSheet.absoluteFill, sheet.isClosing && styles.inert]}
        >
          <CurrentSheetContext value={sheet}>{sheet.element}</CurrentSheetContext>
        </View>
      ))}
    </SheetActionsContext>
  );
}

export function useShowSheet(): ShowSheet {
  return useRequiredContext(SheetActionsContext, 'SheetActionsContext').showSheet;
}

/** The function dismisses nothing, and returns false, if any sheet holds unsaved input. */
export function useDismissAllSheets(): () => boolean {
  return useRequiredContext(SheetActionsContext, 'SheetActionsContext').dismissAllSheets;
}

/** The sheet that contains the calling component. */
export function useCurrentSheet(): Pick<SheetEntry, 'isClosing' | 'dismiss' | 'setIsDirty'> {
  return useRequiredContext(CurrentSheetContext, 'CurrentSheetContext');
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

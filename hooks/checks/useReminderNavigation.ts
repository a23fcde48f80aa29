import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDismissAllSheets } from '../../contexts/SheetContext';
import { useServiceContext } from '../../contexts/StudioContext';
import { useShowToast } from '../../contexts/ToastContext';
import { findCheck } from '../../services/checks/listChecks';

/**
 * Opens the check's piece, or Today, when its notification is tapped. No input is lost: the piece
 * opens on top of any form, and a form that must close for Today asks first.
 */
export function useReminderNavigation(): void {
  const { database, platform } = useServiceContext();
  const navigation = useNavigation();
  const dismissAllSheets = useDismissAllSheets();
  const showToast = useShowToast();

  const openCheck = useEffectEvent(async (checkId: string) => {
    const check = await findCheck(database, checkId);
    if (!dismissAllSheets()) {
      if (check) showToast({ message: `Due now: ${check.title}` });
    } else if (check?.pieceId) {
      navigation.dispatch(StackActions.push('PieceDetail', { pieceId: check.pieceId }));
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    }
  });

  useEffect(
    () => platform.reminderScheduler.subscribeToPress(id => void openCheck(id).catch(console.warn)),
    [platform],
  );
}

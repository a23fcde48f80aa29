import { useStartRestore } from '../../contexts/RestoreContext';

/** Returns a function that lets the user pick a backup file, and then previews it. */
export function useRestoreBackup(): () => void {
  const startRestore = useStartRestore();
  return () => startRestore({ kind: 'pickedFile' });
}

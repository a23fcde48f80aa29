import { useRef, useState } from 'react';
import {
  chooseBackupDirectory,
  forgetBackupDirectory,
} from '../../services/backup/backupDirectory';
import { createBackup, type BackupResult } from '../../services/backup/createBackup';
import {
  deleteLocalBackup,
  saveLocalBackup,
  shareLocalBackup,
  type LocalBackup,
} from '../../services/backup/localBackups';
import type { BackupProgress } from '../../services/backup/writeArchive';
import {
  createManualRecoveryCopy,
  deleteRecoveryCopy,
} from '../../services/recovery/recoveryCopies';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

const DELETE_FAILURE = { failureMessage: 'That couldn’t be deleted. Try again.' };

interface BackupRun {
  mutation: ServiceMutation<void, BackupResult | null>;
  progress: BackupProgress;
  startBackup: () => void;
  cancelBackup: () => void;
}

export function useBackupRun(): BackupRun {
  const [progress, setProgress] = useState<BackupProgress>({ step: 'records' });
  const runningBackup = useRef<AbortController | null>(null);
  const mutation = useServiceMutation(
    context =>
      createBackup(context, {
        signal: runningBackup.current?.signal,
        onProgress: setProgress,
      }).finally(() => {
        runningBackup.current = null;
      }),
    { errorDisplay: 'inline' },
  );

  function startBackup(): void {
    if (runningBackup.current) return;
    runningBackup.current = new AbortController();
    setProgress({ step: 'records' });
    mutation.mutate();
  }

  return { mutation, progress, startBackup, cancelBackup: () => runningBackup.current?.abort() };
}

export function useChooseBackupDirectoryMutation(): ServiceMutation<void> {
  return useServiceMutation(chooseBackupDirectory, {
    failureMessage: 'Wareboard can’t keep using that folder. Choose another one.',
  });
}

export function useForgetBackupDirectoryMutation(): ServiceMutation<void> {
  return useServiceMutation(forgetBackupDirectory);
}

export function useSaveLocalBackupMutation(): ServiceMutation<LocalBackup, boolean> {
  return useServiceMutation(saveLocalBackup, {
    failureMessage: 'The copy couldn’t be saved there. The backup is still on this phone.',
  });
}

export function useShareLocalBackupMutation(): ServiceMutation<LocalBackup> {
  return useServiceMutation(shareLocalBackup, {
    failureMessage: 'The backup couldn’t be shared. It is still on this phone.',
  });
}

export function useDeleteLocalBackupMutation(): ServiceMutation<LocalBackup> {
  return useServiceMutation(deleteLocalBackup, DELETE_FAILURE);
}

export function useCreateRecoveryCopyMutation(): ServiceMutation<void> {
  return useServiceMutation(createManualRecoveryCopy, {
    failureMessage: 'The copy couldn’t be made. Check that your phone has free space.',
  });
}

export function useDeleteRecoveryCopyMutation(): ServiceMutation<string> {
  return useServiceMutation(deleteRecoveryCopy, DELETE_FAILURE);
}

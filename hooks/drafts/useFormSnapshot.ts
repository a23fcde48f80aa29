import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useServiceContext } from '../../contexts/StudioContext';
import {
  removeFormSnapshot,
  saveFormSnapshot,
  takeFormSnapshot,
} from '../../services/drafts/formSnapshots';
import type { PhotoFile } from '../../services/photos/photoRows';

/**
 * Keeps a form's input if the system kills the app while the photo picker is open, and restores it
 * when the form with the same `formKey` next opens. Returns props for its `PhotoStripField`.
 */
export function useFormSnapshot<Values extends { photos: PhotoFile[] }>(
  formKey: string,
  { getValues, reset }: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>,
): { onBeforePick: () => Promise<void>; onAfterPick: () => void } {
  const context = useServiceContext();

  const restoreSnapshot = useEffectEvent(async () => {
    const values = await takeFormSnapshot<Values>(context, formKey);
    // The launch has removed the files of the snapshot's unsaved photos.
    if (values) reset({ ...values, photos: getValues().photos }, { keepDefaultValues: true });
  });

  useEffect(() => {
    restoreSnapshot().catch(console.warn);
  }, []);

  return {
    onBeforePick: () => saveFormSnapshot(context, formKey, getValues()),
    onAfterPick: () => void removeFormSnapshot(context, formKey),
  };
}

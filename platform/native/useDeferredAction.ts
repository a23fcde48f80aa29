import { useState } from 'react';

interface DeferredAction {
  /** True from `deferAction` until `runAction`. The modal hides itself meanwhile. */
  isPending: boolean;
  /** The first action wins, so a second press during the exit animation has no effect. */
  deferAction: (action: () => void) => void;
  runAction: () => void;
}

/**
 * Holds a modal's result until the modal is gone. iOS drops a dialog, picker or share sheet that
 * is presented while another view controller is still being dismissed.
 */
export function useDeferredAction(): DeferredAction {
  const [pending, setPending] = useState<{ action: () => void } | null>(null);
  return {
    isPending: pending !== null,
    deferAction: action => setPending(current => current ?? { action }),
    runAction() {
      setPending(null);
      pending?.action();
    },
  };
}

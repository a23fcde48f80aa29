export const FAULT_LABELS = {
  denyPermissions: 'Deny permissions',
  failWrites: 'Fail writes',
  failReads: 'Fail reads',
  stalledDatabase: 'Pause loading and saving',
  inexactAlarms: 'Exact alarms not allowed',
  unreachableBackupDirectory: 'Backup folder unreachable',
  stalledArchiver: 'Pause backup and restore',
};

export type Fault = keyof typeof FAULT_LABELS;

const POLL_INTERVAL_MS = 200;

// The frame page and the app's iframe share sessionStorage.
export function isFaultEnabled(fault: Fault): boolean {
  return sessionStorage.getItem(fault) === 'true';
}

export function setFaultEnabled(fault: Fault, isEnabled: boolean): void {
  sessionStorage.setItem(fault, String(isEnabled));
}

export async function waitWhileFaultEnabled(fault: Fault, signal?: AbortSignal): Promise<void> {
  while (isFaultEnabled(fault) && !signal?.aborted) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

export const FAULT_LABELS = {
  denyPermissions: 'Deny permissions',
  failWrites: 'Fail writes',
  failReads: 'Fail reads',
  unreachableBackupDirectory: 'Backup folder unreachable',
  stalledArchiver: 'Pause backup and restore',
};

export type Fault = keyof typeof FAULT_LABELS;

// The frame page and the app's iframe share sessionStorage.
export function isFaultEnabled(fault: Fault): boolean {
  return sessionStorage.getItem(fault) === 'true';
}

export function setFaultEnabled(fault: Fault, isEnabled: boolean): void {
  sessionStorage.setItem(fault, String(isEnabled));
}

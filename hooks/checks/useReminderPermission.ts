import type { ReminderPermission } from '../../platform/reminderScheduler';
import {
  getReminderPermission,
  requestReminderPermission,
} from '../../services/checks/reminderPermission';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

interface ReminderPermissionControls {
  requestPermission: () => void;
  openSystemSettings: () => void;
  openExactAlarmSettings: () => void;
}

const OPTIONS = {
  failureMessage: 'That couldn’t be opened. Look for Wareboard in your phone’s settings.',
};

/** Undefined while loading. Maintenance refreshes it on return from the system settings. */
export function useReminderPermission(): ReminderPermission | undefined {
  return useServiceQuery(['reminderPermission'], getReminderPermission).data;
}

export function useReminderPermissionControls(): ReminderPermissionControls {
  return {
    requestPermission: useServiceMutation(requestReminderPermission, OPTIONS).mutate,
    openSystemSettings: useServiceMutation(({ platform }) => platform.openSystemSettings(), OPTIONS)
      .mutate,
    openExactAlarmSettings: useServiceMutation(
      ({ platform }) => platform.reminderScheduler.openExactAlarmSettings(),
      OPTIONS,
    ).mutate,
  };
}

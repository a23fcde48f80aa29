import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Banner } from '../../components/display/Banner';
import { RowGroup } from '../../components/display/RowGroup';
import type { CheckInput } from '../../domain/checks';
import { useHasPassed } from '../../hooks/checks/useHasPassed';
import {
  useReminderPermission,
  useReminderPermissionControls,
} from '../../hooks/checks/useReminderPermission';

/** The choice is saved even without permission, so the reminder is set once that is granted. */
export function ReminderField({ control }: { control: Control<CheckInput> }): ReactNode {
  const { field } = useController({ control, name: 'hasReminder' });
  const hasPassed = useHasPassed(useWatch({ control, name: 'dueAt' }));
  const permission = useReminderPermission();
  const controls = useReminderPermissionControls();

  function setReminder(isOn: boolean): void {
    field.onChange(isOn);
    if (isOn && permission?.status !== 'granted') controls.requestPermission();
  }

  function renderNotice(): ReactNode {
    if (field.value && hasPassed) {
      return <Banner message="This time has passed, so the check is saved without a reminder." />;
    }
    if (permission?.status === 'denied') {
      return (
        <Banner
          tone="warning"
          icon={BellOff}
          message="Notifications are off for Wareboard. The check still shows on Today."
          action={{ label: 'Allow in system settings', onPress: controls.openSystemSettings }}
        />
      );
    }
    if (!field.value || !permission) return null;
    if (permission.status === 'undetermined') {
      return (
        <Banner
          message="Wareboard needs your permission to send this reminder."
          action={{ label: 'Allow reminders', onPress: controls.requestPermission }}
        />
      );
    }
    return (
      !permission.canScheduleExactly && (
        <Banner
          icon={AlarmClock}
          message="Your phone may hold this reminder back to save battery."
          action={{ label: 'Allow exact alarms', onPress: controls.openExactAlarmSettings }}
        />
      )
    );
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Remind me"
          subtitle="A notification when it’s due"
          isOn={field.value}
          onChange={setReminder}
        />
      </RowGroup>
      {renderNotice()}
    </>
  );
}

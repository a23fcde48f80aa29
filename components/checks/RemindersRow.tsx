import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import {
  useReminderPermission,
  useReminderPermissionControls,
} from '../../hooks/checks/useReminderPermission';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';

/** Shows whether reminders can arrive, and leads to the one place that changes it. */
export function RemindersRow(): ReactNode {
  const permission = useReminderPermission();
  const controls = useReminderPermissionControls();

  function getRowState(): { subtitle?: string; onPress: () => void } {
    switch (permission?.status) {
      case undefined:
        return { onPress: controls.openSystemSettings };
      case 'undetermined':
        return { subtitle: 'Off · Tap to allow', onPress: controls.requestPermission };
      case 'denied':
        return { subtitle: 'Off · Allow in system settings', onPress: controls.openSystemSettings };
      case 'granted':
        return permission.canScheduleExactly
          ? { subtitle: 'On', onPress: controls.openSystemSettings }
          : {
              subtitle: 'On, but may be late · Allow exact alarms',
              onPress: controls.openExactAlarmSettings,
            };
    }
  }

  const { subtitle, onPress } = getRowState();
  return (
    <ListRow
      title="Reminders"
      subtitle={subtitle}
      leading={
        permission?.status === 'denied' ? (
          <IconTile icon={BellOff} tone="warning" />
        ) : (
          <IconTile icon={Bell} />
        )
      }
      onPress={() => onPress()}
    />
  );
}

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../../theme/colors';
import type { Reminder, ReminderPermission, ReminderScheduler } from '../reminderScheduler';

const CHANNEL = { id: 'checks', name: 'Check reminders', importance: AndroidImportance.HIGH };

const PERMISSION_STATUSES: Record<AuthorizationStatus, ReminderPermission['status']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function convertSettings(settings: NotificationSettings): ReminderPermission {
  return {
    status: PERMISSION_STATUSES[settings.authorizationStatus],
    canScheduleExactly:
      Platform.OS === 'ios' || settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getPermission(): Promise<ReminderPermission> {
  return convertSettings(await notifee.getNotificationSettings());
}

async function createTriggerNotification({ id, title, body, dueAt }: Reminder): Promise<void> {
  await notifee.createChannel(CHANNEL);
  // Without the permission, Android accepts an exact alarm and never delivers it.
  const { canScheduleExactly } = await getPermission();
  const alarmType = canScheduleExactly
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  await notifee.createTriggerNotification(
    {
      id,
      title: formatText(title),
      body: formatText(body),
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: LIGHT_COLORS.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: dueAt, alarmManager: { type: alarmType } },
  );
}

/** The library parses notification text as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Registers the app's only background event handler, so call it once, from the entry point. */
export function createReminderScheduler(): ReminderScheduler {
  const listeners = new Set<(reminderId: string) => void>();
  // The press that launches the app arrives both as an event and as the initial notification.
  const pressedIds = new Set<string>();
  const undeliveredIds: string[] = [];

  function deliverPresses(): void {
    if (listeners.size === 0) return;
    for (const id of undeliveredIds.splice(0)) listeners.forEach(listener => listener(id));
  }

  function recordPress(id: string | undefined): void {
    if (id === undefined || pressedIds.has(id)) return;
    pressedIds.add(id);
    undeliveredIds.push(id);
    deliverPresses();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) recordPress(detail.notification?.id);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });

  return {
    getPermission,
    requestPermission: async () => convertSettings(await notifee.requestPermission()),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    listDeliveredIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),
    cancelReminder: id => notifee.cancelNotification(id),

    async scheduleReminder(reminder) {
      await createTriggerNotification(reminder);
      pressedIds.delete(reminder.id);
    },

    subscribeToPress(listener) {
      listeners.add(listener);
      deliverPresses();
      notifee
        .getInitialNotification()
        .then(initial => recordPress(initial?.notification.id))
        .catch(console.warn);
      return () => void listeners.delete(listener);
    },
  };
}

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { describeOn, describeOnBothSystems } from '../../test/native/operatingSystems';
import { createReminderScheduler } from './reminderScheduler';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  __esModule: true,
  default: {
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const REMINDER = { id: 'check-1', title: 'Trim <6 mugs & bowls', body: 'Due now', dueAt: 2e12 };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { id: REMINDER.id } } };

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

function emitForegroundEvent(event) {
  notifee.onForegroundEvent.mock.lastCall[0](event);
}

function getLastScheduled() {
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

let scheduler;
let listener;

beforeEach(() => {
  mockSettings({});
  notifee.getInitialNotification.mockResolvedValue(null);
  scheduler = createReminderScheduler();
  listener = jest.fn();
});

describeOnBothSystems(() => {
  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
  ])('reports authorization status %d as %s', async (authorizationStatus, status) => {
    mockSettings({ authorizationStatus });

    expect(await scheduler.getPermission()).toEqual({ status, canScheduleExactly: true });
  });

  test('lists the ids of displayed notifications', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([{ id: REMINDER.id }, {}]);

    expect(await scheduler.listDeliveredIds()).toEqual([REMINDER.id]);
  });

  test('schedules a reminder under its id, at its due time', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(getLastScheduled()).toMatchObject({
      notification: { id: REMINDER.id },
      trigger: { timestamp: REMINDER.dueAt },
    });
  });

  test('cancels a reminder whether it is pending or displayed', async () => {
    await scheduler.cancelReminder(REMINDER.id);

    expect(notifee.cancelNotification).toHaveBeenLastCalledWith(REMINDER.id);
  });

  test('reports the press that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    const reminderId = await new Promise(resolve => scheduler.subscribeToPress(resolve));

    expect(reminderId).toBe(REMINDER.id);
  });

  test('reports a launch press once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    emitForegroundEvent(PRESS_EVENT);

    scheduler.subscribeToPress(listener);
    await notifee.getInitialNotification.mock.results.at(-1).value;

    expect(listener.mock.calls).toEqual([[REMINDER.id]]);
  });

  test('reports a press that arrives in the background', async () => {
    scheduler.subscribeToPress(listener);

    await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(listener).toHaveBeenCalledWith(REMINDER.id);
  });

  test('reports another press after the reminder is scheduled again', async () => {
    scheduler.subscribeToPress(listener);
    emitForegroundEvent(PRESS_EVENT);

    await scheduler.scheduleReminder(REMINDER);
    emitForegroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('ignores a delivery', () => {
    scheduler.subscribeToPress(listener);

    emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DELIVERED });

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops reporting after unsubscribing', () => {
    const unsubscribe = scheduler.subscribeToPress(listener);

    unsubscribe();
    emitForegroundEvent(PRESS_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });
});

describeOn('ios', () => {
  test('passes the title unchanged', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(getLastScheduled().notification.title).toBe(REMINDER.title);
  });
});

describeOn('android', () => {
  test('escapes HTML in the title', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(getLastScheduled().notification.title).toBe('Trim &lt;6 mugs &amp; bowls');
  });

  test('uses an exact alarm when it is permitted', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(getLastScheduled().trigger.alarmManager.type).toBe(
      AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    );
  });

  test('uses an inexact alarm when an exact one would never fire', async () => {
    mockSettings({ alarm: AndroidNotificationSetting.DISABLED });

    await scheduler.scheduleReminder(REMINDER);

    expect(getLastScheduled().trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });
});

import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';
import { NOW_MS } from '../../test/fixtures/time';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.yaulok' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TEXT = { title: 'Time to leave', body: 'Due at 10:12' };
const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

function buildResponse(identifier) {
  return { notification: { request: { identifier } } };
}

function getScheduledTrigger() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});

afterEach(() => jest.restoreAllMocks());

test('schedules a time-sensitive notification with sound, a date trigger and a channel', async () => {
  const at = new Date(NOW_MS + 60_000);

  await notifications.schedule('id-1', at, TEXT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { ...TEXT, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: at, channelId: 'reminders' },
  });
});

test('rounds the date up to a whole second', async () => {
  await notifications.schedule('id-1', new Date(NOW_MS + 5400), TEXT);

  expect(getScheduledTrigger().date).toEqual(new Date(NOW_MS + 6000));
});

test.each([-60_000, 0, 900])('a date %i ms ahead replaces the alarm at once', async (offsetMs) => {
  await notifications.schedule('id-1', new Date(NOW_MS + offsetMs), TEXT);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
  expect(getScheduledTrigger()).toEqual({ channelId: 'reminders' });
});

test('shows a notification with sound in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('creates a high-importance channel before the prompt on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { requestPermissionsAsync, setNotificationChannelAsync } = Notifications;
  requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await notifications.requestPermission();

  expect(setNotificationChannelAsync.mock.lastCall).toMatchObject([
    'reminders',
    { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true },
  ]);
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0]
  );
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.permission()).toBe(expectedPermission);
});

test('reports a channel that the rider turned off as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await notifications.permission()).toBe('denied');
});

test('lists the ids of the notifications that wait for a trigger', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'id-1', trigger: { type: 'date' } },
    { identifier: 'id-2', trigger: null },
  ]);

  expect(await notifications.listPendingIds()).toEqual(['id-1']);
});

test('clears pending and delivered notifications', async () => {
  await notifications.clearAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('reports and consumes the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('id-1'));

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('id-1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(buildResponse('id-2'));

  expect(listener.mock.calls).toEqual([['id-2']]);
});

test('opens the exact-alarm setting of this app', async () => {
  await notifications.openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.yaulok',
  });
});

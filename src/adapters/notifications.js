import { SECOND_MS } from '@yau-lok/domain';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { VIBRATION_PATTERN_MS } from './haptics';

const CHANNEL_ID = 'reminders';
// System settings show the name outside the app, so it carries both languages.
const CHANNEL_NAME = 'Reminders 提示';
const ANDROID_12_API_LEVEL = 31;
// Android drops a date that has passed when the request reaches it, and iOS rejects it.
const MIN_LEAD_TIME_MS = SECOND_MS;

// Without a handler, nothing shows while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: CHANNEL_NAME,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

// Android 13 reports "denied" before the first prompt, so `canAskAgain` tells the two apart.
async function toPermission({ status, canAskAgain }) {
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// iOS truncates a date to whole seconds, which would deliver before `at`.
function createDateTrigger(at) {
  const date = new Date(Math.ceil(at.getTime() / SECOND_MS) * SECOND_MS);
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
}

export const notifications = {
  hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  /** Resolves to "granted", "denied" or "undetermined", without a prompt. */
  async permission() {
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android shows the prompt only once a channel exists.
    await createChannel();
    const options = { ios: { allowAlert: true, allowSound: true } };
    return toPermission(await Notifications.requestPermissionsAsync(options));
  },

  /**
   * Delivers { title, body } at the Date `at` on the device's clock, or at once if that has
   * passed. Replaces the pending notification with the same `id`.
   */
  async schedule(id, at, { title, body }) {
    await createChannel();
    const isImmediate = at.getTime() - Date.now() < MIN_LEAD_TIME_MS;
    // On Android, an immediate notification leaves the alarm with the same id in place.
    if (isImmediate) await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: isImmediate ? { channelId: CHANNEL_ID } : createDateTrigger(at),
    });
  },

  cancel(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  },

  /** Cancels every pending notification and removes the delivered ones. */
  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    // A request without a trigger is an immediate one that iOS is about to deliver.
    return requests.filter(({ trigger }) => trigger).map(({ identifier }) => identifier);
  },

  /** Calls `listener(id)` once for each tap, starting with the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  async openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    });
  },
};

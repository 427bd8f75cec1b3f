import { jest } from '@jest/globals';

/**
 * A notification scheduler on the test's clock. A notification moves from `pending` to `delivered`
 * when its time passes, whether or not the app runs, or when the test calls `fire(id)`.
 * `deliveryDelayMs` imitates an inexact alarm.
 */
export function createFakeNotifications({
  notificationPermission = 'undetermined',
  notificationAnswer = 'granted',
  hasExactAlarmSetting = false,
  deliveryDelayMs = 0,
}) {
  const pending = new Map();
  const delivered = [];
  let permission = notificationPermission;
  let tapListener = null;
  let launchTapId = null;

  function fireNotification(id) {
    delivered.push(pending.get(id));
    pending.delete(id);
  }

  function deliverDue() {
    for (const { id, at } of pending.values()) {
      if (at.getTime() + deliveryDelayMs <= Date.now()) fireNotification(id);
    }
  }

  function getPending() {
    deliverDue();
    return pending;
  }

  return {
    hasExactAlarmSetting,
    permission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = notificationAnswer;
      return permission;
    }),
    schedule: jest.fn(async (id, at, text) => {
      getPending().set(id, { id, at, ...text });
      if (at.getTime() <= Date.now()) fireNotification(id);
    }),
    cancel: jest.fn(async (id) => {
      getPending().delete(id);
    }),
    clearAll: jest.fn(async () => getPending().clear()),
    listPendingIds: jest.fn(async () => [...getPending().keys()]),
    openExactAlarmSettings: jest.fn(async () => {}),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTapId) listener(launchTapId);
      launchTapId = null;
      return () => {
        tapListener = null;
      };
    },

    get pending() {
      return getPending();
    },
    get delivered() {
      deliverDue();
      return delivered;
    },
    fire: fireNotification,
    /** A tap while the app is closed reaches it at its next launch. */
    tap(id) {
      if (tapListener) tapListener(id);
      else launchTapId = id;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}

import { SECOND_MS } from '@yau-lok/domain';

import { hideBanner, showBanner } from './notificationBanner.js';
import { notificationPermission } from './permission.js';

const pendingById = new Map();
const tapListeners = new Set();

function deliverDueNotifications() {
  for (const [id, { at, text }] of pendingById) {
    if (at.getTime() > Date.now()) continue;
    pendingById.delete(id);
    showBanner(text, () => tapListeners.forEach((listener) => listener(id)));
  }
}

// Polling, unlike a timeout, follows a browser test that sets the clock.
setInterval(deliverDueNotifications, SECOND_MS);

/** Set "exactAlarms" to "ask" in sessionStorage for a phone with Android 12 or later. */
export const notifications = {
  hasExactAlarmSetting: sessionStorage.getItem('exactAlarms') === 'ask',
  permission: notificationPermission.getState,
  requestPermission: notificationPermission.request,

  async schedule(id, at, text) {
    pendingById.set(id, { at, text });
    deliverDueNotifications();
  },

  async cancel(id) {
    pendingById.delete(id);
  },

  async clearAll() {
    pendingById.clear();
    hideBanner();
  },

  async listPendingIds() {
    deliverDueNotifications();
    return [...pendingById.keys()];
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => {
      tapListeners.delete(listener);
    };
  },

  async openExactAlarmSettings() {
    console.info('System settings: Alarms & reminders');
  },
};

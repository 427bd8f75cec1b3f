import { SECOND_MS } from '@yau-lok/domain';

import { applyTransition } from './applyTransition';
import { getArrivalExpiryMs, planNotification } from './planNotification';
import { findReminder, isScheduledArrival } from './reminderLists';
import { describeArrivalAlert } from './reminderText';
import { markExpired, markFired, updateReminder } from './transitions';
import { clockOffsetAtom, getNowMs, toDeviceTimeMs } from '../state/clock';
import { networkAtom } from '../state/network';
import { remindersAtom } from '../state/reminders';

const MAX_LISTING_DURATION_MS = SECOND_MS;

// If the app was suspended during the request, the list can name a notification since delivered.
async function listPendingIds({ notifications }) {
  const requestedAtMs = Date.now();
  const pendingIds = await notifications.listPendingIds();
  const isCurrent = Date.now() - requestedAtMs <= MAX_LISTING_DURATION_MS;
  return isCurrent ? pendingIds : notifications.listPendingIds();
}

/** Schedules or replaces the notification of an arrival reminder. Resolves to its `alarmAt`. */
export async function scheduleNotification({ adapters, store, i18n }, reminder) {
  const alarmDate = new Date(toDeviceTimeMs(store, Date.parse(reminder.notifyAt)));
  const text = describeArrivalAlert({ i18n, network: store.get(networkAtom), reminder });
  await adapters.notifications.schedule(reminder.id, alarmDate, text);
  return alarmDate.toISOString();
}

async function reconcileReminder(context, reminder, { isPending, isForced }) {
  const { store } = context;
  const { id } = reminder;
  const nowMs = getNowMs(store);
  const clockOffsetMs = store.get(clockOffsetAtom);
  const setAlarmAt = (alarmAt) =>
    applyTransition(store, (state) => updateReminder(state, id, { alarmAt }));

  const step = planNotification({ reminder, isPending, isForced, nowMs, clockOffsetMs });
  if (step === 'markFired') {
    const firedAtMs = Math.min(nowMs, Date.parse(reminder.notifyAt));
    await applyTransition(store, (state) => markFired(state, id, firedAtMs));
  } else if (step === 'markExpired') {
    await applyTransition(store, (state) => markExpired(state, id, getArrivalExpiryMs(reminder)));
  } else if (step !== 'none') {
    // If scheduling fails, a notification that the system lost must not count as delivered later.
    if (!isPending) await setAlarmAt(null);
    const alarmAt = await scheduleNotification(context, reminder);
    if (step === 'schedule') await setAlarmAt(alarmAt);
    else await applyTransition(store, (state) => markFired(state, id, nowMs));
  }
}

function cancelOrphans({ adapters, store, isStorageLoaded }, pendingIds) {
  const reminders = store.get(remindersAtom);
  const orphanIds = pendingIds.filter((id) => {
    const reminder = findReminder(reminders, id);
    // After a failed read, an unknown id can belong to a reminder that is still in storage.
    return reminder ? !isScheduledArrival(reminder) : isStorageLoaded;
  });
  return Promise.allSettled(orphanIds.map((id) => adapters.notifications.cancel(id)));
}

/**
 * Leaves one pending notification for each scheduled arrival reminder, and no other. One failure
 * does not stop the remaining work.
 */
export async function reconcileNotifications(context, isForced) {
  const pendingIds = await listPendingIds(context.adapters);
  const reminders = context.store.get(remindersAtom).filter(isScheduledArrival);
  await Promise.allSettled(
    reminders.map((reminder) => {
      const isPending = pendingIds.includes(reminder.id);
      return reconcileReminder(context, reminder, { isPending, isForced });
    })
  );
  await cancelOrphans(context, pendingIds);
}

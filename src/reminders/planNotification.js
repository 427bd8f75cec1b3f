import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

const EXPIRY_DELAY_MS = 5 * MINUTE_MS;
// This close to its alarm time the system may be delivering a notification, and scheduling it
// again could deliver it twice.
const DELIVERY_MARGIN_MS = 3 * SECOND_MS;

export function getArrivalExpiryMs(reminder) {
  return Date.parse(reminder.targetArrivalAt) + EXPIRY_DELAY_MS;
}

/**
 * Returns the step that a scheduled arrival reminder needs: "markFired", "markExpired",
 * "notifyNow", "schedule" or "none". `isPending` is whether the scheduler lists its notification.
 */
export function planNotification({ reminder, isPending, isForced, nowMs, clockOffsetMs }) {
  const alarmMs = reminder.alarmAt ? Date.parse(reminder.alarmAt) + clockOffsetMs : Infinity;
  const notifyMs = Date.parse(reminder.notifyAt);
  if (!isPending && alarmMs <= nowMs + DELIVERY_MARGIN_MS) return 'markFired';
  if (Math.abs(alarmMs - nowMs) <= DELIVERY_MARGIN_MS) return 'none';
  if (nowMs > getArrivalExpiryMs(reminder)) return 'markExpired';
  if (notifyMs <= nowMs) return 'notifyNow';
  return isPending && alarmMs === notifyMs && !isForced ? 'none' : 'schedule';
}

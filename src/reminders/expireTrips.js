import { MINUTE_MS } from '@yau-lok/domain';

import { findReminder, listActiveReminders } from './reminderLists';
import { getRide } from './ride';
import { markExpired, updateReminder } from './transitions';

const GET_OFF_LIFETIME_MS = 90 * MINUTE_MS;
const ALERT_LIFETIME_MS = 5 * MINUTE_MS;

// The reminders, the trip and the alert are stored separately, so any of them can be unreadable.
function removeOrphans({ reminders, trip, alert }) {
  const tripReminder = findReminder(reminders, trip?.reminderId);
  return {
    reminders,
    trip: ['tracking', 'fired'].includes(tripReminder?.state) ? trip : null,
    alert: findReminder(reminders, alert?.reminderId) ? alert : null,
  };
}

function expireReminder(state, reminder, network, nowMs) {
  const hasTrip = state.trip?.reminderId === reminder.id;
  const expiryMs =
    Date.parse(hasTrip ? state.trip.startedAt : reminder.createdAt) + GET_OFF_LIFETIME_MS;
  if (nowMs >= expiryMs) return markExpired(state, reminder.id, expiryMs);
  // A tracking reminder whose trip was unreadable can be started again.
  if (!hasTrip) return updateReminder(state, reminder.id, { state: 'scheduled' });
  return getRide(network, reminder) ? state : markExpired(state, reminder.id, nowMs);
}

function expireAlert(state, nowMs) {
  const isExpired = state.alert && nowMs - Date.parse(state.alert.givenAt) >= ALERT_LIFETIME_MS;
  return isExpired ? { ...state, alert: null } : state;
}

/** Ends the get-off reminders, trip and alert that are too old or whose stops left `network`. */
export function expireTrips(storedState, network, nowMs) {
  const state = expireAlert(removeOrphans(storedState), nowMs);
  return listActiveReminders(state.reminders, state.trip?.reminderId)
    .filter(({ type }) => type === 'getoff')
    .reduce((current, reminder) => expireReminder(current, reminder, network, nowMs), state);
}

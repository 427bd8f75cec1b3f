import {
  findReminder,
  isReminderActive,
  isScheduledArrival,
  listPastReminders,
} from './reminderLists';
import { followTargetArrival } from './targetArrival';

// Each transition is a pure function from one state, { reminders, trip, alert }, to the next.

const MAX_PAST_REMINDERS = 50;

export const EMPTY_STATE = { reminders: [], trip: null, alert: null };

export function updateReminder(state, id, changes) {
  const reminders = state.reminders.map((reminder) =>
    reminder.id === id ? { ...reminder, ...changes } : reminder
  );
  return { ...state, reminders };
}

function removeTripAndAlert({ reminders, trip, alert }, reminderId) {
  return {
    reminders,
    trip: trip?.reminderId === reminderId ? null : trip,
    alert: alert?.reminderId === reminderId ? null : alert,
  };
}

export function removeReminder(state, id) {
  const reminders = state.reminders.filter((reminder) => reminder.id !== id);
  return removeTripAndAlert({ ...state, reminders }, id);
}

/** Adds `reminder` in place of the reminders with its id and with `duplicateId`, if any. */
export function upsertReminder(state, reminder, duplicateId) {
  const remainingState = removeReminder(removeReminder(state, reminder.id), duplicateId);
  return { ...remainingState, reminders: [reminder, ...remainingState.reminders] };
}

// "fired", "cancelled" and "expired" are final, so only an active reminder changes.
function setFinalState(state, id, finalState, timeMs) {
  const reminder = findReminder(state.reminders, id);
  if (!reminder || !isReminderActive(reminder)) return state;
  return updateReminder(state, id, { state: finalState, endedAt: new Date(timeMs).toISOString() });
}

/** The trip of a fired get-off reminder continues until its final alert. */
export function markFired(state, id, timeMs) {
  return setFinalState(state, id, 'fired', timeMs);
}

export function markCancelled(state, id, timeMs) {
  return removeTripAndAlert(setFinalState(state, id, 'cancelled', timeMs), id);
}

export function markExpired(state, id, timeMs) {
  return removeTripAndAlert(setFinalState(state, id, 'expired', timeMs), id);
}

export function addTrip(state, reminderId, nowMs) {
  const startedAt = new Date(nowMs).toISOString();
  const trip = {
    reminderId,
    startedAt,
    startDistanceMeters: null,
    lastFixAt: null,
    signal: 'locating',
    match: null,
  };
  return { ...updateReminder(state, reminderId, { state: 'tracking' }), trip, alert: null };
}

export function updateTrip(state, changes) {
  return { ...state, trip: state.trip && { ...state.trip, ...changes } };
}

export function updateTargets(state, arrivals) {
  const reminders = state.reminders.map((reminder) =>
    isScheduledArrival(reminder) ? followTargetArrival(reminder, arrivals) : reminder
  );
  return { ...state, reminders };
}

export function prunePastReminders(state) {
  return listPastReminders(state.reminders, state.trip?.reminderId)
    .slice(MAX_PAST_REMINDERS)
    .reduce((current, { id }) => removeReminder(current, id), state);
}

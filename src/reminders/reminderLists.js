import { compareAsc } from 'date-fns/compareAsc';

export function findReminder(reminders, id) {
  return reminders.find((reminder) => reminder.id === id);
}

export function isReminderActive({ state }) {
  return state === 'scheduled' || state === 'tracking';
}

export function isScheduledArrival({ type, state }) {
  return type === 'arrival' && state === 'scheduled';
}

/**
 * Returns the running trip's reminder, even if it has fired, then arrival reminders by notify
 * time, then the other get-off reminders, newest first.
 */
export function listActiveReminders(reminders, tripReminderId) {
  const others = reminders.filter(isReminderActive).filter(({ id }) => id !== tripReminderId);
  return [
    ...reminders.filter(({ id }) => id === tripReminderId),
    ...others
      .filter(({ type }) => type === 'arrival')
      .sort((first, second) => compareAsc(first.notifyAt, second.notifyAt)),
    ...others
      .filter(({ type }) => type === 'getoff')
      .sort((first, second) => compareAsc(second.createdAt, first.createdAt)),
  ];
}

/** Returns the reminders that listActiveReminders leaves out, latest first. */
export function listPastReminders(reminders, tripReminderId) {
  return reminders
    .filter((reminder) => !isReminderActive(reminder) && reminder.id !== tripReminderId)
    .sort((first, second) => compareAsc(second.endedAt, first.endedAt));
}

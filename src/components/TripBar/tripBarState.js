import { atom } from 'jotai';

import { getRide } from '../../reminders/ride';
import { networkAtom } from '../../state/network';
import { activeRemindersAtom, tripAlertAtom, tripProgressAtom } from '../../state/trip';

/** The newest get-off reminder that can be started, or undefined. */
export const startableReminderAtom = atom((get) =>
  get(activeRemindersAtom).find(
    (reminder) =>
      reminder.type === 'getoff' &&
      reminder.state === 'scheduled' &&
      getRide(get(networkAtom), reminder)
  )
);

/** What the trip bar shows: "alert", "progress", "start", or null when it is hidden. */
export const tripBarKindAtom = atom((get) => {
  if (get(tripAlertAtom)) return 'alert';
  if (get(tripProgressAtom)) return 'progress';
  return get(startableReminderAtom) ? 'start' : null;
});

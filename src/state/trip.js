import isEqual from 'fast-deep-equal';
import { atom } from 'jotai';
import * as v from 'valibot';

import { networkAtom } from './network';
import { remindersAtom } from './reminders';
import { createStoredAtom } from './storedAtom';
import { timestampSchema } from '../api/schemas/common';
import { findReminder, listActiveReminders, listPastReminders } from '../reminders/reminderLists';
import { getRide, getRideProgress } from '../reminders/ride';

const candidateSchema = v.object({
  progressMeters: v.number(),
  offsetMeters: v.number(),
  cost: v.number(),
});

/** The running trip. It holds distances and no coordinates. */
export const tripAtom = createStoredAtom({
  key: 'trip',
  schema: v.nullable(
    v.object({
      reminderId: v.string(),
      startedAt: timestampSchema,
      // From the first usable fix to the boarding stop, in a straight line.
      startDistanceMeters: v.nullable(v.number()),
      lastFixAt: v.nullable(timestampSchema),
      signal: v.picklist(['locating', 'good', 'weak', 'offRoute', 'unavailable']),
      match: v.nullable(
        v.object({
          matchedAt: timestampSchema,
          originMeters: v.number(),
          progressMeters: v.number(),
          candidates: v.pipe(v.array(candidateSchema), v.nonEmpty()),
        })
      ),
    })
  ),
  defaultValue: null,
});

/** The alert that the rider has not dismissed. A final alert remains after its trip has ended. */
export const tripAlertAtom = createStoredAtom({
  key: 'tripAlert',
  schema: v.nullable(
    v.object({
      reminderId: v.string(),
      kind: v.picklist(['getReady', 'arriving', 'passed']),
      remainingStopCount: v.number(),
      remainingMeters: v.number(),
      givenAt: timestampSchema,
    })
  ),
  defaultValue: null,
});

/**
 * The { reminders, trip, alert } that transitions take and return. Setting it stores the parts
 * that changed, and resolves to whether all of them reached storage.
 */
export const reminderStateAtom = atom(
  (get) => ({ reminders: get(remindersAtom), trip: get(tripAtom), alert: get(tripAlertAtom) }),
  async (get, set, { reminders, trip, alert }) => {
    const storeIfChanged = (storedAtom, value) =>
      isEqual(get(storedAtom), value) || set(storedAtom, value);
    const results = await Promise.all([
      storeIfChanged(remindersAtom, reminders),
      storeIfChanged(tripAtom, trip),
      storeIfChanged(tripAlertAtom, alert),
    ]);
    return results.every(Boolean);
  }
);

// The lists depend on this id alone, so a location fix does not re-render them.
const tripReminderIdAtom = atom((get) => get(tripAtom)?.reminderId);

export const activeRemindersAtom = atom((get) =>
  listActiveReminders(get(remindersAtom), get(tripReminderIdAtom))
);

export const pastRemindersAtom = atom((get) =>
  listPastReminders(get(remindersAtom), get(tripReminderIdAtom))
);

/** The running trip's reminder with the results of getRide and getRideProgress, or null. */
export const tripProgressAtom = atom((get) => {
  const trip = get(tripAtom);
  const reminder = trip && findReminder(get(remindersAtom), trip.reminderId);
  const ride = reminder && getRide(get(networkAtom), reminder);
  if (!ride) return null;
  const hasPosition = trip.match !== null;
  return { reminder, hasPosition, ...ride, ...getRideProgress(ride, trip.match) };
});

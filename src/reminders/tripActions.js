import { advanceTrip } from './advanceTrip';
import { applyTransition, commitTransition } from './applyTransition';
import { giveAlert, speakIfVoiceOn } from './giveAlert';
import { requireTripPermissions } from './permissions';
import { startTracking } from './reconcileTracking';
import { findReminder } from './reminderLists';
import { describeNextStop, describeStopRequest, describeTripAlert } from './reminderText';
import { getRide } from './ride';
import { addTrip } from './transitions';
import { selectUsableFixes } from './tripSignal';
import { getNowMs } from '../state/clock';
import { networkAtom } from '../state/network';
import { remindersAtom } from '../state/reminders';
import { tripAlertAtom, tripAtom, tripProgressAtom } from '../state/trip';

export async function startTrip(context, reminderId) {
  const { adapters, store, runExclusive } = context;
  const refusal = await requireTripPermissions(adapters);
  if (refusal) return { status: refusal };

  return runExclusive(async () => {
    const trip = store.get(tripAtom);
    if (trip) return { status: trip.reminderId === reminderId ? 'started' : 'tripInProgress' };
    const reminder = findReminder(store.get(remindersAtom), reminderId);
    if (reminder?.state !== 'scheduled') return { status: 'notScheduled' };
    if (!getRide(store.get(networkAtom), reminder)) return { status: 'stopNotServed' };

    await startTracking(context, reminder);
    await commitTransition(store, (state) => addTrip(state, reminderId, getNowMs(store)));
    return { status: 'started' };
  });
}

function giveTripAlert(context, reminder, alert) {
  const subject = { i18n: context.i18n, network: context.store.get(networkAtom), reminder, alert };
  const text = { ...describeTripAlert(subject), instruction: describeStopRequest(subject) };
  return giveAlert(context, reminder.id, text);
}

export function handleFixes(context, fixes) {
  const { store, i18n, runTripUpdate } = context;
  return runTripUpdate(async () => {
    const previousProgress = store.get(tripProgressAtom);
    const previousAlert = store.get(tripAlertAtom);
    if (!previousProgress) return;

    const network = store.get(networkAtom);
    const clocks = { nowMs: getNowMs(store), deviceNowMs: Date.now() };
    const usableFixes = selectUsableFixes(fixes, clocks);
    await applyTransition(store, (state) => advanceTrip(state, network, usableFixes));

    const progress = store.get(tripProgressAtom);
    const alert = store.get(tripAlertAtom);
    if (alert !== previousAlert) {
      await giveTripAlert(context, previousProgress.reminder, alert);
    } else if (progress.nextStopIndex > previousProgress.nextStopIndex) {
      speakIfVoiceOn(context, describeNextStop({ i18n, network, progress }));
    }
  });
}

export function dismissAlert({ store, runExclusive }) {
  const dismissedAlert = store.get(tripAlertAtom);
  return runExclusive(async () => {
    // A fix that was queued first can have raised the final alert, which the rider has not seen.
    if (store.get(tripAlertAtom) === dismissedAlert) await store.set(tripAlertAtom, null);
  });
}

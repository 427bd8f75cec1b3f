import { applyTransition } from './applyTransition';
import { describeTracking } from './reminderText';
import { updateTrip } from './transitions';
import { networkAtom } from '../state/network';
import { tripAtom, tripProgressAtom } from '../state/trip';

export function startTracking({ adapters, store, i18n }, reminder) {
  const text = describeTracking({ i18n, network: store.get(networkAtom), reminder });
  return adapters.location.startTracking(text);
}

async function tryResumeTracking(context) {
  try {
    if ((await context.adapters.location.getPermission()) !== 'granted') return false;
    await startTracking(context, context.store.get(tripProgressAtom).reminder);
    return true;
  } catch {
    return false;
  }
}

/** Leaves location tracking on during a trip, and off at any other time. */
export async function reconcileTracking(context, isForced) {
  const { adapters, store } = context;
  const trip = store.get(tripAtom);
  if (!trip) return adapters.location.stopTracking();

  const wasAvailable = trip.signal !== 'unavailable';
  if (wasAvailable && !isForced) return;
  const isAvailable = await tryResumeTracking(context);
  if (isAvailable === wasAvailable) return;
  const signal = isAvailable ? 'locating' : 'unavailable';
  await applyTransition(store, (state) => updateTrip(state, { signal }));
}

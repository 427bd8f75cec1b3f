import { applyTransition } from './applyTransition';
import { describeTracking } from './reminderText';
import { updateTrip } from './transitions';
import { getTripSignal } from './tripSignal';
import { getNowMs } from '../state/clock';
import { networkAtom } from '../state/network';
import { tripAtom, tripProgressAtom } from '../state/trip';

export function startTracking({ adapters, store, i18n }, reminder) {
  const text = describeTracking({ i18n, network: store.get(networkAtom), reminder });
  return adapters.location.startTracking(text);
}

/** Resolves to whether tracking is available. */
async function checkTracking(context, { shouldRestart }) {
  try {
    if ((await context.adapters.location.getPermission()) !== 'granted') return false;
    if (shouldRestart) await startTracking(context, context.store.get(tripProgressAtom).reminder);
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
  if (!isForced && getTripSignal(trip, getNowMs(store)) === 'good') return;

  const wasAvailable = trip.signal !== 'unavailable';
  const isAvailable = await checkTracking(context, { shouldRestart: isForced || !wasAvailable });
  if (isAvailable === wasAvailable) return;
  const signal = isAvailable ? 'locating' : 'unavailable';
  await applyTransition(store, (state) => updateTrip(state, { signal }));
}

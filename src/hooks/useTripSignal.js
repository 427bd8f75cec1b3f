import { useAtomValue } from 'jotai';

import { useClockValue } from './useClockValue';
import { getTripSignal } from '../reminders/tripSignal';
import { tripAtom } from '../state/trip';

/** Returns the current result of getTripSignal. Call it only while a trip is in progress. */
export function useTripSignal() {
  const trip = useAtomValue(tripAtom);
  return useClockValue((nowMs) => getTripSignal(trip, nowMs));
}

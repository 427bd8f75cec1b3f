import { useClockValue } from './useClockValue';
import { useNetwork } from './useNetwork';
import { getVisitDisplay } from '../arrivals/visitArrivals';

/** Returns the current result of getArrivalsDisplay for `visit`. */
export function useArrivalsDisplay(feed, visit) {
  const { timetables } = useNetwork();
  return useClockValue((nowMs) => getVisitDisplay({ feed, timetables, visit, nowMs }));
}

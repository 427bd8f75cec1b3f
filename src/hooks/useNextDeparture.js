import { useClockValue } from './useClockValue';
import { useNetwork } from './useNetwork';
import { findNextDeparture } from '../arrivals/departures';

export function useNextDeparture(visit) {
  const { timetables } = useNetwork();
  return useClockValue((nowMs) => findNextDeparture(timetables, visit, nowMs));
}

import { useMemo } from 'react';

import { useClockValue } from './useClockValue';
import { useNetwork } from './useNetwork';
import { listStopVisits } from '../arrivals/stopVisits';
import { isVisitServed } from '../arrivals/visitArrivals';

/** Splits the result of listStopVisits by whether a visit has service now. */
export function useStopVisits({ feed, stop, routeIds }) {
  const network = useNetwork();
  const visits = useMemo(() => listStopVisits(network, stop, routeIds), [network, stop, routeIds]);
  const serviceFlags = useClockValue((nowMs) =>
    visits.map((visit) => isVisitServed({ feed, timetables: network.timetables, visit, nowMs }))
  );
  return {
    servedVisits: visits.filter((_, index) => serviceFlags[index]),
    unservedVisits: visits.filter((_, index) => !serviceFlags[index]),
  };
}

import { getDistanceMeters, selectNextArrivals } from '@yau-lok/domain';

import { isRecordOfVisit } from '../../arrivals/stopVisits';
import { listVisitArrivals } from '../../arrivals/visitArrivals';

export const NEARBY_RADIUS_METERS = 1500;
const MAX_NEARBY_STOPS = 5;

/** Returns { stop, distanceMeters } for the stops nearest to `position`, nearest first. */
export function listNearbyStops(stops, position) {
  return stops
    .map((stop) => ({ stop, distanceMeters: getDistanceMeters(position, stop) }))
    .filter(({ distanceMeters }) => distanceMeters <= NEARBY_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_NEARBY_STOPS);
}

/** Returns the one of `visits` with the soonest arrival, or the first if none has an arrival. */
export function selectSoonestVisit({ feed, timetables, visits, nowMs }) {
  const arrivals = visits.flatMap((visit) => listVisitArrivals({ feed, timetables, visit, nowMs }));
  const [nextArrival] = selectNextArrivals(arrivals, nowMs, 1);
  return nextArrival ? visits.find((visit) => isRecordOfVisit(nextArrival, visit)) : visits[0];
}

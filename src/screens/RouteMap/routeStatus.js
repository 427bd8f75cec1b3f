import { isTimetableExpired } from '@yau-lok/domain';

import { getWaitMinutes } from '../../arrivals/arrivalDisplay';
import { findNextDeparture } from '../../arrivals/departures';
import { isVisitServed } from '../../arrivals/visitArrivals';

const MAX_CURRENT_WAIT_MINUTES = 60;

/** Returns "served" if any of a direction's `visits` is, else "noService" or "timetableExpired". */
export function getServiceStatus({ feed, timetables, visits, nowMs }) {
  if (visits.some((visit) => isVisitServed({ feed, timetables, visit, nowMs }))) return 'served';
  return isTimetableExpired(timetables, nowMs) ? 'timetableExpired' : 'noService';
}

/** Returns the headway at `visit` now, or null outside service hours and for fixed trips. */
export function getCurrentHeadwayMinutes(timetables, visit, nowMs) {
  const departure = findNextDeparture(timetables, visit, nowMs);
  if (!departure || getWaitMinutes(departure.timeMs, nowMs) > MAX_CURRENT_WAIT_MINUTES) return null;
  return departure.headwayMinutes;
}

import { computeScheduledArrivals, getMinuteStartMs, listScheduledTrips } from '@yau-lok/domain';

import { getArrivalsDisplay } from './arrivalDisplay';
import { isRecordOfVisit } from './stopVisits';

// More than are shown, so that a cached list stays full as arrivals pass during its minute.
const CACHED_ARRIVAL_COUNT = 6;

// Rows ask for their arrivals at each clock tick, and expanding a timetable is too slow for that.
let cache = { timetables: null, minuteStartMs: null, arrivalsByVisitKey: new Map() };

export function listScheduledArrivals({ timetables, visit, nowMs, limit }) {
  const { direction, stopIndex } = visit;
  const trips = listScheduledTrips(timetables, direction.id, nowMs);
  return computeScheduledArrivals({ trips, direction, stopIndex, nowMs, limit });
}

function getCachedScheduledArrivals({ timetables, visit, nowMs }) {
  const minuteStartMs = getMinuteStartMs(nowMs);
  if (cache.timetables !== timetables || cache.minuteStartMs !== minuteStartMs) {
    cache = { timetables, minuteStartMs, arrivalsByVisitKey: new Map() };
  }
  if (!cache.arrivalsByVisitKey.has(visit.key)) {
    const query = { timetables, visit, nowMs: minuteStartMs, limit: CACHED_ARRIVAL_COUNT };
    cache.arrivalsByVisitKey.set(visit.key, listScheduledArrivals(query));
  }
  return cache.arrivalsByVisitKey.get(visit.key);
}

/** Returns the feed's arrivals for `visit`, or the timetable's when the feed is not live. */
export function listVisitArrivals({ feed, timetables, visit, nowMs }) {
  if (feed.status !== 'live') return getCachedScheduledArrivals({ timetables, visit, nowMs });
  return feed.records.filter((record) => isRecordOfVisit(record, visit));
}

export function getVisitDisplay({ feed, timetables, visit, nowMs }) {
  return getArrivalsDisplay(
    listVisitArrivals({ feed, timetables, visit, nowMs }),
    timetables,
    nowMs
  );
}

export function isVisitServed({ feed, timetables, visit, nowMs }) {
  return getVisitDisplay({ feed, timetables, visit, nowMs }).kind === 'times';
}

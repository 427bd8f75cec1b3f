import {
  formatCampusTime,
  getMinuteStartMs,
  getScheduledTimeMs,
  listScheduledTrips,
  listTripsOnDate,
} from '@yau-lok/domain';
import { secondsInMinute } from 'date-fns/constants';

// A departure is one trip at one visit: { serviceDate, timeMs, clockTime, headwayMinutes }.
// `headwayMinutes` is null for a trip that runs at a fixed time.

function toDeparture(timetables, trip, stopIndex) {
  const timeMs = getScheduledTimeMs(trip, stopIndex);
  return {
    serviceDate: trip.serviceDate,
    timeMs,
    clockTime: formatCampusTime(timetables, timeMs),
    headwayMinutes: trip.headwaySeconds && Math.ceil(trip.headwaySeconds / secondsInMinute),
  };
}

function sortByStopTime(trips, stopIndex) {
  return trips.sort(
    (first, second) => getScheduledTimeMs(first, stopIndex) - getScheduledTimeMs(second, stopIndex)
  );
}

export function listDepartures(timetables, { direction, stopIndex }, serviceDate) {
  const trips = listTripsOnDate(timetables, direction.id, serviceDate);
  return sortByStopTime(trips, stopIndex).map((trip) => toDeparture(timetables, trip, stopIndex));
}

/** Returns the first departure in or after the current minute, or null if none is left tomorrow. */
export function findNextDeparture(timetables, { direction, stopIndex }, nowMs) {
  const minuteStartMs = getMinuteStartMs(nowMs);
  const remainingTrips = listScheduledTrips(timetables, direction.id, nowMs).filter(
    (trip) => getScheduledTimeMs(trip, stopIndex) >= minuteStartMs
  );
  const [nextTrip] = sortByStopTime(remainingTrips, stopIndex);
  return nextTrip ? toDeparture(timetables, nextTrip, stopIndex) : null;
}

/** Returns "past", "next" or "later". Departures on another service date are all "later". */
export function getDepartureStatus({ serviceDate, timeMs }, nextDeparture) {
  if (serviceDate !== nextDeparture?.serviceDate || timeMs > nextDeparture.timeMs) return 'later';
  return timeMs === nextDeparture.timeMs ? 'next' : 'past';
}

/** Returns the `departures` prop of DepartureGrid. */
export function listDepartureTiles(departures, nextDeparture) {
  return departures.map((departure) => ({
    time: departure.clockTime,
    status: getDepartureStatus(departure, nextDeparture),
  }));
}

import {
  formatCampusTime,
  getScheduledTimeMs,
  listScheduledTrips,
  listTripsOnDate,
} from '@yau-lok/domain';
import { secondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';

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
  const minuteStartMs = startOfMinute(nowMs).getTime();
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

/**
 * Splits `departures` into bands of one headway, as { key, isPast, headwayMinutes, departures }.
 * `nextDeparture` starts a band, so that no past times come before it.
 */
export function listHeadwayBands(departures, nextDeparture) {
  const bands = [];
  for (const departure of departures) {
    const { headwayMinutes } = departure;
    const isPast = getDepartureStatus(departure, nextDeparture) === 'past';
    const band = bands.at(-1);
    if (band?.headwayMinutes === headwayMinutes && band.isPast === isPast) {
      band.departures.push(departure);
    } else {
      bands.push({ isPast, headwayMinutes, departures: [departure] });
    }
  }
  // The key is the end of the band that stays the same as time passes.
  return bands.map((band) => ({ ...band, key: band.departures.at(band.isPast ? 0 : -1).timeMs }));
}

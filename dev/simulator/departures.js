import {
  addCalendarDays,
  getCampusDate,
  HOUR_MS,
  listTripsOnDate,
  MINUTE_MS,
  SECOND_MS,
} from '@yau-lok/domain';

const NOON_SECONDS = (12 * HOUR_MS) / SECOND_MS;
const MIN_SERVICE_GAP_MS = HOUR_MS;
const OFF_HOURS_VEHICLES_PER_DIRECTION = 2;
const MIN_OFF_HOURS_HEADWAY_MS = 5 * MINUTE_MS;

// The dates on both sides are included: a trip can run past 24:00, and a service gap needs its end.
function listServiceDates(timetables, fromMs, toMs) {
  const lastDate = addCalendarDays(getCampusDate(timetables, toMs), 1);
  const dates = [addCalendarDays(getCampusDate(timetables, fromMs), -1)];
  while (dates.at(-1) < lastDate) dates.push(addCalendarDays(dates.at(-1), 1));
  return dates;
}

function isDayService(trips) {
  return (
    trips.some((trip) => trip.departureSeconds < NOON_SECONDS) &&
    trips.some((trip) => trip.departureSeconds >= NOON_SECONDS)
  );
}

function listOffHoursTrips({ departureMs, stopOffsetsSeconds }, nextTrip) {
  const gapMs = nextTrip.departureMs - departureMs;
  if (gapMs <= MIN_SERVICE_GAP_MS) return [];
  const headwayMs = Math.max(
    (stopOffsetsSeconds.at(-1) * SECOND_MS) / OFF_HOURS_VEHICLES_PER_DIRECTION,
    MIN_OFF_HOURS_HEADWAY_MS
  );
  return Array.from({ length: Math.round(gapMs / headwayMs) - 1 }, (_, index) => ({
    departureMs: departureMs + (index + 1) * headwayMs,
    headwaySeconds: headwayMs / SECOND_MS,
    stopOffsetsSeconds,
  }));
}

/**
 * Returns the nominal departures of one direction, from the service date before `fromMs` until
 * after `toMs`. With `runsAllHours`, a day route also departs while its timetable has no service.
 */
export function listDepartures({ timetables, directionId, fromMs, toMs, runsAllHours }) {
  const trips = listServiceDates(timetables, fromMs, toMs).flatMap((serviceDate) =>
    listTripsOnDate(timetables, directionId, serviceDate)
  );
  if (!runsAllHours || !isDayService(trips)) return trips;
  return trips.flatMap((trip, index) => [
    trip,
    ...listOffHoursTrips(trip, trips[index + 1] ?? trip),
  ]);
}

import { isArrivalTimeVisible, MAX_LISTED_ARRIVALS } from './arrivals.js';
import { getServiceDateStartMs, SECOND_MS } from './campusTime.js';
import { isServiceActive, listAdjacentServiceDates } from './serviceDates.js';

// Nominal departures count from the start of each band. The band's end is exclusive.
function expandHeadwayBand({ startSeconds, endSeconds, headwaySeconds }) {
  const departureCount = Math.ceil((endSeconds - startSeconds) / headwaySeconds);
  return Array.from({ length: departureCount }, (_, index) => ({
    departureSeconds: startSeconds + index * headwaySeconds,
    headwaySeconds,
  }));
}

function listDepartures({ headwayBands, startSeconds }) {
  if (headwayBands.length > 0) return headwayBands.flatMap(expandHeadwayBand);
  return [{ departureSeconds: startSeconds, headwaySeconds: null }];
}

/** Returns the schedules of a direction that run on `serviceDate`. */
export function listActiveSchedules(timetables, directionId, serviceDate) {
  const activeServiceIds = timetables.services
    .filter((service) => isServiceActive(service, serviceDate))
    .map((service) => service.id);
  return timetables.schedules.filter(
    (schedule) =>
      schedule.directionId === directionId && activeServiceIds.includes(schedule.serviceId)
  );
}

/** Returns one trip per nominal departure of a direction on `serviceDate`, in departure order. */
export function listTripsOnDate(timetables, directionId, serviceDate) {
  const serviceDateStartMs = getServiceDateStartMs(timetables, serviceDate);
  const trips = listActiveSchedules(timetables, directionId, serviceDate)
    .flatMap((schedule) =>
      listDepartures(schedule).map(({ departureSeconds, headwaySeconds }) => ({
        tripId: schedule.tripId,
        serviceDate,
        departureSeconds,
        departureMs: serviceDateStartMs + departureSeconds * SECOND_MS,
        headwaySeconds,
        stopOffsetsSeconds: schedule.stopOffsetsSeconds,
        isLastTrip: false,
      }))
    )
    .sort((first, second) => first.departureMs - second.departureMs);
  if (trips.length > 0) trips.at(-1).isLastTrip = true;
  return trips;
}

/** Returns a direction's trips on yesterday's, today's and tomorrow's service dates. */
export function listScheduledTrips(timetables, directionId, nowMs) {
  return listAdjacentServiceDates(timetables, nowMs).flatMap((serviceDate) =>
    listTripsOnDate(timetables, directionId, serviceDate)
  );
}

export function getScheduledTimeMs(trip, stopIndex) {
  return trip.departureMs + trip.stopOffsetsSeconds[stopIndex] * SECOND_MS;
}

/** Returns the next Arrival records of `trips` at one stop of `direction`, without estimates. */
export function computeScheduledArrivals({
  trips,
  direction,
  stopIndex,
  nowMs,
  limit = MAX_LISTED_ARRIVALS,
}) {
  const getTimeMs = (trip) => getScheduledTimeMs(trip, stopIndex);
  const fetchedAt = new Date(nowMs).toISOString();
  return trips
    .filter((trip) => isArrivalTimeVisible(getTimeMs(trip), nowMs))
    .sort((first, second) => getTimeMs(first) - getTimeMs(second))
    .slice(0, limit)
    .map((trip) => ({
      routeId: direction.routeId,
      directionId: direction.id,
      stopId: direction.stopIds[stopIndex],
      stopIndex,
      scheduledAt: new Date(getTimeMs(trip)).toISOString(),
      estimatedAt: null,
      vehicleId: null,
      isLastTrip: trip.isLastTrip,
      fetchedAt,
    }));
}

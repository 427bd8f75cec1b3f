import {
  getServiceDateStartMs,
  listActiveSchedules,
  listAdjacentServiceDates,
  SECOND_MS,
} from '@yau-lok/domain';
import { z } from 'zod';

import { fields } from '../import/gtfs/fieldSchemas.js';

const startSchema = z.object({
  startSeconds: fields.time.optional(),
  serviceDate: fields.date.optional(),
});

// Some producers write an empty string in place of an absent field.
function parseStart({ startTime, startDate }) {
  const start = { startSeconds: startTime || undefined, serviceDate: startDate || undefined };
  return startSchema.safeParse(start).data;
}

function isFrequencyBased(schedule) {
  return schedule.headwayBands.length > 0;
}

function hasDepartureAt(schedule, seconds) {
  if (!isFrequencyBased(schedule)) return schedule.startSeconds === seconds;
  return schedule.headwayBands.some(
    ({ startSeconds, endSeconds }) => startSeconds <= seconds && seconds < endSeconds
  );
}

function listCandidateSchedules(descriptor, start, { networkIndex, schedulesByTripId }) {
  const { tripId, routeId, directionId } = descriptor;
  if (tripId) return schedulesByTripId.has(tripId) ? [schedulesByTripId.get(tripId)] : [];
  if (!networkIndex.routesById.has(routeId)) return [];
  // A direction's id is "<route_id>_<direction_id>", with a suffix for each further stop pattern.
  return networkIndex.timetables.schedules.filter(
    (schedule) =>
      `${schedule.directionId}_`.startsWith(`${routeId}_${directionId}_`) &&
      hasDepartureAt(schedule, start.startSeconds)
  );
}

function createTrip({ networkIndex, schedule, serviceDate, startSeconds }) {
  const { timetables, directionsById } = networkIndex;
  return {
    ...schedule,
    direction: directionsById.get(schedule.directionId),
    serviceDate,
    departureMs: getServiceDateStartMs(timetables, serviceDate) + startSeconds * SECOND_MS,
  };
}

function listTripInstances(schedule, start, { networkIndex, nowMs }) {
  const { timetables } = networkIndex;
  const { startSeconds } = isFrequencyBased(schedule) ? start : schedule;
  if (startSeconds === undefined) return [];
  return listAdjacentServiceDates(timetables, nowMs)
    .filter((date) => start.serviceDate === undefined || start.serviceDate === date)
    .filter((date) =>
      listActiveSchedules(timetables, schedule.directionId, date).includes(schedule)
    )
    .map((serviceDate) => createTrip({ networkIndex, schedule, serviceDate, startSeconds }));
}

/**
 * Returns the trip that a TripDescriptor identifies: its schedule, with `direction` and
 * `departureMs`. Returns null if there is none or more than one. Without start_date, the service
 * date is the one on which the trip departs nearest to now.
 */
export function resolveTrip(descriptor, context) {
  const start = parseStart(descriptor);
  if (!start) return null;
  const getDistanceMs = (trip) => Math.abs(trip.departureMs - context.nowMs);
  const [nearest, ...others] = listCandidateSchedules(descriptor, start, context)
    .flatMap((schedule) => listTripInstances(schedule, start, context))
    .filter((trip) => !descriptor.routeId || descriptor.routeId === trip.direction.routeId)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  if (!nearest || others.some((trip) => trip.serviceDate === nearest.serviceDate)) return null;
  return nearest;
}

/** Returns the copy of a trip that starts at the date and time in `tripProperties`, or null. */
export function resolveDuplicatedTrip({ trip, tripProperties = {} }, context) {
  const schedule = context.schedulesByTripId.get(trip.tripId);
  const start = startSchema.required().safeParse({
    startSeconds: tripProperties.startTime,
    serviceDate: tripProperties.startDate,
  });
  if (!schedule || !start.success) return null;
  return createTrip({ networkIndex: context.networkIndex, schedule, ...start.data });
}

import { MAX_REPORT_AGE_MS, MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { isRecordOfVisit } from '../../arrivals/stopVisits';

const MAX_FRESH_AGE_MS = 120 * SECOND_MS;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/**
 * Returns { isStale, unit, count }, where `unit` is "seconds" or "minutes", or null for a vehicle
 * that is too old to show.
 */
export function getVehicleAge({ reportedAt }, nowMs) {
  const ageMs = Math.max(0, nowMs - Date.parse(reportedAt));
  if (ageMs > MAX_REPORT_AGE_MS) return null;
  if (ageMs > MAX_FRESH_AGE_MS) {
    return { isStale: true, unit: 'minutes', count: Math.floor(ageMs / MINUTE_MS) };
  }
  return { isStale: false, unit: 'seconds', count: Math.floor(ageMs / SECOND_MS) };
}

export function getCompassPoint(heading) {
  const pointCount = COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round((heading / 360) * pointCount) % pointCount];
}

/** Returns the vehicles of the visit's direction, and one that turns round to serve it next. */
export function listMappedVehicles(vehicles, arrivals, visit) {
  const nextVehicleId = arrivals.find(
    (arrival) => arrival.vehicleId && isRecordOfVisit(arrival, visit)
  )?.vehicleId;
  return vehicles.filter(
    ({ id, directionId }) => directionId === visit.direction.id || id === nextVehicleId
  );
}

export function listApproachingVehicles(vehicles, { direction, stopIndex }, nowMs) {
  return vehicles.filter(
    (vehicle) =>
      vehicle.directionId === direction.id &&
      vehicle.nextStopIndex === stopIndex &&
      getVehicleAge(vehicle, nowMs) !== null
  );
}

import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

const MAX_FIXED_TRIP_HEADWAY_MS = 30 * MINUTE_MS;

// A fixed trip states no headway, so it is the interval to the nearest other departure.
function getHeadwayMs(trip, trips) {
  if (trip.headwaySeconds !== null) return trip.headwaySeconds * SECOND_MS;
  const intervalsMs = trips
    .map((other) => Math.abs(other.departureMs - trip.departureMs))
    .filter((intervalMs) => intervalMs > 0);
  return Math.min(MAX_FIXED_TRIP_HEADWAY_MS, ...intervalsMs);
}

/**
 * Returns the one of a direction's `trips` that departs nearest to `departureMs`, within one headway
 * and not among `claimedTrips`. Returns undefined if there is none.
 */
export function findNominalTrip(trips, departureMs, claimedTrips = new Set()) {
  const getDeviationMs = (trip) => Math.abs(trip.departureMs - departureMs);
  let nearest;
  for (const trip of trips) {
    const isNearer = !nearest || getDeviationMs(trip) < getDeviationMs(nearest);
    if (isNearer && !claimedTrips.has(trip)) nearest = trip;
  }
  return nearest && getDeviationMs(nearest) <= getHeadwayMs(nearest, trips) ? nearest : undefined;
}

/** Returns the trip that a stored claim names. Two trips of a direction can depart together. */
export function findClaimedTrip(trips, claim, claimedTrips) {
  if (claim.isExtra) return undefined;
  return trips.find((trip) => trip.departureMs === claim.departureMs && !claimedTrips.has(trip));
}

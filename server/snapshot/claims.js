import { findClaimedTrip, findNominalTrip } from './nominalTrips.js';
import {
  getScheduledOffsetMs,
  getScheduledTrips,
  getStopOffsetsSeconds,
} from '../forecast/schedule.js';
import { getNextStopIndex } from '../tracking/networkIndex.js';
import { getNextLineStartMeters, isPlausibleMove } from '../tracking/routeDistance.js';

// A claim is { tripId, directionId, departureMs, isExtra, nextStopIndex }, where nextStopIndex is
// null once the trip is complete. Completed claims are kept, because the nominal times of a vehicle
// that ran early are still ahead after it has turned round.
const MAX_CLAIM_COUNT = 4;

function getStartTimeMs(networkIndex, direction, trip) {
  if (trip.departedAtMs !== null) return trip.departedAtMs;
  const stopOffsetsSeconds = getStopOffsetsSeconds(networkIndex, direction, trip.startedAtMs);
  const runTimeMs = getScheduledOffsetMs(direction, stopOffsetsSeconds, trip.startMeters);
  return Math.round(trip.startedAtMs - runTimeMs);
}

function createClaim(networkIndex, trip, otherClaims) {
  const direction = networkIndex.directionsById.get(trip.directionId);
  const startTimeMs = getStartTimeMs(networkIndex, direction, trip);
  const trips = getScheduledTrips(networkIndex, direction, trip.endedAtMs);
  const claimedTrips = new Set();
  for (const claim of otherClaims.filter(({ directionId }) => directionId === direction.id)) {
    claimedTrips.add(findClaimedTrip(trips, claim, claimedTrips));
  }
  const nominalTrip = findNominalTrip(trips, startTimeMs, claimedTrips);
  return {
    tripId: trip.id,
    directionId: direction.id,
    departureMs: nominalTrip?.departureMs ?? startTimeMs,
    isExtra: nominalTrip === undefined,
  };
}

// True also when the tracker was silent at the last stop and reappears on the way back.
function hasReachedLastStop(direction, trip, nextTrip) {
  if (trip.progressMeters >= direction.arrivalMeters) return true;
  if (nextTrip?.directionId !== direction.nextDirectionId) return false;
  const distanceMeters =
    getNextLineStartMeters(direction) - trip.progressMeters + nextTrip.progressMeters;
  return isPlausibleMove(distanceMeters, nextTrip.endedAtMs - trip.endedAtMs);
}

/** Marks every stop of the claim for `endedTrip` as passed, if the vehicle drove it to the end. */
export function completeClaim({ networkIndex, claims, endedTrip, nextTrip }) {
  const direction = networkIndex.directionsById.get(endedTrip.directionId);
  if (!direction || !hasReachedLastStop(direction, endedTrip, nextTrip)) return claims;
  return claims.map((claim) =>
    claim.tripId === endedTrip.id ? { ...claim, nextStopIndex: null } : claim
  );
}

/**
 * Gives `trip` a claim once it has departed, and records its progress there. The claim of an earlier
 * trip that was never completed is released, so a wrong match does not block a departure.
 */
export function advanceClaim({ networkIndex, claims, trip, otherClaims }) {
  const completedClaims = claims.filter((claim) => claim.nextStopIndex === null);
  if (!trip.hasDeparted) return completedClaims;
  const claim =
    claims.find(({ tripId, nextStopIndex }) => tripId === trip.id && nextStopIndex !== null) ??
    createClaim(networkIndex, trip, [...completedClaims, ...otherClaims]);
  const direction = networkIndex.directionsById.get(trip.directionId);
  const nextStopIndex = getNextStopIndex(direction, trip.progressMeters);
  return [...completedClaims, { ...claim, nextStopIndex }].slice(-MAX_CLAIM_COUNT);
}

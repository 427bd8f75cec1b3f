import { MINUTE_MS } from '@yau-lok/domain';

import { advanceTrip, createNextTrip } from './advanceTrip.js';
import { isAmbiguous, listLikelyCandidates } from './candidates.js';
import { getRouteDistanceMeters, isPlausibleMove } from './routeDistance.js';
import { createTrip } from './trip.js';

// Crossing times are interpolated unless both limits are exceeded between two matches.
const MAX_UNOBSERVED_MS = 2.5 * MINUTE_MS;
const MAX_UNOBSERVED_METERS = 400;
// Drivers skip a block when nobody needs its stop. That is part of the travel time riders see.
const MAX_SHORTCUT_METERS = 1000;
// A shorter record is more likely to be a wrong match than a trip.
const MIN_RECORDED_METERS = 500;

/** Returns what the history may keep of a trip that ends before its last stop. */
export function interruptTrip(trip) {
  return trip !== null && trip.progressMeters - trip.startMeters >= MIN_RECORDED_METERS
    ? [trip]
    : [];
}

function isContinuation(networkIndex, trip, match, maxShortcutMeters) {
  const distanceMeters = getRouteDistanceMeters(networkIndex, trip, match);
  const elapsedMs = match.matchedAtMs - trip.endedAtMs;
  if (elapsedMs > MAX_UNOBSERVED_MS && distanceMeters > MAX_UNOBSERVED_METERS) return false;
  const isShortcut = distanceMeters > 0 && distanceMeters <= maxShortcutMeters;
  return isShortcut || isPlausibleMove(distanceMeters, elapsedMs);
}

function restartTrip(networkIndex, { vehicleId, trip }, match) {
  const direction = networkIndex.directionsById.get(match.directionId);
  const { progressMeters, matchedAtMs: timeMs } = match;
  const start = { vehicleId, direction, progressMeters, timeMs };
  const newTrip =
    progressMeters >= direction.arrivalMeters
      ? createNextTrip(networkIndex, start)
      : createTrip(start);
  const isSameJourney =
    trip !== null &&
    trip.directionId === newTrip?.directionId &&
    trip.progressMeters - newTrip.progressMeters < MIN_RECORDED_METERS;
  if (!isSameJourney) return newTrip;
  const { id, createdAtMs, layoverStartedAtMs } = trip;
  const departedAtMs = newTrip.hasDeparted ? trip.departedAtMs : null;
  return { ...newTrip, id, createdAtMs, layoverStartedAtMs, departedAtMs };
}

/**
 * Applies the `candidates` of a new `fix` to the trip of the previous `state`. The trip follows a
 * likely candidate that continues it, and is replaced only once the candidates agree on another
 * place. Returns { trip, completedTrips }.
 */
export function followTrip({ networkIndex, state, candidates, fix }) {
  const { trip, motion } = state;
  const likelyCandidates = listLikelyCandidates(candidates);
  const matches = likelyCandidates.filter(({ matchedAtMs }) => matchedAtMs === fix.reportedAtMs);
  const isDecided =
    matches.length === likelyCandidates.length && !isAmbiguous(networkIndex, matches);
  const maxShortcutMeters = isDecided ? MAX_SHORTCUT_METERS : 0;
  const continuation =
    trip && matches.find((match) => isContinuation(networkIndex, trip, match, maxShortcutMeters));
  if (continuation) {
    const distanceMeters = getRouteDistanceMeters(networkIndex, trip, continuation);
    return advanceTrip(networkIndex, trip, {
      progressMeters: Math.round(trip.progressMeters + distanceMeters),
      timeMs: fix.reportedAtMs,
      accuracyMeters: fix.accuracyMeters,
      wasStanding: motion?.movedAtMs < trip.endedAtMs,
    });
  }
  if (!isDecided) return { trip, completedTrips: [] };
  return {
    trip: restartTrip(networkIndex, state, matches[0]),
    completedTrips: interruptTrip(trip),
  };
}

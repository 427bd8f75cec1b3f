import { MINUTE_MS } from '@yau-lok/domain';

import { advanceTrip, createNextTrip } from './advanceTrip.js';
import { isAmbiguous, listLikelyCandidates } from './candidates.js';
import {
  getRouteDistanceMeters,
  getStraightDistanceMeters,
  isPlausibleMove,
} from './routeDistance.js';
import { createTrip, getCurrentStepMs } from './trip.js';

// A trip's times are interpolated across a shorter gap or detour, and across a silent dwell.
const MAX_UNOBSERVED_MS = 2.5 * MINUTE_MS;
const MAX_METERS_AFTER_DWELL = 400;
// Drivers skip a block when nobody needs its stop. That is part of the travel time riders see.
const MAX_SHORTCUT_METERS = 1000;
const MIN_STANDSTILL_MS = MINUTE_MS;
// An interrupted trip that is shorter than this is probably a wrong match.
const MIN_RECORDED_METERS = 500;
// A fix without a heading may be from a standing vehicle whose position has drifted this far.
const DRIFT_METERS = 30;

/** Returns what the history may keep of a trip that ends before its last stop. */
export function interruptTrip(trip) {
  const isKept = trip !== null && trip.progressMeters - trip.startMeters >= MIN_RECORDED_METERS;
  return isKept ? [trip] : [];
}

// After a standstill, a jump ahead means that the tracker was repeating an old position.
function isShortcut(trip, distanceMeters) {
  const wasMoving = getCurrentStepMs(trip) < MIN_STANDSTILL_MS;
  return wasMoving && distanceMeters > 0 && distanceMeters <= MAX_SHORTCUT_METERS;
}

function isContinuation({ networkIndex, state, match, isDecided }) {
  const { trip, reportedAtMs } = state;
  if (reportedAtMs - trip.endedAtMs > MAX_UNOBSERVED_MS) return false;
  const distanceMeters = getRouteDistanceMeters(networkIndex, trip, match);
  const elapsedMs = match.matchedAtMs - trip.endedAtMs;
  if (elapsedMs > MAX_UNOBSERVED_MS && distanceMeters > MAX_METERS_AFTER_DWELL) return false;
  // A detour or a lasting GPS error can touch the line where it passes again much later.
  const excessMeters = distanceMeters - MAX_SHORTCUT_METERS;
  if (excessMeters > 0 && excessMeters > getStraightDistanceMeters(networkIndex, trip, match)) {
    return false;
  }
  return (
    isPlausibleMove(distanceMeters, elapsedMs) || (isDecided && isShortcut(trip, distanceMeters))
  );
}

function isAtFirstStop({ directionsById }, { directionId, progressMeters }) {
  return progressMeters <= directionsById.get(directionId).departureMeters;
}

function restartTrip(networkIndex, { vehicleId, trip }, match) {
  const direction = networkIndex.directionsById.get(match.directionId);
  const { progressMeters, matchedAtMs: timeMs } = match;
  const start = { vehicleId, direction, progressMeters, timeMs };
  const newTrip =
    progressMeters >= direction.arrivalMeters
      ? createNextTrip(networkIndex, start)
      : createTrip(start);
  const isSameTrip =
    trip !== null &&
    trip.directionId === newTrip?.directionId &&
    trip.progressMeters - newTrip.progressMeters < MIN_RECORDED_METERS;
  if (!isSameTrip) return newTrip;
  const { id, createdAtMs, layoverStartedAtMs } = trip;
  const departedAtMs = newTrip.hasDeparted ? trip.departedAtMs : null;
  return { ...newTrip, id, createdAtMs, layoverStartedAtMs, departedAtMs };
}

/**
 * Applies the `candidates` of a new `fix` to the trip of the previous `state`. The trip follows a
 * likely candidate that continues it, and is replaced only once the candidates agree on another
 * position. Returns { trip, completedTrips }.
 */
export function followTrip({ networkIndex, state, candidates, fix }) {
  const { trip, motion } = state;
  const likelyCandidates = listLikelyCandidates(candidates);
  const matches = likelyCandidates.filter(({ matchedAtMs }) => matchedAtMs === fix.reportedAtMs);
  const isDecided =
    matches.length === likelyCandidates.length && !isAmbiguous(networkIndex, matches);
  if (trip === null) {
    // Most vehicles start reporting at a first stop, even if the other direction passes it too.
    const firstStopMatch = matches.find((match) => isAtFirstStop(networkIndex, match));
    const start = firstStopMatch ?? (isDecided ? matches[0] : null);
    return { trip: start ? restartTrip(networkIndex, state, start) : null, completedTrips: [] };
  }

  const next = matches.find((match) => isContinuation({ networkIndex, state, match, isDecided }));
  if (next) {
    const distanceMeters = getRouteDistanceMeters(networkIndex, trip, next);
    return advanceTrip(networkIndex, trip, {
      progressMeters: Math.round(trip.progressMeters + distanceMeters),
      timeMs: fix.reportedAtMs,
      errorMeters: fix.accuracyMeters + (fix.heading === null ? DRIFT_METERS : 0),
      wasStanding: motion?.movedAtMs < trip.endedAtMs,
    });
  }
  if (!isDecided) return { trip, completedTrips: [] };
  return {
    trip: restartTrip(networkIndex, state, matches[0]),
    completedTrips: interruptTrip(trip),
  };
}

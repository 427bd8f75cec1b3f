import { SECOND_MS } from '@yau-lok/domain';

import { getNextLineStartMeters } from './routeDistance.js';
import { createRecording, createTrip, extendTrip } from './trip.js';

const MIN_DEPARTURE_SPEED_METERS_PER_SECOND = 4;

// Many trackers are silent while they stand, so a vehicle that stood is taken to have left as late
// as it plausibly could. Otherwise its speed between two reports is taken as constant.
function createInterpolator(trip, { progressMeters, timeMs, wasStanding }) {
  const averageMsPerMeter = (timeMs - trip.endedAtMs) / (progressMeters - trip.progressMeters);
  const msPerMeter = wasStanding
    ? Math.min(averageMsPerMeter, SECOND_MS / MIN_DEPARTURE_SPEED_METERS_PER_SECOND)
    : averageMsPerMeter;
  return (meters) => Math.round(timeMs - (progressMeters - meters) * msPerMeter);
}

function advanceWaitingTrip(networkIndex, trip, move) {
  const { departureMeters } = networkIndex.directionsById.get(trip.directionId);
  if (move.progressMeters - move.errorMeters <= departureMeters) {
    const progressMeters = Math.min(move.progressMeters, departureMeters);
    const recording = createRecording(progressMeters, move.timeMs);
    return {
      trip: { ...trip, ...recording, hasDeparted: false, departedAtMs: null },
      completedTrips: [],
    };
  }
  const departedAtMs = createInterpolator(trip, { ...move, wasStanding: true })(departureMeters);
  const recording = createRecording(departureMeters, departedAtMs);
  return advanceTrip(
    networkIndex,
    { ...trip, ...recording, hasDeparted: true, departedAtMs },
    move
  );
}

/** Returns the trip that waits at the end of `direction`, or null if no direction starts there. */
export function createNextTrip(
  { directionsById },
  { vehicleId, direction, progressMeters, timeMs }
) {
  if (direction.nextDirectionId === null) return null;
  return createTrip({
    vehicleId,
    direction: directionsById.get(direction.nextDirectionId),
    progressMeters: progressMeters - getNextLineStartMeters(direction),
    timeMs,
  });
}

function completeTrip(networkIndex, trip, move) {
  const direction = networkIndex.directionsById.get(trip.directionId);
  const completedTrip = extendTrip(trip, direction.arrivalMeters, createInterpolator(trip, move));
  const { vehicleId, progressMeters, endedAtMs: timeMs } = completedTrip;
  const nextTrip = createNextTrip(networkIndex, { vehicleId, direction, progressMeters, timeMs });
  if (nextTrip === null) return { trip: null, completedTrips: [completedTrip] };
  const next = advanceTrip(
    networkIndex,
    { ...nextTrip, layoverStartedAtMs: timeMs },
    { ...move, progressMeters: move.progressMeters - getNextLineStartMeters(direction) }
  );
  return { trip: next.trip, completedTrips: [completedTrip, ...next.completedTrips] };
}

/**
 * Moves `trip` to `move.progressMeters`, which lies past the end of the line once the vehicle has
 * rounded the terminus. Returns { trip, completedTrips }.
 */
export function advanceTrip(networkIndex, trip, move) {
  const { departureMeters, arrivalMeters } = networkIndex.directionsById.get(trip.directionId);
  // A vehicle that is back at the first stop was only manoeuvring in the terminus.
  if (!trip.hasDeparted || move.progressMeters <= departureMeters) {
    return advanceWaitingTrip(networkIndex, trip, move);
  }
  if (move.progressMeters <= trip.progressMeters) {
    return { trip: { ...trip, endedAtMs: move.timeMs }, completedTrips: [] };
  }
  if (move.progressMeters >= arrivalMeters) return completeTrip(networkIndex, trip, move);
  return {
    trip: extendTrip(trip, move.progressMeters, createInterpolator(trip, move)),
    completedTrips: [],
  };
}

import { SECOND_MS } from '@yau-lok/domain';

import { STEP_METERS } from './trip.js';

/** Converts a trip to the form that `getCrossingTimeMs` reads in constant time. */
export function toTrajectory(trip) {
  const { id, vehicleId, directionId, layoverStartedAtMs, departedAtMs } = trip;
  const { startMeters, startedAtMs, progressMeters, endedAtMs, stepSeconds } = trip;
  const elapsedSeconds = new Float32Array(stepSeconds.length + 2);
  stepSeconds.forEach((seconds, index) => {
    elapsedSeconds[index + 1] = elapsedSeconds[index] + seconds;
  });
  // The last entry ends the partial step up to `progressMeters`.
  elapsedSeconds[stepSeconds.length + 1] = (endedAtMs - startedAtMs) / SECOND_MS;
  // A spread would give trajectories many hidden classes, which slows every forecast.
  return {
    id,
    vehicleId,
    directionId,
    layoverStartedAtMs,
    departedAtMs,
    startMeters,
    startedAtMs,
    progressMeters,
    endedAtMs,
    elapsedSeconds,
  };
}

/** Returns when the vehicle passed `meters`, or null if that is outside the observed part. */
export function getCrossingTimeMs(trajectory, meters) {
  const { startMeters, startedAtMs, progressMeters, elapsedSeconds } = trajectory;
  if (meters < startMeters || meters > progressMeters) return null;
  const index = Math.floor((meters - startMeters) / STEP_METERS);
  const stepStartMeters = startMeters + index * STEP_METERS;
  const stepMeters = Math.min(STEP_METERS, progressMeters - stepStartMeters);
  const fraction = stepMeters > 0 ? (meters - stepStartMeters) / stepMeters : 0;
  const stepSeconds = elapsedSeconds[index + 1] - elapsedSeconds[index];
  return startedAtMs + (elapsedSeconds[index] + fraction * stepSeconds) * SECOND_MS;
}

export function coversSpan({ startMeters, progressMeters }, { fromMeters, toMeters }) {
  return startMeters <= fromMeters && fromMeters <= toMeters && toMeters <= progressMeters;
}

/** Returns the time that the vehicle took over a span that its trajectory covers. */
export function getDurationMs(trajectory, { fromMeters, toMeters }) {
  return getCrossingTimeMs(trajectory, toMeters) - getCrossingTimeMs(trajectory, fromMeters);
}

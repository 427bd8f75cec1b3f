import { SECOND_MS } from '@yau-lok/domain';

import { STEP_METERS } from './trip.js';

/** Converts a trip to the form that `getCrossingTimeMs` reads in constant time. */
export function toTrajectory({ stepSeconds, ...trip }) {
  const elapsedSeconds = new Float32Array(stepSeconds.length + 2);
  stepSeconds.forEach((seconds, index) => {
    elapsedSeconds[index + 1] = elapsedSeconds[index] + seconds;
  });
  // The last entry ends the partial step up to `progressMeters`.
  elapsedSeconds[stepSeconds.length + 1] = (trip.endedAtMs - trip.startedAtMs) / SECOND_MS;
  return { ...trip, elapsedSeconds };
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

import { SECOND_MS } from '@yau-lok/domain';

// A trip records one unbroken observation of a vehicle along one direction: from `startMeters` at
// `startedAtMs` to `progressMeters` at `endedAtMs`. `stepSeconds` has the duration of each whole
// step between them. A gap or a detour starts a new record with the same `id`.
export const STEP_METERS = 25;

export function createTrip({ vehicleId, direction, progressMeters, timeMs }) {
  return {
    id: `${vehicleId}:${timeMs}`,
    vehicleId,
    directionId: direction.id,
    lineId: direction.lineId,
    hasDeparted: progressMeters > direction.departureMeters,
    createdAtMs: timeMs,
    layoverStartedAtMs: null,
    departedAtMs: null,
    ...createRecording(progressMeters, timeMs),
  };
}

export function createRecording(progressMeters, timeMs) {
  return {
    startMeters: progressMeters,
    startedAtMs: timeMs,
    progressMeters,
    endedAtMs: timeMs,
    stepSeconds: [],
  };
}

function sumStepSeconds({ stepSeconds }) {
  return stepSeconds.reduce((total, seconds) => total + seconds, 0);
}

/** Returns how long the vehicle has been in the step that it has not yet completed. */
export function getCurrentStepMs(trip) {
  return trip.endedAtMs - trip.startedAtMs - sumStepSeconds(trip) * SECOND_MS;
}

/** Extends `trip` to `progressMeters`. `getTimeMs(meters)` says when the vehicle passed a point. */
export function extendTrip(trip, progressMeters, getTimeMs) {
  const stepSeconds = [...trip.stepSeconds];
  const stepCount = Math.floor((progressMeters - trip.startMeters) / STEP_METERS);
  let totalSeconds = sumStepSeconds(trip);
  while (stepSeconds.length < stepCount) {
    const crossedAtMs = getTimeMs(trip.startMeters + (stepSeconds.length + 1) * STEP_METERS);
    const elapsedSeconds = Math.round((crossedAtMs - trip.startedAtMs) / SECOND_MS);
    stepSeconds.push(elapsedSeconds - totalSeconds);
    totalSeconds = elapsedSeconds;
  }
  return { ...trip, progressMeters, endedAtMs: getTimeMs(progressMeters), stepSeconds };
}

import { SECOND_MS } from '@yau-lok/domain';

import { applyJam } from './conditions.js';
import { getScheduledDurationMs } from './schedule.js';
import { clampValue } from './statistics.js';

// Riders miss a vehicle that comes before its estimate, so estimates are biased early. The bias
// grows like the standard deviation of a sum of independent delays, and is 0 near the stop.
const BIAS_PER_ROOT_SECOND = 2.3;
const BIAS_OFFSET_SECONDS = 15;

function getEarlyBiasMs(horizonMs) {
  const rootSeconds = Math.sqrt(Math.max(0, horizonMs) / SECOND_MS);
  return Math.max(0, BIAS_PER_ROOT_SECOND * rootSeconds - BIAS_OFFSET_SECONDS) * SECOND_MS;
}

function getExitTimeMs({ model, trip, link, stopIndex, enteredAtMs }) {
  if (link.fromMeters >= link.toMeters) return enteredAtMs;
  if (link.hold !== null && trip.nominalMs !== null) {
    const { exitOffsetMs, minDurationMs, maxDurationMs } = link.hold;
    const durationMs = trip.nominalMs + exitOffsetMs - enteredAtMs;
    return enteredAtMs + clampValue(durationMs, minDurationMs, maxDurationMs);
  }
  const { direction, stopOffsetsSeconds, timetableFactor, leadersByLink } = model;
  const usualMs =
    link.getDurationMs(trip.vehicleId) ??
    timetableFactor * getScheduledDurationMs(direction, stopOffsetsSeconds, link);
  return enteredAtMs + applyJam(usualMs, leadersByLink[stopIndex], link);
}

/**
 * Returns the `estimates` from `trip.firstStopIndex` on, in time order, and the unbiased `arrivalMs`
 * at the last stop. The vehicle enters `trip.links` at `trip.startMs`. The early bias counts from
 * `trip.knownAtMs`, and no estimate is before `trip.earliestMs`.
 */
export function estimateStops(model, trip) {
  let arrivalMs = trip.startMs;
  let estimatedAtMs = trip.earliestMs;
  const estimates = trip.links.map((link, index) => {
    const stopIndex = trip.firstStopIndex + index;
    arrivalMs = getExitTimeMs({ model, trip, link, stopIndex, enteredAtMs: arrivalMs });
    const biasedMs = Math.round(arrivalMs - getEarlyBiasMs(arrivalMs - trip.knownAtMs));
    estimatedAtMs = Math.max(estimatedAtMs, biasedMs);
    return { stopIndex, estimatedAtMs };
  });
  return { estimates, arrivalMs };
}

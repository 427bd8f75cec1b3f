import { SECOND_MS } from '@yau-lok/domain';

import { memoizeFunction } from '../memoizeFunction.js';
import {
  getMeanAbsoluteDeviation,
  getMedian,
  getQuantile,
  getWinsorizedMean,
  sortSamples,
} from './statistics.js';
import { STOP_RADIUS_METERS } from '../tracking/networkIndex.js';
import { coversSpan, getCrossingTimeMs } from '../tracking/trajectory.js';

// A link is the span { fromMeters, toMeters } from one arrival to the next, so it starts with a dwell.
// A centre below the median biases a link early in proportion to how much its durations vary.
const WINSORIZATION = { quantile: 0.4, maxDeviation: 25 * SECOND_MS };
const SAME_VEHICLE_FACTOR = 3;
const MIN_HOLD_SAMPLE_COUNT = 8;
const MAX_HOLD_DEVIATION_RATIO = 0.85;
const FASTEST_QUANTILE = 0.1;
const SHORTER_DWELL_FACTOR = 0.1;

/** Returns the span that leads to each stop. That of the first stop is empty. */
export function listLinkSpans({ stopProgressMeters, departureMeters }) {
  return stopProgressMeters
    .map((stopMeters) => Math.max(departureMeters, stopMeters - STOP_RADIUS_METERS))
    .map((toMeters, index, ends) => ({ fromMeters: ends[index - 1] ?? toMeters, toMeters }));
}

function toSample({ trajectory, weight, nominalDepartureMs }, { fromMeters, toMeters }) {
  const exitedAtMs = getCrossingTimeMs(trajectory, toMeters);
  const value = exitedAtMs - getCrossingTimeMs(trajectory, fromMeters);
  return { value, weight, trajectory, exitedAtMs, nominalDepartureMs };
}

// Measures the sample from the time at which its trip had stood for `dwell.durationMs`. A trip that
// had left by then gets less weight.
function applyDwell(sample, dwell) {
  const { trajectory, exitedAtMs, weight } = sample;
  if (!coversSpan(trajectory, dwell)) return sample;
  const sameMomentMs = getCrossingTimeMs(trajectory, dwell.fromMeters) + dwell.durationMs;
  const leftAtMs = Math.min(exitedAtMs, getCrossingTimeMs(trajectory, dwell.toMeters));
  return leftAtMs >= sameMomentMs
    ? { ...sample, value: exitedAtMs - sameMomentMs }
    : { ...sample, value: exitedAtMs - leftAtMs, weight: weight * SHORTER_DWELL_FACTOR };
}

// Where early vehicles wait for the timetable, the clock time at the end of the link varies much
// less than the link's duration.
function findHold(samples) {
  const offsets = samples
    .filter(({ nominalDepartureMs }) => nominalDepartureMs !== null)
    .map(({ exitedAtMs, nominalDepartureMs, weight }) => ({
      value: exitedAtMs - nominalDepartureMs,
      weight,
    }));
  if (offsets.length < MIN_HOLD_SAMPLE_COUNT) return null;
  sortSamples(offsets);
  const maxDeviationMs = MAX_HOLD_DEVIATION_RATIO * getMeanAbsoluteDeviation(samples);
  if (getMeanAbsoluteDeviation(offsets) >= maxDeviationMs) return null;
  return {
    exitOffsetMs: getWinsorizedMean(offsets, WINSORIZATION),
    minDurationMs: getQuantile(samples, FASTEST_QUANTILE),
    maxDurationMs: samples.at(-1).value,
  };
}

function computeDurationMs(samples, vehicleId) {
  if (samples.length === 0) return null;
  const vehicleSamples = samples.map(({ value, weight, trajectory }) => ({
    value,
    weight: trajectory.vehicleId === vehicleId ? weight * SAME_VEHICLE_FACTOR : weight,
  }));
  return getWinsorizedMean(vehicleSamples, WINSORIZATION);
}

function listSamples(similarTrips, span) {
  return similarTrips
    .filter(({ trajectory }) => coversSpan(trajectory, span))
    .map((trip) => toSample(trip, span));
}

function createLink({ fromMeters, toMeters }, samples, hold) {
  return {
    fromMeters,
    toMeters,
    hold,
    spreadMs: samples.length > 0 ? getMedian(samples) - getQuantile(samples, FASTEST_QUANTILE) : 0,
    getDurationMs: memoizeFunction((vehicleId) => computeDurationMs(samples, vehicleId)),
  };
}

/**
 * Returns `span` with its timetable `hold`, if any, and `getDurationMs(vehicleId)`, which is null
 * without history. `spreadMs` is how much sooner than usual a fast trip completes it.
 */
export function learnLink(similarTrips, span) {
  const samples = sortSamples(listSamples(similarTrips, span));
  return createLink(span, samples, findHold(samples));
}

/**
 * Learns the part of `link` after `fromMeters`. `dwell` is the span in which the vehicle stands,
 * with its `durationMs`, or null.
 */
export function learnPartialLink(similarTrips, link, { fromMeters, dwell }) {
  const span = { fromMeters, toMeters: link.toMeters };
  const samples = sortSamples(
    listSamples(similarTrips, span).map((sample) => (dwell ? applyDwell(sample, dwell) : sample))
  );
  return createLink(span, samples, link.hold && findHold(samples));
}

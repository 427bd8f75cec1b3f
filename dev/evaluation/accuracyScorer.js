import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { BUCKETS, findBucket, getStopKey, isAccurate } from './buckets.js';

const SAMPLE_INTERVAL_MS = 30 * SECOND_MS;
const MAX_FORECAST_AGE_MS = 3 * MINUTE_MS;

/** Returns the moments before `arrival` at which a rider is taken to look at the app. */
function listSamples(arrival) {
  const { arrivedAtMs, tripStartedAtMs } = arrival;
  const key = getStopKey(arrival, arrival.stopIndex);
  const samples = [];
  let timeMs = arrivedAtMs - SAMPLE_INTERVAL_MS / 2;
  while (timeMs >= tripStartedAtMs && findBucket(arrivedAtMs - timeMs)) {
    samples.push({ key, timeMs, arrivedAtMs, errorMs: null });
    timeMs -= SAMPLE_INTERVAL_MS;
  }
  return samples;
}

function getMean(values) {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

function getBucketPercent(samples, bucket) {
  return getMean(
    samples
      .filter(({ arrivedAtMs, timeMs }) => findBucket(arrivedAtMs - timeMs) === bucket)
      .map(({ errorMs }) => (errorMs !== null && isAccurate(bucket, errorMs) ? 100 : 0))
  );
}

/**
 * Scores the steps of a replay against the true `arrivals`, from `fromMs` on. A sample without a
 * recent estimate is inaccurate, and is left out of the mean errors.
 */
export function createAccuracyScorer({ arrivals, fromMs }) {
  const samples = arrivals
    .flatMap(listSamples)
    .filter(({ timeMs }) => timeMs >= fromMs)
    .sort((first, second) => first.timeMs - second.timeMs);
  const latestByKey = new Map();
  let resolvedCount = 0;

  function resolveSamplesBefore(timeMs) {
    while (samples[resolvedCount]?.timeMs < timeMs) {
      const sample = samples[resolvedCount++];
      const latest = latestByKey.get(sample.key);
      if (latest && sample.timeMs - latest.forecastAtMs <= MAX_FORECAST_AGE_MS) {
        sample.errorMs = sample.arrivedAtMs - latest.estimatedAtMs;
      }
    }
  }

  function addStep({ forecastAtMs, forecasts }) {
    resolveSamplesBefore(forecastAtMs);
    // On a loop, the current trip must overwrite the next one, which has the same keys.
    for (const forecast of forecasts.toReversed()) {
      for (const { stopIndex, estimatedAtMs } of forecast.estimates) {
        latestByKey.set(getStopKey(forecast, stopIndex), { forecastAtMs, estimatedAtMs });
      }
    }
  }

  function getResult() {
    resolveSamplesBefore(Infinity);
    const errorsMs = samples.map(({ errorMs }) => errorMs).filter((errorMs) => errorMs !== null);
    return {
      score: getMean(BUCKETS.map((bucket) => getBucketPercent(samples, bucket))),
      coveragePercent: (100 * errorsMs.length) / samples.length,
      meanAbsoluteErrorSeconds: getMean(errorsMs.map(Math.abs)) / SECOND_MS,
      meanSignedErrorSeconds: getMean(errorsMs) / SECOND_MS,
    };
  }

  return { addStep, getResult };
}

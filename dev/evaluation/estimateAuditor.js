import { MINUTE_MS } from '@yau-lok/domain';

import { findBucket, getStopKey, isAccurate } from './buckets.js';
import { groupBy } from '../../server/collections.js';

const MAX_FULFILLED_ERROR_MS = 10 * MINUTE_MS;

/**
 * Checks each estimate of a replay against the truth, which ends at `toMs`. The accuracy score
 * starts from true arrivals of departed trips, so it sees neither of the two figures made here:
 * estimates whose vehicle is never at that stop within 10 minutes, and accuracy at the first stop.
 */
export function createEstimateAuditor({ arrivals, departures, toMs }) {
  const events = [
    ...arrivals.map((event) => ({
      key: getStopKey(event, event.stopIndex),
      timeMs: event.arrivedAtMs,
    })),
    ...departures.map((event) => ({ key: getStopKey(event, 0), timeMs: event.departedAtMs })),
  ];
  const eventsByKey = groupBy(events, ({ key }) => key);
  const result = {
    departed: { estimateCount: 0, unfulfilledCount: 0 },
    planned: { estimateCount: 0, unfulfilledCount: 0 },
    firstStop: { estimateCount: 0, accurateCount: 0 },
  };

  function addEstimate(forecastAtMs, forecast, { stopIndex, estimatedAtMs }) {
    if (estimatedAtMs + MAX_FULFILLED_ERROR_MS > toMs) return;
    const event = eventsByKey
      .get(getStopKey(forecast, stopIndex))
      ?.find(({ timeMs }) => Math.abs(timeMs - estimatedAtMs) <= MAX_FULFILLED_ERROR_MS);
    const counts = forecast.hasDeparted ? result.departed : result.planned;
    counts.estimateCount++;
    if (!event) counts.unfulfilledCount++;

    const bucket = stopIndex === 0 && event && findBucket(event.timeMs - forecastAtMs);
    if (!bucket) return;
    result.firstStop.estimateCount++;
    if (isAccurate(bucket, event.timeMs - estimatedAtMs)) result.firstStop.accurateCount++;
  }

  function addStep({ forecastAtMs, forecasts }) {
    for (const forecast of forecasts) {
      for (const estimate of forecast.estimates) addEstimate(forecastAtMs, forecast, estimate);
    }
  }

  return { addStep, getResult: () => result };
}

import { MINUTE_MS } from '@yau-lok/domain';

import { findAdjacentDepartures, getScheduledTrips, MAX_HEADWAY_MS } from './schedule.js';
import { getMedian, getQuantile, sortSamples } from './statistics.js';

/** Departures are estimated at this quantile, so that few vehicles leave before their estimate. */
export const DEPARTURE_QUANTILE = 0.25;
const LATE_QUANTILE = 0.95;
const MIN_SAMPLE_COUNT = 5;
const MIN_OVERDUE_MARGIN_MS = MINUTE_MS;
const PARKED_MARGIN_MS = MINUTE_MS;
// 80% of departures at random times are within 0.4 headways of a nominal one. Half that is punctual.
const PUNCTUALITY = { quantile: 0.8, maxHeadways: 0.2 };

const DEFAULT_LAYOVERS = { layovers: [], minLayoverMs: MINUTE_MS, maxLayoverMs: 15 * MINUTE_MS };
const DEFAULT_DELAYS = { followsTimetable: true, usualDelayMs: 0, maxDelayMs: MINUTE_MS };

function learnLayovers(similarTrips) {
  const layovers = similarTrips
    .filter(({ trajectory }) => trajectory.layoverStartedAtMs && trajectory.departedAtMs)
    .map(({ trajectory, weight }) => ({
      value: trajectory.departedAtMs - trajectory.layoverStartedAtMs,
      weight,
    }));
  if (layovers.length < MIN_SAMPLE_COUNT) return DEFAULT_LAYOVERS;
  sortSamples(layovers);
  return {
    layovers,
    minLayoverMs: layovers[0].value,
    maxLayoverMs: getQuantile(layovers, LATE_QUANTILE) + PARKED_MARGIN_MS,
  };
}

function listDelays({ networkIndex, direction, similarTrips }) {
  return similarTrips
    .filter(({ nominalDepartureMs }) => nominalDepartureMs !== null)
    .map(({ trajectory: { departedAtMs }, weight, nominalDepartureMs }) => {
      const trips = getScheduledTrips(networkIndex, direction, departedAtMs);
      const { previousMs, nextMs } = findAdjacentDepartures(trips, departedAtMs);
      const headwayMs = Math.min(nextMs - previousMs, MAX_HEADWAY_MS);
      return { value: departedAtMs - nominalDepartureMs, weight, headwayMs };
    });
}

function learnDelays(delays) {
  if (delays.length < MIN_SAMPLE_COUNT) return DEFAULT_DELAYS;
  const medianMs = getMedian(sortSamples(delays));
  const lateMs = getQuantile(delays, LATE_QUANTILE);
  const deviations = sortSamples(
    delays.map(({ value, weight, headwayMs }) => ({
      value: Math.abs(value - medianMs) / headwayMs,
      weight,
    }))
  );
  return {
    followsTimetable: getQuantile(deviations, PUNCTUALITY.quantile) <= PUNCTUALITY.maxHeadways,
    usualDelayMs: getQuantile(delays, DEPARTURE_QUANTILE),
    maxDelayMs: lateMs + Math.max(lateMs - medianMs, MIN_OVERDUE_MARGIN_MS),
  };
}

/** Learns how long vehicles wait at the first stop, and whether they leave by the timetable. */
export function learnTerminus(options) {
  return { ...learnLayovers(options.similarTrips), ...learnDelays(listDelays(options)) };
}

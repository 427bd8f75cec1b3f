import { HOUR_MS } from '@yau-lok/domain';

import { countEndedBy, listPastTrajectories } from '../forecast/history.js';
import { getScheduledDurationMs, getStopOffsetsSeconds } from '../forecast/schedule.js';
import { getMedian, sortSamples } from '../forecast/statistics.js';
import { coversSpan, getDurationMs } from '../tracking/trajectory.js';

const MIN_TRIP_COUNT = 5;
const MAX_TRIP_COUNT = 21;
// A jam that is still going on must not become the usual travel time.
const MIN_AGE_MS = 2 * HOUR_MS;

function sampleEvenly(trajectories, nowMs) {
  const availableCount = countEndedBy(trajectories, nowMs - MIN_AGE_MS);
  const sampleCount = Math.min(availableCount, MAX_TRIP_COUNT);
  return Array.from(
    { length: sampleCount },
    (_, index) => trajectories[Math.floor((index * availableCount) / sampleCount)]
  );
}

/**
 * Returns `getUsualTravelTimeMs(fromMeters, toMeters)`: the median over all hours of the history,
 * or the timetable's run time where there is too little of it.
 */
export function createUsualTravelTime({ networkIndex, history, direction, nowMs }) {
  const trajectories = sampleEvenly(listPastTrajectories(history, direction), nowMs);
  const stopOffsetsSeconds = getStopOffsetsSeconds(networkIndex, direction, nowMs);
  return (fromMeters, toMeters) => {
    const span = { fromMeters, toMeters };
    const samples = trajectories
      .filter((trajectory) => coversSpan(trajectory, span))
      .map((trajectory) => ({ value: getDurationMs(trajectory, span), weight: 1 }));
    return samples.length >= MIN_TRIP_COUNT
      ? getMedian(sortSamples(samples))
      : getScheduledDurationMs(direction, stopOffsetsSeconds, span);
  };
}

import { listPastTrajectories } from './history.js';
import { getScheduledOffsetMs, getStopOffsetsSeconds } from './schedule.js';
import { getWeightedMedian } from './statistics.js';
import { getCrossingTimeMs } from '../tracking/trajectory.js';

const MIN_TRIP_COUNT = 5;
const MAX_TRIP_COUNT = 40;

/** Returns `getUsualTravelTimeMs(fromMeters, toMeters)`: learned, or else the timetable's. */
export function createUsualTravelTime({ networkIndex, history, direction, nowMs }) {
  const trajectories = listPastTrajectories(history, direction).slice(-MAX_TRIP_COUNT);
  const stopOffsetsSeconds = getStopOffsetsSeconds(networkIndex, direction, nowMs);
  return (fromMeters, toMeters) => {
    const samples = trajectories
      .filter(
        ({ startMeters, progressMeters }) => startMeters <= fromMeters && toMeters <= progressMeters
      )
      .map((trajectory) => ({
        value: getCrossingTimeMs(trajectory, toMeters) - getCrossingTimeMs(trajectory, fromMeters),
        weight: 1,
      }));
    if (samples.length >= MIN_TRIP_COUNT) return getWeightedMedian(samples);
    return (
      getScheduledOffsetMs(direction, stopOffsetsSeconds, toMeters) -
      getScheduledOffsetMs(direction, stopOffsetsSeconds, fromMeters)
    );
  };
}

import { countAtMost, DAY_MS } from '@yau-lok/domain';

import { toTrajectory } from '../tracking/trajectory.js';

// Two weeks and a day keep two earlier days of each day type.
export const HISTORY_RETENTION_DAYS = 15;
const NO_TRAJECTORIES = Object.freeze([]);

export function createHistory() {
  return { trajectoriesByLineId: new Map() };
}

/**
 * Returns the past trips on a direction's line as trajectories, in order of `endedAtMs`. It returns
 * the same array until a trip is added, so the array can key a cache.
 */
export function listPastTrajectories(history, { lineId }) {
  return history.trajectoriesByLineId.get(lineId) ?? NO_TRAJECTORIES;
}

/** Returns how many of the ordered `trajectories` ended at or before `timeMs`. */
export function countEndedBy(trajectories, timeMs) {
  return countAtMost(trajectories, ({ endedAtMs }) => endedAtMs, timeMs);
}

/** Adds a completed trip, in any order, and drops those of its line that are past retention. */
export function addTripToHistory(history, trip) {
  const previous = listPastTrajectories(history, trip);
  const index = countEndedBy(previous, trip.endedAtMs);
  const trajectories = previous.toSpliced(index, 0, toTrajectory(trip));
  const oldestMs = trajectories.at(-1).endedAtMs - HISTORY_RETENTION_DAYS * DAY_MS;
  while (trajectories[0].endedAtMs < oldestMs) trajectories.shift();
  history.trajectoriesByLineId.set(trip.lineId, trajectories);
}

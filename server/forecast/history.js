import { DAY_MS } from '@yau-lok/domain';

import { toTrajectory } from '../tracking/trajectory.js';

export const HISTORY_RETENTION_DAYS = 15;

export function createHistory() {
  return { trajectoriesByLineId: new Map() };
}

/** Returns the past trips of a direction as trajectories, in order of `endedAtMs`. */
export function listPastTrajectories(history, direction) {
  return history.trajectoriesByLineId.get(direction.lineId) ?? [];
}

/** Adds a completed trip, in any order, and drops those of its line that are past retention. */
export function addTripToHistory(history, trip) {
  const trajectories = listPastTrajectories(history, trip);
  const index = trajectories.findLastIndex(({ endedAtMs }) => endedAtMs <= trip.endedAtMs) + 1;
  trajectories.splice(index, 0, toTrajectory(trip));
  const oldestMs = trajectories.at(-1).endedAtMs - HISTORY_RETENTION_DAYS * DAY_MS;
  while (trajectories[0].endedAtMs < oldestMs) trajectories.shift();
  history.trajectoriesByLineId.set(trip.lineId, trajectories);
}

import { MINUTE_MS } from '@yau-lok/domain';

import { countEndedBy } from './history.js';
import { getScheduledDurationMs } from './schedule.js';
import { coversSpan, getCrossingTimeMs, getDurationMs } from '../tracking/trajectory.js';

const MAX_EVIDENCE_AGE_MS = 30 * MINUTE_MS;
// One slow vehicle may have had a long boarding. Two in a row are a jam.
const JAM_VEHICLE_COUNT = 2;
const MIN_JAM_DELAY_MS = MINUTE_MS;
// Where durations vary widely, as after a long dwell, two slow vehicles in a row are chance.
const MIN_JAM_SPREADS = 5;
const TIMETABLE_PRIOR_MS = 10 * MINUTE_MS;

/** Returns the trips that are under way or have just ended. */
export function listRecentTrajectories({ pastTrajectories, activeTrajectories, nowMs }) {
  const oldCount = countEndedBy(pastTrajectories, nowMs - MAX_EVIDENCE_AGE_MS);
  return [...pastTrajectories.slice(oldCount), ...activeTrajectories];
}

/** Returns the last vehicles to complete `link`, or none if too few did so recently. */
export function listLeaders(recentTrajectories, link, nowMs) {
  const getExitMs = (trajectory) => getCrossingTimeMs(trajectory, link.toMeters);
  const leaders = recentTrajectories
    .filter((trajectory) => coversSpan(trajectory, link))
    .filter((trajectory) => nowMs - getExitMs(trajectory) <= MAX_EVIDENCE_AGE_MS)
    .sort((first, second) => getExitMs(second) - getExitMs(first));
  return leaders.length < JAM_VEHICLE_COUNT ? [] : leaders.slice(0, JAM_VEHICLE_COUNT);
}

/** Returns the fastest leader's time over `link` if all of them were held up, else `usualMs`. */
export function applyJam(usualMs, leaders, link) {
  if (leaders.length === 0) return usualMs;
  const fastestMs = Math.min(...leaders.map((trajectory) => getDurationMs(trajectory, link)));
  const minDelayMs = Math.max(MIN_JAM_DELAY_MS, MIN_JAM_SPREADS * link.spreadMs);
  return fastestMs - usualMs >= minDelayMs ? fastestMs : usualMs;
}

/** Returns the ratio of the recent trips' run times to the timetable's, shrunk towards 1. */
export function getTimetableFactor({ recentTrajectories, direction, stopOffsetsSeconds }) {
  let observedMs = TIMETABLE_PRIOR_MS;
  let scheduledMs = TIMETABLE_PRIOR_MS;
  for (const { startMeters, startedAtMs, progressMeters, endedAtMs } of recentTrajectories) {
    const span = { fromMeters: startMeters, toMeters: progressMeters };
    observedMs += endedAtMs - startedAtMs;
    scheduledMs += getScheduledDurationMs(direction, stopOffsetsSeconds, span);
  }
  return observedMs / scheduledMs;
}

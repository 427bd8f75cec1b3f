import { SECOND_MS } from '@yau-lok/domain';

import { getCrossingTimeMs } from '../tracking/trajectory.js';
import { STEP_METERS } from '../tracking/trip.js';

// A queue moves below this speed, and also at under half of the section's usual speed.
const QUEUE_SPEED_METERS_PER_SECOND = 2.5;
const MIN_QUEUE_RATIO = 2;
const MIN_QUEUE_STEP_MS = (STEP_METERS / QUEUE_SPEED_METERS_PER_SECOND) * SECOND_MS;

// The time that a vehicle has stood at its latest position counts as travel time.
function getExitTimeMs(trajectory, meters) {
  return meters < trajectory.progressMeters
    ? getCrossingTimeMs(trajectory, meters)
    : trajectory.endedAtMs;
}

function getTravelTimeMs(trajectory, fromMeters, toMeters) {
  return getExitTimeMs(trajectory, toMeters) - getCrossingTimeMs(trajectory, fromMeters);
}

// Only consecutive slow steps count, so a halt at a signal or a stop adds little, however long.
function getQueueMeters(trajectory, { fromMeters, toMeters, usualStepMs }) {
  const minStepMs = Math.max(MIN_QUEUE_STEP_MS, MIN_QUEUE_RATIO * usualStepMs);
  let runMeters = 0;
  let longestRunMeters = 0;
  for (let meters = fromMeters; meters + STEP_METERS <= toMeters; meters += STEP_METERS) {
    const stepMs = getTravelTimeMs(trajectory, meters, meters + STEP_METERS);
    runMeters = stepMs >= minStepMs ? runMeters + STEP_METERS : 0;
    longestRunMeters = Math.max(longestRunMeters, runMeters);
  }
  return longestRunMeters;
}

/** Describes the part of `section` that `trajectory` covers, or returns null if there is none. */
export function findPass(trajectory, section) {
  const { startMeters, progressMeters } = trajectory;
  const links = section
    .filter(({ fromMeters, toMeters }) => fromMeters < progressMeters && startMeters < toMeters)
    .map(({ fromMeters, toMeters }) => ({
      fromMeters: Math.max(fromMeters, startMeters),
      toMeters: Math.min(toMeters, progressMeters),
    }));
  if (links.length === 0) return null;
  return {
    trajectory,
    links,
    enteredAtMs: getCrossingTimeMs(trajectory, links[0].fromMeters),
    observedAtMs: getExitTimeMs(trajectory, links.at(-1).toMeters),
    isComplete: startMeters <= section[0].fromMeters && section.at(-1).toMeters <= progressMeters,
  };
}

/** Returns a pass's `delayMs` and `ratio` against the usual time, and its distance at queue speed. */
export function measurePass({ trajectory, links }, getUsualTravelTimeMs) {
  let observedMs = 0;
  let usualMs = 0;
  let lengthMeters = 0;
  for (const { fromMeters, toMeters } of links) {
    observedMs += getTravelTimeMs(trajectory, fromMeters, toMeters);
    usualMs += getUsualTravelTimeMs(fromMeters, toMeters);
    lengthMeters += toMeters - fromMeters;
  }
  const queueMeters = getQueueMeters(trajectory, {
    fromMeters: links[0].fromMeters,
    toMeters: links.at(-1).toMeters,
    usualStepMs: (usualMs * STEP_METERS) / lengthMeters,
  });
  return { delayMs: observedMs - usualMs, ratio: observedMs / usualMs, queueMeters };
}

import { SECOND_MS } from '@yau-lok/domain';

import { getCrossingTimeMs } from '../tracking/trajectory.js';
import { STEP_METERS } from '../tracking/trip.js';

// A queue moves below this speed, and also at under half of the usual speed on the same step.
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

function isQueueStep(trajectory, meters, getUsualTravelTimeMs) {
  const stepMs = getTravelTimeMs(trajectory, meters, meters + STEP_METERS);
  return (
    stepMs >= MIN_QUEUE_STEP_MS &&
    stepMs >= MIN_QUEUE_RATIO * getUsualTravelTimeMs(meters, meters + STEP_METERS)
  );
}

// Only consecutive slow steps count, so a halt at a signal or a stop adds little, however long.
function getQueueMeters({ trajectory, links }, getUsualTravelTimeMs) {
  const lastStepMeters = links.at(-1).toMeters - STEP_METERS;
  let runMeters = 0;
  let longestRunMeters = 0;
  for (let meters = links[0].fromMeters; meters <= lastStepMeters; meters += STEP_METERS) {
    runMeters = isQueueStep(trajectory, meters, getUsualTravelTimeMs) ? runMeters + STEP_METERS : 0;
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
export function measurePass(pass, getUsualTravelTimeMs) {
  let observedMs = 0;
  let usualMs = 0;
  for (const { fromMeters, toMeters } of pass.links) {
    observedMs += getTravelTimeMs(pass.trajectory, fromMeters, toMeters);
    usualMs += getUsualTravelTimeMs(fromMeters, toMeters);
  }
  const queueMeters = getQueueMeters(pass, getUsualTravelTimeMs);
  return { delayMs: observedMs - usualMs, ratio: observedMs / usualMs, queueMeters };
}

import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { listTrafficSections } from './trafficSections.js';
import { listPastTrajectories } from '../forecast/history.js';
import { createUsualTravelTime } from '../forecast/usualTravelTime.js';
import { getCrossingTimeMs, toTrajectory } from '../tracking/trajectory.js';

const MAX_EVIDENCE_AGE_MS = 20 * MINUTE_MS;
// Worst first. The delay rules out a red signal, and the ratio rules out a slow driver on a long link.
const DELAYED_LEVELS = [
  { level: 'congested', minDelayMs: 120 * SECOND_MS, minRatio: 1.5 },
  { level: 'slow', minDelayMs: 60 * SECOND_MS, minRatio: 1.25 },
];

// The time that a vehicle has stood at its latest position counts as travel time.
function getExitTimeMs(trajectory, meters) {
  return meters < trajectory.progressMeters
    ? getCrossingTimeMs(trajectory, meters)
    : trajectory.endedAtMs;
}

/** Compares the part of `section` that `trajectory` covers with its usual time, or returns null. */
function measurePass(trajectory, section, getUsualTravelTimeMs) {
  const { startMeters, progressMeters } = trajectory;
  const links = section
    .map(({ fromMeters, toMeters }) => ({
      fromMeters: Math.max(fromMeters, startMeters),
      toMeters: Math.min(toMeters, progressMeters),
    }))
    .filter(({ fromMeters, toMeters }) => fromMeters < toMeters);
  if (links.length === 0) return null;
  let observedMs = 0;
  let usualMs = 0;
  for (const { fromMeters, toMeters } of links) {
    observedMs += getExitTimeMs(trajectory, toMeters) - getCrossingTimeMs(trajectory, fromMeters);
    usualMs += getUsualTravelTimeMs(fromMeters, toMeters);
  }
  return {
    observedMs,
    usualMs,
    enteredAtMs: getCrossingTimeMs(trajectory, links[0].fromMeters),
    observedAtMs: getExitTimeMs(trajectory, links.at(-1).toMeters),
    isComplete: startMeters <= section[0].fromMeters && section.at(-1).toMeters <= progressMeters,
  };
}

// The last vehicle to enter and complete the section sets the level. One that entered after it can
// only raise the level. One that it overtook was standing for its own reasons, and is ignored.
function ratePasses(passes) {
  const latestFirst = passes.toSorted((first, second) => second.enteredAtMs - first.enteredAtMs);
  const completePass = latestFirst.find((pass) => pass.isComplete);
  const evidence = latestFirst.filter(
    (pass) => !completePass || pass.enteredAtMs >= completePass.enteredAtMs
  );
  for (const { level, minDelayMs, minRatio } of DELAYED_LEVELS) {
    const delayedPass = evidence.find(
      ({ observedMs, usualMs }) => observedMs >= Math.max(usualMs + minDelayMs, usualMs * minRatio)
    );
    if (delayedPass) return { level, observedAtMs: delayedPass.observedAtMs };
  }
  return { level: completePass ? 'smooth' : 'unknown', observedAtMs: completePass?.observedAtMs };
}

/** Returns one StopTraffic record per stop of `direction`. `activeTrips` are those under way. */
export function buildTraffic({ networkIndex, history, direction, activeTrips, nowMs }) {
  const oldestMs = nowMs - MAX_EVIDENCE_AGE_MS;
  const pastTrajectories = listPastTrajectories(history, direction);
  const recentIndex = pastTrajectories.findLastIndex(({ endedAtMs }) => endedAtMs < oldestMs) + 1;
  const trajectories = [...pastTrajectories.slice(recentIndex), ...activeTrips.map(toTrajectory)];
  const getUsualTravelTimeMs = createUsualTravelTime({ networkIndex, history, direction, nowMs });

  return listTrafficSections(direction).map((section, stopIndex) => {
    const passes = trajectories
      .map((trajectory) => measurePass(trajectory, section, getUsualTravelTimeMs))
      .filter((pass) => pass !== null && pass.observedAtMs >= oldestMs);
    const { level, observedAtMs = nowMs } = ratePasses(passes);
    return {
      routeId: direction.routeId,
      directionId: direction.id,
      stopId: direction.stopIds[stopIndex],
      stopIndex,
      level,
      updatedAt: new Date(observedAtMs).toISOString(),
    };
  });
}

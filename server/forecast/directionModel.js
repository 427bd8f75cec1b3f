import { MINUTE_MS } from '@yau-lok/domain';

import { getTimetableFactor, listLeaders, listRecentTrajectories } from './conditions.js';
import { listPastTrajectories } from './history.js';
import { learnLink, listLinkSpans } from './links.js';
import { findNominalDepartureMs, getScheduledTrips, getStopOffsetsSeconds } from './schedule.js';
import { selectSimilarTrips } from './similarTrips.js';
import { learnTerminus } from './terminus.js';

// Learning scans the whole history, so it is repeated only for a new trip or a new period.
const LEARNING_PERIOD_MS = 10 * MINUTE_MS;
const cacheByDirection = new WeakMap();

function learnFromHistory({ networkIndex, direction, trajectories, nowMs }) {
  const periodEndMs = Math.ceil(nowMs / LEARNING_PERIOD_MS) * LEARNING_PERIOD_MS;
  const cached = cacheByDirection.get(direction);
  if (cached?.trajectories === trajectories && cached.periodEndMs === periodEndMs) return cached;
  const similarTrips = selectSimilarTrips({
    networkIndex,
    direction,
    trajectories,
    nowMs: periodEndMs,
  });
  const links = listLinkSpans(direction).map((span) => learnLink(similarTrips, span));
  const terminus = learnTerminus({ networkIndex, direction, similarTrips });
  cacheByDirection.set(direction, { trajectories, periodEndMs, similarTrips, links, terminus });
  return cacheByDirection.get(direction);
}

function findLastDeparture(networkIndex, direction, trajectories) {
  const timesMs = trajectories.flatMap((trajectory) => trajectory.departedAtMs ?? []);
  const departedAtMs = timesMs.length > 0 ? Math.max(...timesMs) : null;
  return { departedAtMs, nominalMs: findNominalDepartureMs(networkIndex, direction, departedAtMs) };
}

/** Returns a direction's forecast inputs at `nowMs`, from history, timetable and active trips. */
export function buildDirectionModel({
  networkIndex,
  history,
  direction,
  activeTrajectories,
  nowMs,
}) {
  const pastTrajectories = listPastTrajectories(history, direction);
  const { similarTrips, links, terminus } = learnFromHistory({
    networkIndex,
    direction,
    trajectories: pastTrajectories,
    nowMs,
  });
  const recentTrajectories = listRecentTrajectories({
    pastTrajectories,
    activeTrajectories,
    nowMs,
  });
  const stopOffsetsSeconds = getStopOffsetsSeconds(networkIndex, direction, nowMs);
  return {
    networkIndex,
    direction,
    nowMs,
    similarTrips,
    links,
    terminus,
    stopOffsetsSeconds,
    scheduledTrips: getScheduledTrips(networkIndex, direction, nowMs),
    leadersByLink: links.map((link) => listLeaders(recentTrajectories, link, nowMs)),
    timetableFactor: getTimetableFactor({ recentTrajectories, direction, stopOffsetsSeconds }),
    lastDeparture: findLastDeparture(networkIndex, direction, recentTrajectories),
  };
}

import { MINUTE_MS } from '@yau-lok/domain';

import { formatInstant } from './formatInstant.js';
import { rateSection } from './rateSection.js';
import { findPass } from './sectionPass.js';
import { listTrafficSections } from './trafficSections.js';
import { createUsualTravelTime } from './usualTravelTime.js';
import { groupBy } from '../collections.js';
import { countEndedBy, listPastTrajectories } from '../forecast/history.js';
import { toTrajectory } from '../tracking/trajectory.js';
import { isOnDuty } from '../tracking/vehicleState.js';

const MAX_EVIDENCE_AGE_MS = 20 * MINUTE_MS;
const MAX_STANDING_MS = 10 * MINUTE_MS;
const MIN_DRIVEN_METERS = 100;

// A vehicle that has stood for long, or since its tracker was switched on, is parked.
function isInTraffic({ trip, motion }, nowMs) {
  return (
    trip !== null &&
    trip.progressMeters - trip.startMeters >= MIN_DRIVEN_METERS &&
    nowMs - motion.movedAtMs <= MAX_STANDING_MS
  );
}

function buildDirectionTraffic({ networkIndex, history, direction, activeTrips, nowMs }) {
  const oldestMs = nowMs - MAX_EVIDENCE_AGE_MS;
  const pastTrajectories = listPastTrajectories(history, direction);
  const recentIndex = countEndedBy(pastTrajectories, oldestMs);
  const trajectories = [...pastTrajectories.slice(recentIndex), ...activeTrips.map(toTrajectory)];
  const getUsualTravelTimeMs = createUsualTravelTime({ networkIndex, history, direction, nowMs });

  return listTrafficSections(direction).map((section, stopIndex) => {
    const passes = trajectories
      .map((trajectory) => findPass(trajectory, section))
      .filter((pass) => pass !== null && pass.observedAtMs >= oldestMs);
    const rating = rateSection(passes, getUsualTravelTimeMs);
    return {
      routeId: direction.routeId,
      directionId: direction.id,
      stopId: direction.stopIds[stopIndex],
      stopIndex,
      level: rating?.level ?? 'unknown',
      updatedAt: formatInstant(rating?.observedAtMs ?? nowMs),
    };
  });
}

/** Returns one StopTraffic record per stop of each direction. */
export function buildTraffic({ networkIndex, history, vehicleStates, nowMs }) {
  const trips = vehicleStates
    .filter((state) => isOnDuty(networkIndex, state, nowMs) && isInTraffic(state, nowMs))
    .map((state) => state.trip);
  const tripsByDirectionId = groupBy(trips, (trip) => trip.directionId);
  return [...networkIndex.directionsById.values()].flatMap((direction) => {
    const activeTrips = tripsByDirectionId.get(direction.id) ?? [];
    return buildDirectionTraffic({ networkIndex, history, direction, activeTrips, nowMs });
  });
}

import { getDistanceMeters, getPositionAlongLine, SECOND_MS } from '@yau-lok/domain';

import { getRouteDistanceMeters, isPlausibleMove } from './routeDistance.js';

// An online Viterbi search. A candidate is an observation whose cost is the negative
// log-likelihood of the best path to it, relative to the best candidate.
const MAX_CANDIDATES = 6;
const OUTLIER_COST = 5;
const RESTART_COST = 12;
const DECISIVE_COST = 2;
const COST_DECIMALS = 2;

const MISMATCH_METERS_PER_COST = 20;
// The longer the interval between two reports, the more the road can bend between them.
const BEND_METERS_PER_SECOND = 4;
const MIN_RIVAL_METERS = 300;

function getLinePosition({ directionsById }, { directionId, progressMeters }) {
  return getPositionAlongLine(directionsById.get(directionId).line, progressMeters);
}

function getTransitionCost(networkIndex, from, to) {
  const routeMeters = getRouteDistanceMeters(networkIndex, from, to);
  const elapsedMs = to.matchedAtMs - from.matchedAtMs;
  if (!isPlausibleMove(routeMeters, elapsedMs)) return Infinity;
  const straightMeters = getDistanceMeters(
    getLinePosition(networkIndex, from),
    getLinePosition(networkIndex, to)
  );
  const bendMeters = routeMeters > 0 ? (BEND_METERS_PER_SECOND * elapsedMs) / SECOND_MS : 0;
  return Math.abs(routeMeters - straightMeters) / (MISMATCH_METERS_PER_COST + bendMeters);
}

/**
 * Returns the candidates after one report, best first. Each earlier candidate also survives
 * unchanged, on the hypothesis that the report is an outlier.
 */
export function updateCandidates(networkIndex, candidates, observations) {
  const extended = observations.map((observation) => {
    const pathCosts = candidates.map(
      (candidate) => candidate.cost + getTransitionCost(networkIndex, candidate, observation)
    );
    return { ...observation, cost: observation.cost + Math.min(RESTART_COST, ...pathCosts) };
  });
  const unchanged = candidates.map((candidate) => ({
    ...candidate,
    cost: candidate.cost + OUTLIER_COST,
  }));
  const ranked = [...extended, ...unchanged].sort((first, second) => first.cost - second.cost);
  return ranked
    .slice(0, MAX_CANDIDATES)
    .map((candidate) => ({
      ...candidate,
      cost: Number((candidate.cost - ranked[0].cost).toFixed(COST_DECIMALS)),
    }))
    .filter(({ cost }) => cost < RESTART_COST);
}

/** Returns the candidates that the reports so far have not ruled out, best first. */
export function listLikelyCandidates(candidates) {
  return candidates.filter(({ cost }) => cost < DECISIVE_COST);
}

/**
 * Tells whether likely candidates disagree on where the vehicle is. Directions that do not connect
 * are variants of one another: they can tie for a whole trip, so the first of them stands.
 */
export function isAmbiguous(networkIndex, candidates) {
  const [best, ...others] = listLikelyCandidates(candidates);
  return others.some((other) => {
    const distanceMeters = Math.abs(getRouteDistanceMeters(networkIndex, best, other));
    return Number.isFinite(distanceMeters) && distanceMeters > MIN_RIVAL_METERS;
  });
}

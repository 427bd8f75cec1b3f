import { SECOND_MS } from '@yau-lok/domain';

import {
  getRouteDistanceMeters,
  getStraightDistanceMeters,
  isPlausibleMove,
} from './routeDistance.js';

// An online Viterbi search. A candidate is an observation whose cost is the negative
// log-likelihood of the best path to it, relative to the best candidate.
const MAX_CANDIDATES = 12;
const OUTLIER_COST = 5;
const RESTART_COST = 12;
const DECISIVE_COST = 2;
const COST_PRECISION = 100;

const MISMATCH_METERS_PER_COST = 20;
// The longer the interval between two reports, the more the road can bend between them.
const BEND_METERS_PER_SECOND = 4;
// The jitter of a standing vehicle would otherwise add up against the candidate that moves with it.
const JITTER_METERS = 40;
const MIN_AMBIGUOUS_DISTANCE_METERS = 300;

/** Returns the cost of the cheapest path from any of `candidates` to `observation`. */
function getPathCost({ networkIndex, candidates, isMoving }, observation) {
  let pathCost = RESTART_COST;
  for (const candidate of candidates) {
    if (candidate.cost >= pathCost) break;
    const routeMeters = getRouteDistanceMeters(networkIndex, candidate, observation);
    const elapsedMs = observation.matchedAtMs - candidate.matchedAtMs;
    if (!isPlausibleMove(routeMeters, elapsedMs)) continue;
    if (!isMoving && Math.abs(routeMeters) <= JITTER_METERS) return candidate.cost;
    const straightMeters = getStraightDistanceMeters(networkIndex, candidate, observation);
    const bendMeters = routeMeters > 0 ? (BEND_METERS_PER_SECOND * elapsedMs) / SECOND_MS : 0;
    const mismatchCost =
      Math.abs(routeMeters - straightMeters) / (MISMATCH_METERS_PER_COST + bendMeters);
    pathCost = Math.min(pathCost, candidate.cost + mismatchCost);
  }
  return pathCost;
}

function addCost({ directionId, progressMeters, matchedAtMs, cost }, extraCost) {
  // Rounding keeps the stored state short.
  const roundedCost = Math.round((cost + extraCost) * COST_PRECISION) / COST_PRECISION;
  return { directionId, progressMeters, matchedAtMs, cost: roundedCost };
}

/**
 * Returns the candidates after one report, best first. Each earlier candidate also survives
 * unchanged, on the hypothesis that the report is an outlier.
 */
export function updateCandidates({ networkIndex, candidates, observations, isMoving }) {
  const extended = observations.map((observation) =>
    addCost(observation, getPathCost({ networkIndex, candidates, isMoving }, observation))
  );
  const unchanged = candidates.map((candidate) => addCost(candidate, OUTLIER_COST));
  const ranked = [...extended, ...unchanged].sort((first, second) => first.cost - second.cost);
  return ranked
    .slice(0, MAX_CANDIDATES)
    .map((candidate) => addCost(candidate, -ranked[0].cost))
    .filter(({ cost }) => cost < RESTART_COST);
}

/** Returns the candidates that the reports so far have not ruled out, best first. */
export function listLikelyCandidates(candidates) {
  return candidates.filter(({ cost }) => cost < DECISIVE_COST);
}

/**
 * Tells whether candidates disagree on where the vehicle is. Directions that do not connect are
 * stop patterns on the same road. Their costs can tie for a whole trip, so they do not count.
 */
export function isAmbiguous(networkIndex, [best, ...others]) {
  return others.some((other) => {
    const distanceMeters = Math.abs(getRouteDistanceMeters(networkIndex, best, other));
    return Number.isFinite(distanceMeters) && distanceMeters > MIN_AMBIGUOUS_DISTANCE_METERS;
  });
}

import {
  createRouteLine,
  getDistanceMeters,
  getPositionAlongLine,
  listProjections,
} from '@yau-lok/domain';

// A route can pass one position several times, as on the spur to a campus gate. Each pass is a
// candidate, { progressMeters, offsetMeters, cost }, and its cost accumulates the evidence against
// it. One unit of cost is one metre of travel against the route's direction.

const MAX_OFFSET_METERS = 120;
const FREE_OFFSET_METERS = 40;
const COST_PER_OFFSET_METER = 3;
const MAX_HEADING_DIFFERENCE_DEGREES = 60;
const HEADING_PROBES_METERS = [-40, -20, 0, 20, 40];
const WRONG_HEADING_COST = 150;
const MAX_PLAUSIBLE_COST = 100;
const MAX_SPEED_METERS_PER_SECOND = 30;
const POSITION_ERROR_METERS = 150;
const NEIGHBOUR_PROBES_METERS = [-2, 2];
const MAX_TURNING_LOOP_METERS = 200;

const linesByDirection = new WeakMap();

function getLine(direction) {
  if (!linesByDirection.has(direction)) {
    linesByDirection.set(direction, createRouteLine(direction.shape));
  }
  return linesByDirection.get(direction);
}

function isLocalMinimum(line, fix, { progressMeters }) {
  const getOffsetMeters = (probeMeters) =>
    getDistanceMeters(fix, getPositionAlongLine(line, progressMeters + probeMeters));
  return NEIGHBOUR_PROBES_METERS.every(
    (probeMeters) => getOffsetMeters(probeMeters) >= getOffsetMeters(0)
  );
}

// On a bend, position error moves the projection to a segment with another heading.
function matchesHeading(line, fix, { progressMeters }) {
  return HEADING_PROBES_METERS.some((probeMeters) => {
    const { heading } = getPositionAlongLine(line, progressMeters + probeMeters);
    const difference = Math.abs(heading - fix.heading);
    return Math.min(difference, 360 - difference) <= MAX_HEADING_DIFFERENCE_DEGREES;
  });
}

function getFixCost(line, fix, projection) {
  const excessOffsetMeters = Math.max(0, projection.offsetMeters - FREE_OFFSET_METERS);
  const isHeadingWrong = fix.heading !== null && !matchesHeading(line, fix, projection);
  return excessOffsetMeters * COST_PER_OFFSET_METER + (isHeadingWrong ? WRONG_HEADING_COST : 0);
}

/** Returns a candidate for each pass of `direction` near `fix`, in route order. */
export function listCandidates(direction, fix) {
  const line = getLine(direction);
  return listProjections(line, fix, MAX_OFFSET_METERS)
    .filter((projection) => isLocalMinimum(line, fix, projection))
    .map((projection) => ({
      progressMeters: projection.progressMeters,
      offsetMeters: projection.offsetMeters,
      cost: getFixCost(line, fix, projection),
    }));
}

/** Adds the cheapest path from `previousCandidates` to each cost, and drops the unreachable. */
export function linkCandidates(previousCandidates, candidates, elapsedSeconds) {
  const maxTravelMeters = elapsedSeconds * MAX_SPEED_METERS_PER_SECOND + POSITION_ERROR_METERS;
  return candidates
    .map(({ progressMeters, offsetMeters, cost }) => {
      const pathCosts = previousCandidates
        .filter((previous) => Math.abs(progressMeters - previous.progressMeters) <= maxTravelMeters)
        .map((previous) => previous.cost + Math.max(0, previous.progressMeters - progressMeters));
      return { progressMeters, offsetMeters, cost: cost + Math.min(...pathCosts) };
    })
    .filter(({ cost }) => Number.isFinite(cost));
}

function listPlausibleCandidates(candidates) {
  const minCost = Math.min(...candidates.map(({ cost }) => cost));
  return candidates.filter(({ cost }) => cost - minCost <= MAX_PLAUSIBLE_COST);
}

/** Progress never decreases, so it follows the earliest candidate that is still plausible. */
export function getEarliestProgressMeters(candidates) {
  return listPlausibleCandidates(candidates)[0].progressMeters;
}

/** The passes of a turning loop lie metres apart. Selects the latest one that fits the fix. */
export function getLatestLoopProgressMeters(candidates) {
  const earliestMeters = getEarliestProgressMeters(candidates);
  const passes = listPlausibleCandidates(candidates).filter(
    ({ progressMeters }) => progressMeters - earliestMeters <= MAX_TURNING_LOOP_METERS
  );
  const minOffsetMeters = Math.min(...passes.map(({ offsetMeters }) => offsetMeters));
  const maxOffsetMeters = Math.max(minOffsetMeters, FREE_OFFSET_METERS);
  return passes.findLast(({ offsetMeters }) => offsetMeters <= maxOffsetMeters).progressMeters;
}

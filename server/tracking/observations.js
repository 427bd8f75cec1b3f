import { listProjections, MINUTE_MS } from '@yau-lok/domain';

import { STOP_RADIUS_METERS } from './networkIndex.js';

const ROAD_WIDTH_METERS = 20;
const MAX_EXCESS_OFFSET_METERS = 60;
const OPPOSITE_HEADING_COST = 3;
// Vehicles spend more time at a stop than on any other stretch of that length.
const BETWEEN_STOPS_COST = 1;

// Comparing latitudes rules out most segments, and is much cheaper than measuring to them.
function listNearbyProjections({ ruler, segments }, fix, maxOffsetMeters) {
  const [, south, , north] = ruler.bufferPoint([fix.lon, fix.lat], maxOffsetMeters);
  const nearbySegments = segments.filter(
    ({ start, end }) => Math.max(start[1], end[1]) >= south && Math.min(start[1], end[1]) <= north
  );
  return listProjections({ ruler, segments: nearbySegments }, fix, maxOffsetMeters);
}

// A segment next to the nearest one projects onto their shared vertex, which is no separate pass.
function isLocalMinimum({ progressMeters, offsetMeters }, index, projections) {
  return ![projections[index - 1], projections[index + 1]].some(
    (neighbor) =>
      neighbor?.offsetMeters < offsetMeters &&
      Math.abs(neighbor.progressMeters - progressMeters) <= Math.ceil(offsetMeters)
  );
}

function getHeadingCost(reportedHeading, lineHeading) {
  if (reportedHeading === null) return 0;
  const angleRadians = ((reportedHeading - lineHeading) * Math.PI) / 180;
  return (OPPOSITE_HEADING_COST * (1 - Math.cos(angleRadians))) / 2;
}

function getLocationCost({ stopProgressMeters }, progressMeters) {
  const isAtStop = stopProgressMeters.some(
    (stopMeters) => Math.abs(stopMeters - progressMeters) <= STOP_RADIUS_METERS
  );
  return isAtStop ? 0 : BETWEEN_STOPS_COST;
}

/**
 * Returns one { directionId, progressMeters, matchedAtMs, cost } for each pass of the route near
 * `fix`. The cost says how badly that pass explains the fix.
 */
export function listObservations(route, fix, { isMoving, elapsedMs }) {
  const toleranceMeters = Math.max(ROAD_WIDTH_METERS, fix.accuracyMeters);

  function getCost(direction, { progressMeters, offsetMeters, heading }) {
    const locationCost = getLocationCost(direction, progressMeters);
    // The fixes of a standing vehicle repeat one error, so only the time that it stands is evidence.
    if (!isMoving) return locationCost * Math.min(1, elapsedMs / MINUTE_MS);
    return offsetMeters / toleranceMeters + getHeadingCost(fix.heading, heading) + locationCost;
  }

  return route.directions.flatMap((direction) =>
    listNearbyProjections(direction.line, fix, toleranceMeters + MAX_EXCESS_OFFSET_METERS)
      .filter(isLocalMinimum)
      .map((projection) => ({
        directionId: direction.id,
        progressMeters: Math.round(projection.progressMeters),
        matchedAtMs: fix.reportedAtMs,
        cost: getCost(direction, projection),
      }))
  );
}

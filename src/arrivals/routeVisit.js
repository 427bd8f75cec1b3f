import { getDistanceMeters } from '@yau-lok/domain';

import { isVisitBoardable, listDirectionVisits } from './stopVisits';

/** Returns the first boardable campus visit, else the first visit. */
function selectDefaultVisit(visits) {
  return visits.find((visit) => visit.stop.isCampus && isVisitBoardable(visit)) ?? visits[0];
}

/** Prefers a boardable visit among equally near ones, as at a terminus. */
function selectNearestVisit(visits, stop) {
  const getDistance = (visit) => getDistanceMeters(stop, visit.stop);
  return [...visits].sort(
    (first, second) =>
      getDistance(first) - getDistance(second) ||
      Number(isVisitBoardable(second)) - Number(isVisitBoardable(first))
  )[0];
}

/**
 * Returns the visit that a route's screens open at: that of `stopId`, else that of campus. Where
 * `directionId` does not call at `stopId`, it is the opposite kerb or the other campus gate. Both
 * ids are optional, and one that does not belong to `route` is ignored.
 */
export function selectRouteVisit(network, route, { directionId, stopId }) {
  const direction = route.directions.find(({ id }) => id === directionId);
  const visits = (direction ? [direction] : route.directions).flatMap((candidate) =>
    listDirectionVisits(network, candidate)
  );
  const stop = network.stopsById.get(stopId);
  if (!stop?.routeIds.includes(route.id)) return selectDefaultVisit(visits);
  const campusVisits = visits.filter((visit) => stop.isCampus && visit.stop.isCampus);
  return selectNearestVisit(campusVisits.length > 0 ? campusVisits : visits, stop);
}

/** Nothing departs from a direction's last stop, so its default visit replaces that one. */
export function toBoardableVisit(network, visit) {
  if (isVisitBoardable(visit)) return visit;
  return selectDefaultVisit(listDirectionVisits(network, visit.direction));
}

import { isBoardable } from '@yau-lok/domain';

// A visit is one call of a direction at a stop: { key, route, direction, stop, stopIndex }.
// A loop visits its terminus twice, so a stop id alone does not identify a visit.

export function getStopVisit({ routesById, stopsById }, direction, stopIndex) {
  return {
    key: `${direction.id}:${stopIndex}`,
    route: routesById.get(direction.routeId),
    direction,
    stop: stopsById.get(direction.stopIds[stopIndex]),
    stopIndex,
  };
}

export function listDirectionVisits(network, direction) {
  return direction.stopIds.map((_, stopIndex) => getStopVisit(network, direction, stopIndex));
}

export function isVisitBoardable({ direction, stopIndex }) {
  return isBoardable(direction, stopIndex);
}

function filterUnlessEmpty(visits, predicate) {
  return visits.some(predicate) ? visits.filter(predicate) : visits;
}

/**
 * Returns the boardable visits of a stop, or its terminating visits if it has no others.
 * `routeIds` limits them to those routes, unless none of those calls here.
 */
export function listStopVisits(network, stop, routeIds) {
  const visits = network.routes
    .filter((route) => stop.routeIds.includes(route.id))
    .flatMap((route) => route.directions)
    .flatMap((direction) => listDirectionVisits(network, direction))
    .filter((visit) => visit.stop.id === stop.id);
  const listedVisits = filterUnlessEmpty(visits, isVisitBoardable);
  return filterUnlessEmpty(listedVisits, ({ route }) => routeIds?.includes(route.id));
}

/** Whether an Arrival or StopTraffic record belongs to `visit`. */
export function isRecordOfVisit(record, visit) {
  return (
    record.directionId === visit.direction.id &&
    record.stopId === visit.stop.id &&
    record.stopIndex === visit.stopIndex
  );
}

export function getTrafficLevel(trafficRecords, visit) {
  return trafficRecords.find((record) => isRecordOfVisit(record, visit))?.level ?? 'unknown';
}

/** Returns the navigation parameters that Route Map, Stop Detail and Reminder Setup all take. */
export function getVisitParams({ route, direction, stop }) {
  return { routeId: route.id, directionId: direction.id, stopId: stop.id };
}

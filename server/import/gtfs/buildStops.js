import { groupBy, listUnique } from '../../collections.js';

/** Returns the riders' stops that `routes` serve, in the order of stops.txt. */
export function buildStops(stopRows, routes, getTranslations) {
  const childrenByStationId = groupBy(stopRows, (stop) => stop.parent_station);
  const visits = routes
    .flatMap((route) => route.directions)
    .flatMap(({ routeId, stopIds }) => stopIds.map((stopId) => ({ routeId, stopId })));
  const visitsByStopId = groupBy(visits, (visit) => visit.stopId);

  return stopRows
    .filter((stop) => visitsByStopId.has(stop.stop_id))
    .map((stop) => {
      const platforms = childrenByStationId.get(stop.stop_id) ?? [stop];
      return {
        id: stop.stop_id,
        name: stop.stop_name,
        lat: stop.stop_lat,
        lon: stop.stop_lon,
        routeIds: listUnique(visitsByStopId.get(stop.stop_id).map((visit) => visit.routeId)),
        isCampus: [stop, ...platforms].some((row) => row.is_campus),
        platformIds: platforms.map((platform) => platform.stop_id),
        translations: getTranslations(stop, 'stop_name', 'name'),
      };
    });
}

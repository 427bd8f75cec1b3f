import { arrivalsSchema, trafficSchema, vehiclesSchema } from './schemas/live';
import { useLiveFeed } from './useLiveFeed';

export function getStopArrivalsPath(stopId) {
  return `/stops/${encodeURIComponent(stopId)}/arrivals`;
}

function getRoutePath(routeId, resource) {
  return `/routes/${encodeURIComponent(routeId)}/${resource}`;
}

export function useStopArrivals(stopIds) {
  return useLiveFeed(stopIds.map(getStopArrivalsPath), arrivalsSchema);
}

export function useTraffic(routeIds) {
  const paths = routeIds.map((routeId) => getRoutePath(routeId, 'traffic'));
  return useLiveFeed(paths, trafficSchema);
}

/** Arrivals and vehicles fail together, so the banner, the times and the map always agree. */
export function useRouteFeeds(routeId) {
  const arrivals = useLiveFeed([getRoutePath(routeId, 'arrivals')], arrivalsSchema);
  const vehicles = useLiveFeed([getRoutePath(routeId, 'vehicles')], vehiclesSchema);
  const traffic = useTraffic([routeId]);
  const failedFeed = [arrivals, vehicles].find(({ status }) => status === 'unavailable');
  return { arrivals: failedFeed ?? arrivals, vehicles: failedFeed ?? vehicles, traffic };
}

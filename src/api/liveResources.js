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

export function useRouteArrivals(routeId) {
  return useLiveFeed([getRoutePath(routeId, 'arrivals')], arrivalsSchema);
}

export function useVehicles(routeId) {
  return useLiveFeed([getRoutePath(routeId, 'vehicles')], vehiclesSchema);
}

export function useTraffic(routeIds) {
  const paths = routeIds.map((routeId) => getRoutePath(routeId, 'traffic'));
  return useLiveFeed(paths, trafficSchema);
}

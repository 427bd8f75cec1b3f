import { useMemo } from 'react';

import { useNetwork } from './useNetwork';
import { selectRouteVisit } from '../arrivals/routeVisit';

/** Resolves a route screen's parameters to a visit, or to null for an unknown `routeId`. */
export function useRouteVisit({ routeId, directionId, stopId }) {
  const network = useNetwork();
  return useMemo(() => {
    const route = network.routesById.get(routeId);
    return route ? selectRouteVisit(network, route, { directionId, stopId }) : null;
  }, [network, routeId, directionId, stopId]);
}

import { RouteMap } from './RouteMap';
import { UnknownRouteScreen } from '../../components/UnknownRouteScreen';
import { useRouteVisit } from '../../hooks/useRouteVisit';

/** `directionId` and `stopId` are optional, and name where the rider came from. */
export function RouteMapScreen({ route: { params } }) {
  const visit = useRouteVisit(params);
  return visit ? <RouteMap selectedVisit={visit} /> : <UnknownRouteScreen />;
}

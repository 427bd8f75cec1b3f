import { useNavigation } from '@react-navigation/native';

import { RouteChips } from '../../components/RouteChips';

/** Switches route in place, so that Back leaves Route Map in one step. */
export function RouteSwitcher({ route }) {
  const navigation = useNavigation();

  function selectRoute(routeId) {
    if (routeId !== route.id) navigation.setParams({ routeId, directionId: undefined });
  }

  return <RouteChips selectedRouteId={route.id} onSelect={selectRoute} />;
}

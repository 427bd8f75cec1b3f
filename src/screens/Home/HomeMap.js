import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '../../components/Icon';
import { RouteLine } from '../../components/Map/RouteLine';
import { StopMarker } from '../../components/Map/StopMarker';
import { getEnclosingRegion } from '../../components/Map/region';
import { useNetwork } from '../../hooks/useNetwork';
import { favouriteStopsAtom } from '../../state/favourites';
import { RADIUS } from '../../styles/tokens';

function useStarredStops() {
  const { stopsById } = useNetwork();
  const favouriteStops = useAtomValue(favouriteStopsAtom);
  return useMemo(
    () => favouriteStops.map(({ stopId }) => stopsById.get(stopId)).filter(Boolean),
    [favouriteStops, stopsById]
  );
}

/** Frames the favourites, else the campus, else the whole network. */
export function useHomeRegion() {
  const { stops } = useNetwork();
  const starredStops = useStarredStops();
  return useMemo(() => {
    const campusStops = stops.filter((stop) => stop.isCampus);
    return getEnclosingRegion([starredStops, campusStops, stops].find(({ length }) => length > 0));
  }, [starredStops, stops]);
}

export function HomeMap() {
  const { colors } = useTheme();
  const { routesById, directionsById } = useNetwork();
  const starredStops = useStarredStops();
  const starColors = { backgroundColor: colors.alert, borderColor: colors.onVehicle };
  // Routes share roads, so the shortest is drawn last, where no other can hide it.
  const directions = [...directionsById.values()].sort(
    (first, second) => second.stopProgressMeters.at(-1) - first.stopProgressMeters.at(-1)
  );
  return (
    <>
      {directions.map((direction) => (
        <RouteLine
          key={direction.id}
          route={routesById.get(direction.routeId)}
          direction={direction}
        />
      ))}
      {starredStops.map((stop) => (
        <StopMarker key={stop.id} stop={stop}>
          <View style={[styles.star, starColors]}>
            <Icon name="star" size={18} color="onAlert" />
          </View>
        </StopMarker>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  star: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});

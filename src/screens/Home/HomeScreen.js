import { useAtomValue } from 'jotai';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FavouritesPanel } from './FavouritesPanel';
import { HomeMap, useHomeRegion } from './HomeMap';
import { SearchBar } from './SearchBar';
import { MapScreen } from '../../components/Map/MapScreen';
import { RouteChips } from '../../components/RouteChips';
import { isScreenReaderOnAtom } from '../../state/device';
import { COMPACT_WINDOW_HEIGHT, MAP_OVERLAY_SHADOW, RADIUS } from '../../styles/tokens';

const MAP_HEIGHT_RATIO = 0.33;

export function HomeScreen({ navigation }) {
  const { colors } = useTheme();
  const region = useHomeRegion();
  const isScreenReaderOn = useAtomValue(isScreenReaderOnAtom);
  // A short window cannot show both the map and a whole favourite.
  const isWindowShort = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <MapScreen
      header={
        <>
          <SearchBar />
          <RouteChips onSelect={(routeId) => navigation.navigate('RouteMap', { routeId })} />
        </>
      }
      region={region}
      mapContent={<HomeMap />}
      mapHeightRatio={MAP_HEIGHT_RATIO}
      isPanelExpanded={isScreenReaderOn || isWindowShort}>
      <View style={[styles.panel, { backgroundColor: colors.background }]}>
        <FavouritesPanel />
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    boxShadow: MAP_OVERLAY_SHADOW,
    overflow: 'hidden',
  },
});

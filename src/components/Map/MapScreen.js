import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapCanvas } from './MapCanvas';
import { MapUnavailable } from './MapUnavailable';
import { useAdapters } from '../../hooks/useRuntime';

const MIN_VISIBLE_MAP_HEIGHT = 104;

/**
 * A full-bleed map of `region` with `mapContent`, under a floating `header` and a panel, which is
 * `children`. The panel starts at `mapHeightRatio` of the window, or at the header when it is
 * expanded or there is no map.
 */
export function MapScreen({
  header,
  region,
  mapContent,
  mapHeightRatio,
  isPanelExpanded,
  onHeaderHeightChange,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isMapAvailable = useAdapters().map.isAvailable();
  const [headerHeight, setHeaderHeight] = useState(0);
  const mapHeight = Math.round(
    Math.max(windowHeight * mapHeightRatio, headerHeight + MIN_VISIBLE_MAP_HEIGHT)
  );

  function measureHeader({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.height === 0) return;
    setHeaderHeight(layout.height);
    onHeaderHeightChange?.(layout.height);
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isMapAvailable && (
        <MapCanvas
          region={region}
          height={mapHeight}
          paddingTop={headerHeight}
          isCovered={isPanelExpanded}>
          {mapContent}
        </MapCanvas>
      )}
      <View style={[styles.overlay, isMapAvailable && !isPanelExpanded && { height: mapHeight }]}>
        <View
          testID="map-header"
          style={[styles.overlay, { paddingTop: insets.top }]}
          onLayout={measureHeader}>
          {header}
        </View>
        {!isMapAvailable && <MapUnavailable />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { pointerEvents: 'box-none' },
});

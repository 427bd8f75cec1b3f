import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { LocationButton } from './LocationButton';
import { getEnclosingRegion } from './region';
import { useLocationPermission } from './useLocationPermission';
import { useAdapters } from '../../hooks/useRuntime';
import { isReduceMotionOnAtom } from '../../state/device';
import { RADIUS, SPACING } from '../../styles/tokens';

// The map continues behind the panel's handle and rounded corners.
const PANEL_OVERLAP = 2 * RADIUS.panel;

export function MapCanvas({ region, height, paddingTop, isCovered, children }) {
  const { MapView } = useAdapters().map;
  const { colors } = useTheme();
  const isScreenFocused = useIsFocused();
  const isReduceMotionOn = useAtomValue(isReduceMotionOnAtom);
  // On iOS, showing the rider's location would prompt for a permission that is not yet granted.
  const isLocationGranted = useLocationPermission() === 'granted';
  // The location button overrides `region` until the screen passes another one.
  const [override, setOverride] = useState(null);
  const showPosition = (position) =>
    setOverride({ replacedRegion: region, region: getEnclosingRegion([position]) });

  return (
    <View
      aria-hidden={isCovered}
      style={[
        styles.canvas,
        { height: height + PANEL_OVERLAP, backgroundColor: colors.mapLand },
        isCovered && styles.covered,
      ]}>
      <MapView
        region={override?.replacedRegion === region ? override.region : region}
        padding={{ top: paddingTop, bottom: PANEL_OVERLAP }}
        isAnimated={!isReduceMotionOn}
        isScreenFocused={isScreenFocused}
        showsUserLocation={isLocationGranted}>
        {children}
      </MapView>
      {isLocationGranted && <LocationButton style={styles.button} onLocate={showPosition} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0, right: 0 },
  covered: { pointerEvents: 'none' },
  button: { position: 'absolute', right: SPACING.lg, bottom: PANEL_OVERLAP + SPACING.lg },
});

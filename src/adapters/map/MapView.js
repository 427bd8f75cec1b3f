import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView from 'react-native-maps';
import { useTheme } from 'react-native-paper';

import { createGoogleMapStyle } from './googleMapStyle';

const CAMERA_ANIMATION_MS = 300;

function getMutedMapProps(colors) {
  return Platform.select({
    ios: { mapType: 'mutedStandard', showsPointsOfInterests: false },
    android: { customMapStyle: createGoogleMapStyle(colors) },
  });
}

function ThemedMapView({ theme, region, padding, isAnimated, showsUserLocation, children }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    // Waits a frame, so that the native map has its padding before it fits the region.
    const frameId = requestAnimationFrame(() =>
      mapRef.current?.animateToRegion(region, isAnimated ? CAMERA_ANIMATION_MS : 0)
    );
    return () => cancelAnimationFrame(frameId);
  }, [isReady, region, padding.top, isAnimated]);

  return (
    <NativeMapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapPadding={isReady ? { left: 0, right: 0, ...padding } : undefined}
      userInterfaceStyle={theme.dark ? 'dark' : 'light'}
      {...getMutedMapProps(theme.colors)}
      showsUserLocation={showsUserLocation}
      // Heading glyphs rotate inside their markers, so north has to stay up.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}>
      {children}
    </NativeMapView>
  );
}

/** Fits each new `region` inside `padding`, which is { top, bottom }. */
export function MapView(props) {
  const theme = useTheme();
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <ThemedMapView key={theme.dark} theme={theme} {...props} />;
}

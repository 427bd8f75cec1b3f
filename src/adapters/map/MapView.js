import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createGoogleMapStyle } from './googleMapStyle';

const CAMERA_ANIMATION_MS = 300;

function getMutedMapProps(colors) {
  return Platform.select({
    ios: { mapType: 'mutedStandard', showsPointsOfInterests: false },
    android: { customMapStyle: createGoogleMapStyle(colors) },
  });
}

// Apple Maps takes the padding as layout margins, to which UIKit adds the safe area.
function getMapPadding({ top, bottom }, insets) {
  const systemTopPadding = Platform.OS === 'ios' ? insets.top : 0;
  return { top: Math.max(0, top - systemTopPadding), bottom, left: 0, right: 0 };
}

function ThemedMapView({
  theme,
  region,
  padding,
  isAnimated,
  isScreenFocused,
  showsUserLocation,
  children,
}) {
  const insets = useSafeAreaInsets();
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

  // Android detaches a covered screen. A map that is detached before it is ready, as when a
  // notification launches the app, never draws its lines and markers.
  if (!isScreenFocused && !isReady) return null;
  return (
    <NativeMapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapPadding={isReady ? getMapPadding(padding, insets) : undefined}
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

/** Starts at the top of the window. Fits each new `region` inside `padding`: { top, bottom }. */
export function MapView(props) {
  const theme = useTheme();
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <ThemedMapView key={theme.dark} theme={theme} {...props} />;
}

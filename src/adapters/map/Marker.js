import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker as NativeMarker } from 'react-native-maps';

// Apple Maps ignores `anchor` and centres every marker.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_PAINT_TIMEOUT_MS = 500;

/** Centres `children` on `position`, in a box whose `size` is { width, height }. */
export function Marker({ position, size, label, zIndex, onPress, children }) {
  const markerRef = useRef(null);
  const [isPainted, setIsPainted] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsPainted(true), FIRST_PAINT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  // Android shows a bitmap of the children. `tracksViewChanges` redraws it many times a second
  // and misses a change that causes no layout, such as a rotation.
  useEffect(() => {
    if (isPainted && Platform.OS === 'android') markerRef.current.redraw();
  }, [isPainted, children]);

  return (
    <NativeMarker
      ref={markerRef}
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={label}
      // Neither native map passes `accessibilityLabel` on. Screen readers read the title.
      title={label}
      tracksViewChanges={!isPainted}
      onPress={onPress}>
      <View collapsable={false} style={[styles.box, size]}>
        {children}
      </View>
    </NativeMarker>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});

import { useMemo } from 'react';
import { Polyline as NativePolyline } from 'react-native-maps';

/** `shape` is a list of [lat, lon]. */
export function Polyline({ shape, color, width, zIndex }) {
  const coordinates = useMemo(
    () => shape.map(([latitude, longitude]) => ({ latitude, longitude })),
    [shape]
  );
  return (
    <NativePolyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
}

import { jest } from '@jest/globals';
import { Pressable, View } from 'react-native';

/** Plain views that keep the map's props. Each is a mock function, so a test can count renders. */
export function createFakeMap({ isMapAvailable = true } = {}) {
  return {
    isAvailable: () => isMapAvailable,
    MapView: jest.fn((props) => <View testID="map" {...props} />),
    Polyline: jest.fn((props) => <View testID="map-line" {...props} />),
    Marker: jest.fn(({ label, ...props }) => (
      <Pressable testID="map-marker" aria-label={label} {...props} />
    )),
  };
}

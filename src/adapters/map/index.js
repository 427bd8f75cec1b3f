import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { MapView } from './MapView';
import { Marker } from './Marker';
import { Polyline } from './Polyline';

export const map = {
  /** Android crashes when a map mounts in a build without a Google Maps key. */
  isAvailable() {
    return Platform.OS !== 'android' || Boolean(Constants.expoConfig.extra.hasGoogleMapsKey);
  },
  MapView,
  Marker,
  Polyline,
};

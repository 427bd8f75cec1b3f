import { MapView } from './MapView.js';
import { Marker } from './Marker.js';
import { Polyline } from './Polyline.js';

/** A schematic map. Set "map" to "unavailable" in sessionStorage for a build without a map. */
export const map = {
  isAvailable: () => sessionStorage.getItem('map') !== 'unavailable',
  MapView,
  Marker,
  Polyline,
};

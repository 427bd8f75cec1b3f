import { createContext } from 'react';

// A camera draws the position { lat, lon } at the point { x, y }, with `scale` points per degree
// of latitude.
export const CameraContext = createContext(null);

const MIN_SCALE = 1000;
const MAX_SCALE = 200_000;

function getLongitudeRatio(lat) {
  return Math.cos((lat * Math.PI) / 180);
}

export function fitCamera(region, { width, height }, padding) {
  const visibleHeight = height - padding.top - padding.bottom;
  return {
    lat: region.latitude,
    lon: region.longitude,
    x: width / 2,
    y: padding.top + visibleHeight / 2,
    scale: Math.min(
      visibleHeight / region.latitudeDelta,
      width / (region.longitudeDelta * getLongitudeRatio(region.latitude))
    ),
  };
}

export function panCamera(camera, deltaX, deltaY) {
  return { ...camera, x: camera.x + deltaX, y: camera.y + deltaY };
}

/** Zooms by `factor`, and keeps the position under `point` there. */
export function zoomCamera(camera, factor, point) {
  const scale = Math.min(Math.max(camera.scale * factor, MIN_SCALE), MAX_SCALE);
  const ratio = scale / camera.scale;
  return {
    ...camera,
    scale,
    x: point.x + (camera.x - point.x) * ratio,
    y: point.y + (camera.y - point.y) * ratio,
  };
}

export function projectPosition(camera, { lat, lon }) {
  return {
    x: camera.x + (lon - camera.lon) * camera.scale * getLongitudeRatio(camera.lat),
    y: camera.y - (lat - camera.lat) * camera.scale,
  };
}

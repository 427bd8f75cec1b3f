import CheapRuler from 'cheap-ruler';

import { countAtMost } from './binarySearch.js';

// A position is { lat, lon }. A shape point is [lat, lon]. cheap-ruler takes [lon, lat].
function toRulerPoint({ lat, lon }) {
  return [lon, lat];
}

function normalizeHeading(bearingDegrees) {
  return Math.round(bearingDegrees + 360) % 360;
}

export function getDistanceMeters(from, to) {
  return new CheapRuler(from.lat, 'meters').distance(toRulerPoint(from), toRulerPoint(to));
}

/** Returns the compass heading between two positions, as an integer from 0 to 359. */
export function getHeading(from, to) {
  const ruler = new CheapRuler(from.lat, 'meters');
  return normalizeHeading(ruler.bearing(toRulerPoint(from), toRulerPoint(to)));
}

/** Measures a shape of two or more points once, for the line functions below. */
export function createRouteLine(shape) {
  const ruler = new CheapRuler(shape[0][0], 'meters');
  const points = shape.map(([lat, lon]) => [lon, lat]);
  const segments = [];
  let startMeters = 0;
  for (let index = 1; index < points.length; index++) {
    const [start, end] = [points[index - 1], points[index]];
    const lengthMeters = ruler.distance(start, end);
    const heading = normalizeHeading(ruler.bearing(start, end));
    segments.push({ start, end, startMeters, lengthMeters, heading });
    startMeters += lengthMeters;
  }
  return { ruler, segments, lengthMeters: startMeters };
}

/**
 * Returns the nearest point of each segment within `maxOffsetMeters` of `position`, in line order,
 * as { progressMeters, offsetMeters, heading }. A line can pass one position several times, as on
 * an out-and-back spur, so the caller chooses among them.
 */
export function listProjections({ ruler, segments }, position, maxOffsetMeters = Infinity) {
  const point = toRulerPoint(position);
  const projections = [];
  for (const { start, end, startMeters, lengthMeters, heading } of segments) {
    const offsetMeters = ruler.pointToSegmentDistance(point, start, end);
    if (offsetMeters > maxOffsetMeters) continue;
    const { t: fraction } = ruler.pointOnLine([start, end], point);
    const progressMeters = startMeters + fraction * lengthMeters;
    projections.push({ progressMeters, offsetMeters, heading });
  }
  return projections;
}

/** Returns { lat, lon, heading } at `progressMeters` along the line, clamped to its ends. */
export function getPositionAlongLine({ ruler, segments }, progressMeters) {
  const startedCount = countAtMost(segments, (segment) => segment.startMeters, progressMeters);
  const { start, end, startMeters, heading } = segments[Math.max(0, startedCount - 1)];
  const [lon, lat] = ruler.along([start, end], progressMeters - startMeters);
  return { lat, lon, heading };
}

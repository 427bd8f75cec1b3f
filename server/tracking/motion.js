import { getDistanceMeters, getHeading } from '@yau-lok/domain';

const MIN_MOVE_METERS = 20;
// Two fixes of a standing vehicle are seldom further apart than this many accuracy radii.
const NOISE_RADII = 2.5;

/**
 * Returns where and when the vehicle last moved, with its heading, as { lat, lon, heading,
 * movedAtMs }. It returns `motion` itself while the vehicle stands, which holds the heading.
 */
export function updateMotion(motion, fix) {
  const { lat, lon, heading, accuracyMeters, reportedAtMs } = fix;
  if (motion === null) return { lat, lon, heading, movedAtMs: reportedAtMs };
  const minMoveMeters = Math.max(MIN_MOVE_METERS, NOISE_RADII * accuracyMeters);
  if (getDistanceMeters(motion, fix) < minMoveMeters) return motion;
  return { lat, lon, heading: heading ?? getHeading(motion, fix), movedAtMs: reportedAtMs };
}

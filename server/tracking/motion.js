import { getDistanceMeters, getHeading } from '@yau-lok/domain';

const MIN_MOVE_METERS = 20;

/**
 * Returns the last fix at which the vehicle had moved by more than GPS error, as { lat, lon,
 * accuracyMeters, heading, movedAtMs }. That is `motion` itself while the vehicle stands, which
 * holds the heading.
 */
export function updateMotion(motion, fix) {
  const { lat, lon, accuracyMeters, heading, reportedAtMs: movedAtMs } = fix;
  if (motion === null) return { lat, lon, accuracyMeters, heading, movedAtMs };
  const minMoveMeters = MIN_MOVE_METERS + motion.accuracyMeters + accuracyMeters;
  if (getDistanceMeters(motion, fix) < minMoveMeters) return motion;
  return { lat, lon, accuracyMeters, heading: heading ?? getHeading(motion, fix), movedAtMs };
}

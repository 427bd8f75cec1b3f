import { getDistanceMeters } from '@yau-lok/domain';

export const ALERT_DISTANCE_METERS = 150;
export const AT_STOP_RADIUS_METERS = 75;
const STOP_REACHED_METERS = 30;

/**
 * Returns { direction, boardIndex, alertIndex, alightIndex } for a get-off reminder or draft, or
 * null unless the direction serves `alightStopId` after `boardStopId`. Where a loop repeats a
 * stop, the ride is the shortest one to the first such call at `alightStopId`.
 */
export function getRide(network, { directionId, boardStopId, alightStopId, stopsBefore }) {
  const direction = network.directionsById.get(directionId);
  if (!direction?.stopIds.includes(boardStopId)) return null;
  const { stopIds } = direction;
  const alightIndex = stopIds.indexOf(alightStopId, stopIds.indexOf(boardStopId) + 1);
  if (alightIndex === -1) return null;
  const boardIndex = stopIds.lastIndexOf(boardStopId, alightIndex - 1);
  const alertIndex = Math.max(boardIndex, alightIndex - stopsBefore);
  return { direction, boardIndex, alertIndex, alightIndex };
}

export function getRideStop(network, ride, stopIndex) {
  return network.stopsById.get(ride.direction.stopIds[stopIndex]);
}

/** Whether `position` is near the alert stop or the alighting stop, in a straight line. */
export function isWithinAlertRadius(network, ride, position) {
  return [ride.alertIndex, ride.alightIndex].some(
    (stopIndex) =>
      getDistanceMeters(position, getRideStop(network, ride, stopIndex)) <= ALERT_DISTANCE_METERS
  );
}

/** Whether the first alert comes while the rider is still at the boarding stop. */
export function isAlertImmediate(network, ride) {
  return isWithinAlertRadius(network, ride, getRideStop(network, ride, ride.boardIndex));
}

/** Counts stops and distance along the route. Without a `match`, it counts the whole ride. */
export function getRideProgress({ direction, boardIndex, alightIndex }, match) {
  const { stopProgressMeters } = direction;
  const boardMeters = stopProgressMeters[boardIndex];
  const alightMeters = stopProgressMeters[alightIndex];
  const progressMeters = Math.min(Math.max(match?.progressMeters ?? 0, boardMeters), alightMeters);
  const nextStopIndex = stopProgressMeters.findIndex(
    (stopMeters, stopIndex) =>
      stopIndex === alightIndex ||
      (stopIndex > boardIndex && stopMeters - progressMeters > STOP_REACHED_METERS)
  );
  return {
    hasDeparted: progressMeters - boardMeters > AT_STOP_RADIUS_METERS,
    nextStopIndex,
    remainingStopCount: alightIndex - nextStopIndex + 1,
    remainingMeters: alightMeters - progressMeters,
    completedFraction: (progressMeters - boardMeters) / Math.max(alightMeters - boardMeters, 1),
  };
}

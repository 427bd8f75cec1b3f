import { getDistanceMeters, getPositionAlongLine, SECOND_MS } from '@yau-lok/domain';

const MAX_SPEED_METERS_PER_SECOND = 30;
/** How far GPS error alone can move a match along the line between two reports. */
const MAX_NOISE_METERS = 100;

/** Returns where the next direction starts, measured along `direction` and past its end. */
export function getNextLineStartMeters({ line, transferMeters }) {
  return line.lengthMeters + transferMeters;
}

/**
 * Returns the shortest signed distance along the route between two { directionId, progressMeters },
 * across a terminus if that is shorter. It is Infinity if the directions do not connect.
 */
export function getRouteDistanceMeters({ directionsById }, from, to) {
  const fromDirection = directionsById.get(from.directionId);
  const toDirection = directionsById.get(to.directionId);
  const differenceMeters = to.progressMeters - from.progressMeters;
  const distancesMeters = [
    fromDirection === toDirection ? differenceMeters : Infinity,
    fromDirection.nextDirectionId === toDirection.id
      ? differenceMeters + getNextLineStartMeters(fromDirection)
      : Infinity,
    toDirection.nextDirectionId === fromDirection.id
      ? differenceMeters - getNextLineStartMeters(toDirection)
      : Infinity,
  ];
  return distancesMeters.reduce((shortest, distance) =>
    Math.abs(distance) < Math.abs(shortest) ? distance : shortest
  );
}

export function getStraightDistanceMeters({ directionsById }, from, to) {
  const getPosition = ({ directionId, progressMeters }) =>
    getPositionAlongLine(directionsById.get(directionId).line, progressMeters);
  return getDistanceMeters(getPosition(from), getPosition(to));
}

export function isPlausibleMove(distanceMeters, elapsedMs) {
  const maxDrivenMeters = (MAX_SPEED_METERS_PER_SECOND * elapsedMs) / SECOND_MS;
  return (
    distanceMeters >= -MAX_NOISE_METERS && distanceMeters <= maxDrivenMeters + MAX_NOISE_METERS
  );
}

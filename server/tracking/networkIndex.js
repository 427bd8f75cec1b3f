import { createRouteLine, getDistanceMeters, getPositionAlongLine } from '@yau-lok/domain';
import { hash } from 'node:crypto';

import { indexBy } from '../collections.js';

/** A vehicle is at a stop from this far before it until this far past it, along the line. */
export const STOP_RADIUS_METERS = 30;
const MAX_TRANSFER_METERS = 1000;
const DIGEST_LENGTH = 12;

function computeDigest(value) {
  return hash('sha256', JSON.stringify(value)).slice(0, DIGEST_LENGTH);
}

function measureDirection(direction) {
  const { id, shape, stopProgressMeters } = direction;
  return {
    ...direction,
    line: createRouteLine(shape),
    // Progress values mean nothing on another shape, so each trip names its line.
    lineId: computeDigest([id, shape]),
    departureMeters: stopProgressMeters[0] + STOP_RADIUS_METERS,
    arrivalMeters: stopProgressMeters.at(-1) - STOP_RADIUS_METERS,
  };
}

// `transferMeters` is the distance from the end of a line to the start of the next one. It is
// negative for a loop whose shape runs past its terminus and overlaps itself.
function closeLoop({ id, line, stopProgressMeters }) {
  const [firstMeters, lastMeters] = [stopProgressMeters[0], stopProgressMeters.at(-1)];
  const gapMeters = getDistanceMeters(
    getPositionAlongLine(line, lastMeters),
    getPositionAlongLine(line, firstMeters)
  );
  const lapMeters = lastMeters - firstMeters + gapMeters;
  return { nextDirectionId: id, transferMeters: lapMeters - line.lengthMeters };
}

/** Finds the direction that starts nearest to the end of `direction`. A loop follows itself. */
function findContinuation(direction, routeDirections) {
  if (direction.stopIds[0] === direction.stopIds.at(-1)) return closeLoop(direction);
  const end = getPositionAlongLine(direction.line, direction.line.lengthMeters);
  const [nearest] = [direction, ...routeDirections]
    .map(({ id, line }) => ({
      nextDirectionId: id,
      transferMeters: getDistanceMeters(end, getPositionAlongLine(line, 0)),
    }))
    .filter(({ transferMeters }) => transferMeters <= MAX_TRANSFER_METERS)
    .sort((first, second) => first.transferMeters - second.transferMeters);
  return nearest ?? { nextDirectionId: null, transferMeters: 0 };
}

/** Returns the other directions of the route that have the same first stop. */
function listSiblingIds({ id, stopIds }, routeDirections) {
  return routeDirections
    .filter((other) => other.id !== id && other.stopIds[0] === stopIds[0])
    .map((other) => other.id);
}

function indexRoute(route) {
  const directions = route.directions.map(measureDirection);
  return {
    ...route,
    // A vehicle is matched afresh when an import moves a line or a stop of its route.
    geometryId: computeDigest(
      directions.map(({ lineId, stopProgressMeters }) => [lineId, stopProgressMeters])
    ),
    directions: directions.map((direction) => ({
      ...direction,
      ...findContinuation(direction, directions),
      siblingIds: listSiblingIds(direction, directions),
    })),
  };
}

/** Measures every line once, for matching and forecasting. */
export function indexNetwork(network) {
  const routes = network.routes.map(indexRoute);
  const directions = routes.flatMap((route) => route.directions);
  return {
    routesById: indexBy(routes, ({ id }) => id),
    directionsById: indexBy(directions, ({ id }) => id),
    stopsById: indexBy(network.stops, ({ id }) => id),
    timetables: network.timetables,
  };
}

/** Returns the index of the first stop that a vehicle at `progressMeters` has not yet left. */
export function getNextStopIndex({ stopProgressMeters }, progressMeters) {
  const stopIndex = stopProgressMeters.findIndex(
    (stopMeters) => progressMeters <= stopMeters + STOP_RADIUS_METERS
  );
  return stopIndex === -1 ? stopProgressMeters.length - 1 : stopIndex;
}

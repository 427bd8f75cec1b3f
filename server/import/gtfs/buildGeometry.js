import { createRouteLine, getDistanceMeters, getPositionAlongLine } from '@yau-lok/domain';

import { interpolateLinearly } from './interpolate.js';
import { locateStops } from './locateStops.js';
import { assertNoProblems, createProblem } from '../ImportError.js';

const MAX_STOP_OFFSET_METERS = 500;
// `weight` is the penalty per metre between a stop's candidate progress and its expected progress.
// Times mislead on a trip that covers part of its shape, so they only choose between close passes.
const DISTANCE_HINT = { weight: 0.25, maxPenaltyMeters: Infinity };
const TIME_HINT = { weight: 0.01, maxPenaltyMeters: 15 };

/** Returns a trip's { shape, stopProgressMeters }. Without a shape, straight lines join its stops. */
export function buildGeometry(trip) {
  const positions = trip.stopTimes.map(getPlatformPosition);
  const hasShape = trip.shapePoints.length > 0;
  const shape = hasShape
    ? trip.shapePoints.map((point) => [point.shape_pt_lat, point.shape_pt_lon])
    : positions.map(({ lat, lon }) => [lat, lon]);
  const line = createRouteLine(shape);
  const progressMeters = hasShape
    ? locateStops(line, positions, createPenaltyFunction(trip, line))
    : listPointProgressMeters(line);
  assertNoProblems(listOffsetProblems(trip, line, progressMeters));
  // Rounding down keeps the last stop within the line's length.
  return { shape, stopProgressMeters: progressMeters.map(Math.floor) };
}

function getPlatformPosition({ platform }) {
  return { lat: platform.stop_lat, lon: platform.stop_lon };
}

// A reversed shape or a mistyped coordinate would otherwise give wrong estimates with no error.
function listOffsetProblems(trip, line, progressMeters) {
  return trip.stopTimes.flatMap((stopTime, stopIndex) => {
    const linePosition = getPositionAlongLine(line, progressMeters[stopIndex]);
    const offsetMeters = Math.round(getDistanceMeters(getPlatformPosition(stopTime), linePosition));
    if (offsetMeters <= MAX_STOP_OFFSET_METERS) return [];
    const cause = `is ${offsetMeters} m from shape ${trip.shape_id} at this point of the trip. Check the stop's position and the shape's direction.`;
    return createProblem(stopTime, 'stop_id', cause);
  });
}

function listPointProgressMeters({ segments, lengthMeters }) {
  return [...segments.map(({ startMeters }) => startMeters), lengthMeters];
}

function createPenaltyFunction(trip, line) {
  const hasDistances = [...trip.shapePoints, ...trip.stopTimes].every(
    (row) => row.shape_dist_traveled !== undefined
  );
  const [expectedMeters, { weight, maxPenaltyMeters }] = hasDistances
    ? [estimateProgressFromDistances(trip, line), DISTANCE_HINT]
    : [estimateProgressFromTimes(trip, line), TIME_HINT];
  return (stopIndex, progressMeters) => {
    const errorMeters = Math.abs(progressMeters - (expectedMeters[stopIndex] ?? progressMeters));
    return Math.min(weight * errorMeters, maxPenaltyMeters);
  };
}

// shape_dist_traveled has no fixed unit, so the shape's own values convert it to metres.
function estimateProgressFromDistances({ shapePoints, stopTimes }, line) {
  const points = listPointProgressMeters(line).map((progressMeters, index) => [
    shapePoints[index].shape_dist_traveled,
    progressMeters,
  ]);
  return stopTimes.map((stopTime) => interpolateLinearly(points, stopTime.shape_dist_traveled));
}

// Assumes a constant speed. A stop without a time has no estimate.
function estimateProgressFromTimes({ stopTimes }, { lengthMeters }) {
  const points = [
    [stopTimes[0].departure_time, 0],
    [stopTimes.at(-1).arrival_time, lengthMeters],
  ];
  return stopTimes.map(({ arrival_time: seconds }) =>
    seconds === undefined ? null : interpolateLinearly(points, seconds)
  );
}

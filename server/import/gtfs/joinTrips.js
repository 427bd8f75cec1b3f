import { groupBy, indexBy } from '../../collections.js';
import { assertNoProblems, createProblem, ImportError } from '../ImportError.js';

const REQUIRED_STOP_COLUMNS = ['stop_name', 'stop_lat', 'stop_lon'];

function groupInOrder(rows, idColumn, orderColumn) {
  const sortedRows = rows.toSorted((first, second) => first[orderColumn] - second[orderColumn]);
  return groupBy(sortedRows, (row) => row[idColumn]);
}

/**
 * Returns each row of trips.txt with its `stopTimes`, `frequencies` and `shapePoints` in order.
 * A stop time has its `platform`, and the `stop` that riders see: the parent station, if any.
 * It has both of its times or neither.
 */
export function joinTrips(tables) {
  const stopsById = indexBy(tables.stops, (stop) => stop.stop_id);
  const stopTimesByTripId = groupInOrder(tables.stop_times, 'trip_id', 'stop_sequence');
  const frequenciesByTripId = groupInOrder(tables.frequencies, 'trip_id', 'start_time');
  const pointsByShapeId = groupInOrder(tables.shapes, 'shape_id', 'shape_pt_sequence');

  return tables.trips.map((trip) => {
    const stopTimes = stopTimesByTripId.get(trip.trip_id) ?? [];
    const shapePoints = pointsByShapeId.get(trip.shape_id) ?? [];
    if (stopTimes.length < 2) {
      throw new ImportError([
        createProblem(trip, 'trip_id', 'has fewer than 2 rows in stop_times.txt'),
      ]);
    }
    if (shapePoints.length === 1) {
      throw new ImportError([createProblem(shapePoints[0], 'shape_id', 'has only 1 point')]);
    }
    return {
      ...trip,
      stopTimes: stopTimes.map((stopTime) => joinStop(stopTime, stopsById)),
      frequencies: frequenciesByTripId.get(trip.trip_id) ?? [],
      shapePoints,
    };
  });
}

function joinStop(stopTime, stopsById) {
  const platform = stopsById.get(stopTime.stop_id);
  const stop = stopsById.get(platform.parent_station) ?? platform;
  assertStopIsComplete(platform);
  assertStopIsComplete(stop);
  return {
    ...stopTime,
    arrival_time: stopTime.arrival_time ?? stopTime.departure_time,
    departure_time: stopTime.departure_time ?? stopTime.arrival_time,
    platform,
    stop,
  };
}

function assertStopIsComplete(stop) {
  const emptyColumns = REQUIRED_STOP_COLUMNS.filter((column) => stop[column] === undefined);
  assertNoProblems(emptyColumns.map((column) => createProblem(stop, column, 'is empty')));
}

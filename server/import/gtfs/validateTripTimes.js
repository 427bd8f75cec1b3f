import { assertNoProblems, createProblem } from '../ImportError.js';

/** Throws an ImportError unless a joined trip's stop times and headway bands are chronological. */
export function validateTripTimes({ stopTimes, frequencies }) {
  const timedStopTimes = stopTimes.filter(hasTime);
  assertNoProblems([
    ...[stopTimes[0], stopTimes.at(-1)]
      .filter((row) => !hasTime(row))
      .map((row) =>
        createProblem(row, 'arrival_time', 'is empty at the first or last stop of a trip')
      ),
    ...timedStopTimes
      .filter((row) => row.departure_time < row.arrival_time)
      .map((row) => createProblem(row, 'departure_time', 'is before arrival_time')),
    ...listOverlapProblems(timedStopTimes, 'arrival_time', 'departure_time'),
    ...listOverlapProblems(frequencies, 'start_time', 'end_time'),
  ]);
}

export function hasTime(stopTime) {
  return stopTime.arrival_time !== undefined;
}

function listOverlapProblems(rows, startColumn, endColumn) {
  return rows.slice(1).flatMap((row, previousIndex) => {
    const previous = rows[previousIndex];
    if (row[startColumn] >= previous[endColumn]) return [];
    return createProblem(
      row,
      startColumn,
      `is before the ${endColumn} of row ${previous.source.rowNumber}`
    );
  });
}

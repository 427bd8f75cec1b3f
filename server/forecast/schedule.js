import { getCampusDate, listScheduledTrips, SECOND_MS } from '@yau-lok/domain';

// Expanding a timetable costs more than a forecast, and its result changes once a day.
const cacheByDirection = new WeakMap();

/** A memoised `listScheduledTrips`, for a direction of a network index. Do not mutate the result. */
export function getScheduledTrips({ timetables }, direction, nowMs) {
  const date = getCampusDate(timetables, nowMs);
  if (cacheByDirection.get(direction)?.date !== date) {
    const trips = listScheduledTrips(timetables, direction.id, nowMs).sort(
      (first, second) => first.departureMs - second.departureMs
    );
    cacheByDirection.set(direction, { date, trips });
  }
  return cacheByDirection.get(direction).trips;
}

/** Returns the stop offsets that apply at `nowMs`, also on a date without service. */
export function getStopOffsetsSeconds(networkIndex, direction, nowMs) {
  const schedule =
    getScheduledTrips(networkIndex, direction, nowMs).findLast(
      ({ departureMs }) => departureMs <= nowMs
    ) ?? networkIndex.timetables.schedules.find(({ directionId }) => directionId === direction.id);
  return schedule.stopOffsetsSeconds;
}

/** Returns the timetable's run time from the first stop to `meters`. */
export function getScheduledOffsetMs({ stopProgressMeters }, stopOffsetsSeconds, meters) {
  const index = stopProgressMeters.findIndex((stopMeters) => stopMeters > meters);
  if (index <= 0) return stopOffsetsSeconds.at(index) * SECOND_MS;
  const fraction =
    (meters - stopProgressMeters[index - 1]) /
    (stopProgressMeters[index] - stopProgressMeters[index - 1]);
  const linkSeconds = stopOffsetsSeconds[index] - stopOffsetsSeconds[index - 1];
  return (stopOffsetsSeconds[index - 1] + fraction * linkSeconds) * SECOND_MS;
}

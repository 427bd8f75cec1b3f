import {
  countAtMost,
  getCampusSecondsOfDay,
  HOUR_MS,
  listScheduledTrips,
  SECOND_MS,
} from '@yau-lok/domain';

/** A longer interval between two departures is a break in service. */
export const MAX_HEADWAY_MS = HOUR_MS;

// Expanding a timetable costs more than a forecast, so each date of the history is kept.
const MAX_CACHED_DATES = 32;
const cacheByDirection = new WeakMap();

/** Identifies the campus date of `timeMs` without formatting it. */
export function getCampusMidnightMs(timetables, timeMs) {
  return Math.round(timeMs - getCampusSecondsOfDay(timetables, timeMs) * SECOND_MS);
}

/** A sorted and memoised `listScheduledTrips`, for an indexed direction. Do not mutate the result. */
export function getScheduledTrips({ timetables }, direction, nowMs) {
  if (!cacheByDirection.has(direction)) cacheByDirection.set(direction, new Map());
  const tripsByMidnightMs = cacheByDirection.get(direction);
  const midnightMs = getCampusMidnightMs(timetables, nowMs);
  if (!tripsByMidnightMs.has(midnightMs)) {
    if (tripsByMidnightMs.size >= MAX_CACHED_DATES) tripsByMidnightMs.clear();
    const trips = listScheduledTrips(timetables, direction.id, nowMs);
    trips.sort((first, second) => first.departureMs - second.departureMs);
    tripsByMidnightMs.set(midnightMs, trips);
  }
  return tripsByMidnightMs.get(midnightMs);
}

function findLastDepartedIndex(trips, timeMs) {
  return countAtMost(trips, ({ departureMs }) => departureMs, timeMs) - 1;
}

/** Returns the departures of `trips` on both sides of `timeMs`. A missing one is infinitely far. */
export function findAdjacentDepartures(trips, timeMs) {
  const index = findLastDepartedIndex(trips, timeMs);
  return {
    previousMs: trips[index]?.departureMs ?? -Infinity,
    nextMs: trips[index + 1]?.departureMs ?? Infinity,
  };
}

/** Returns the scheduled departure nearest to `departedAtMs`, or null if there is none. */
export function findNominalDepartureMs(networkIndex, direction, departedAtMs) {
  if (departedAtMs === null) return null;
  const trips = getScheduledTrips(networkIndex, direction, departedAtMs);
  const { previousMs, nextMs } = findAdjacentDepartures(trips, departedAtMs);
  const nearestMs = departedAtMs - previousMs <= nextMs - departedAtMs ? previousMs : nextMs;
  return Math.abs(departedAtMs - nearestMs) <= MAX_HEADWAY_MS / 2 ? nearestMs : null;
}

/** Returns the stop offsets that apply at `nowMs`, also on a date without service. */
export function getStopOffsetsSeconds(networkIndex, direction, nowMs) {
  const trips = getScheduledTrips(networkIndex, direction, nowMs);
  const schedule =
    trips[findLastDepartedIndex(trips, nowMs)] ??
    networkIndex.timetables.schedules.find(({ directionId }) => directionId === direction.id);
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

export function getScheduledDurationMs(direction, stopOffsetsSeconds, { fromMeters, toMeters }) {
  return (
    getScheduledOffsetMs(direction, stopOffsetsSeconds, toMeters) -
    getScheduledOffsetMs(direction, stopOffsetsSeconds, fromMeters)
  );
}

import { SECOND_MS } from './campusTime.js';

export const MAX_LISTED_ARRIVALS = 3;
const MAX_PAST_MS = 120 * SECOND_MS;

export function getArrivalTimeMs(arrival) {
  return Date.parse(arrival.estimatedAt ?? arrival.scheduledAt);
}

export function isArrivalTimeVisible(arrivalTimeMs, nowMs) {
  return arrivalTimeMs >= nowMs - MAX_PAST_MS;
}

/** Filters, sorts and truncates the arrivals of one direction at one stop. */
export function selectNextArrivals(arrivals, nowMs, limit = MAX_LISTED_ARRIVALS) {
  return arrivals
    .filter((arrival) => isArrivalTimeVisible(getArrivalTimeMs(arrival), nowMs))
    .sort((first, second) => getArrivalTimeMs(first) - getArrivalTimeMs(second))
    .slice(0, limit);
}

/** Riders cannot board at the last stop of a direction. */
export function isBoardable(direction, stopIndex) {
  return stopIndex < direction.stopIds.length - 1;
}

import { getArrivalTimeMs, isArrivalTimeVisible, selectNextArrivals } from '@yau-lok/domain';

import { isArrivalReachable } from '../../reminders/drafts';
import { findTargetArrival, getTargetFields } from '../../reminders/targetArrival';

/** Leaves out the departures that `nextArrivals` cover, even if their vehicles run early. */
function listLaterArrivals(nextArrivals, scheduledArrivals) {
  const latestTimeMs = Math.max(
    ...nextArrivals.map(getArrivalTimeMs),
    ...nextArrivals.map(({ scheduledAt }) => Date.parse(scheduledAt))
  );
  return scheduledArrivals.filter((arrival) => getArrivalTimeMs(arrival) > latestTimeMs);
}

/** Follows `chosenArrival` as a saved reminder would. Returns null once it has gone. */
function matchChosenArrival(chosenArrival, arrivals, nowMs) {
  if (!chosenArrival) return null;
  const arrival = findTargetArrival(getTargetFields(chosenArrival), arrivals) ?? chosenArrival;
  return isArrivalTimeVisible(getArrivalTimeMs(arrival), nowMs) ? arrival : null;
}

/** A chosen vehicle stays listed when the feed drops it, in place of its timetable departure. */
function isReplacedBy(arrival, selectedArrival) {
  return (
    arrival !== selectedArrival &&
    arrival.vehicleId === null &&
    arrival.scheduledAt === selectedArrival?.scheduledAt
  );
}

/**
 * Returns { arrivals, selectedArrival, hasLaterArrivals }. `arrivals` are the stop's next three,
 * then `laterCount` reachable timetable times, and always include the selected one. That is
 * `chosenArrival`, or else the first reachable one, or null.
 */
export function getArrivalOptions({
  stopArrivals,
  scheduledArrivals,
  chosenArrival,
  walkMinutes,
  laterCount,
  nowMs,
}) {
  const isReachable = (arrival) => isArrivalReachable(arrival, walkMinutes, nowMs);
  const nextArrivals = selectNextArrivals(stopArrivals, nowMs);
  const laterArrivals = listLaterArrivals(nextArrivals, scheduledArrivals);
  const allArrivals = [...nextArrivals, ...laterArrivals];
  const firstReachable = allArrivals.find(isReachable) ?? null;
  const selectedArrival = matchChosenArrival(chosenArrival, allArrivals, nowMs) ?? firstReachable;

  const reachableLaterArrivals = laterArrivals.filter(isReachable);
  const listedArrivals = new Set([
    ...nextArrivals,
    ...reachableLaterArrivals.slice(0, laterCount),
    ...[firstReachable, selectedArrival].filter(Boolean),
  ]);
  const arrivals = [...listedArrivals].filter((arrival) => !isReplacedBy(arrival, selectedArrival));
  return {
    arrivals: selectNextArrivals(arrivals, nowMs, Infinity),
    selectedArrival,
    hasLaterArrivals: reachableLaterArrivals.some((arrival) => !listedArrivals.has(arrival)),
  };
}

import { DAY_MS, getCampusDate, getDayType, HOUR_MS } from '@yau-lok/domain';

import { memoizeFunction } from '../memoizeFunction.js';
import { findNominalDepartureMs, getCampusMidnightMs } from './schedule.js';

const SIMILAR_TRIP_COUNT = 24;
const BASE_WEIGHT = 0.05;
const TIME_OF_DAY_SCALE_MS = HOUR_MS;
const RECENCY_SCALE_MS = HOUR_MS;
const AGE_SCALE_MS = 10 * DAY_MS;
const OTHER_DAY_TYPE_FACTOR = 0.15;
const SATURDAY_HOLIDAY_FACTOR = 0.6;

function getDayTypeFactor(firstDayType, secondDayType) {
  if (firstDayType === secondDayType) return 1;
  const hasWeekday = firstDayType === 'weekday' || secondDayType === 'weekday';
  return hasWeekday ? OTHER_DAY_TYPE_FACTOR : SATURDAY_HOLIDAY_FACTOR;
}

function createWeightFunction(timetables, nowMs) {
  // Noon is on the same date even when the UTC offset changes overnight.
  const getDayTypeAt = memoizeFunction((midnightMs) =>
    getDayType(timetables, getCampusDate(timetables, midnightMs + DAY_MS / 2))
  );

  function describeTime(timeMs) {
    const midnightMs = getCampusMidnightMs(timetables, timeMs);
    return { timeOfDayMs: timeMs - midnightMs, dayType: getDayTypeAt(midnightMs) };
  }

  const now = describeTime(nowMs);
  return ({ startedAtMs, endedAtMs }) => {
    const midpointMs = Math.round((startedAtMs + endedAtMs) / 2);
    const { timeOfDayMs, dayType } = describeTime(midpointMs);
    const clockDistanceMs = Math.abs(timeOfDayMs - now.timeOfDayMs);
    const ageMs = Math.abs(nowMs - midpointMs);
    const similarity =
      BASE_WEIGHT +
      Math.exp(-Math.min(clockDistanceMs, DAY_MS - clockDistanceMs) / TIME_OF_DAY_SCALE_MS) +
      Math.exp(-ageMs / RECENCY_SCALE_MS);
    return similarity * getDayTypeFactor(dayType, now.dayType) * Math.exp(-ageMs / AGE_SCALE_MS);
  };
}

/**
 * Returns the past trips that best predict a trip at `nowMs`, as { trajectory, weight,
 * nominalDepartureMs }: the latest ones, and those at the same time on the same type of day.
 */
export function selectSimilarTrips({ networkIndex, direction, trajectories, nowMs }) {
  const getWeight = createWeightFunction(networkIndex.timetables, nowMs);
  // A typed array sorts several times faster than objects do.
  const weights = new Float64Array(trajectories.map(getWeight));
  const minWeight = weights.toSorted().at(-SIMILAR_TRIP_COUNT) ?? 0;
  return trajectories
    .filter((_, index) => weights[index] >= minWeight)
    .map((trajectory) => ({
      trajectory,
      weight: getWeight(trajectory),
      nominalDepartureMs: findNominalDepartureMs(networkIndex, direction, trajectory.departedAtMs),
    }));
}

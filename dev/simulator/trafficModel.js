import {
  getCampusDate,
  getCampusSecondsOfDay,
  getDayType,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@yau-lok/domain';

import { createRandomSource } from './random.js';

const OFF_PEAK_FACTOR = 0.96;
const WEEKDAY_PEAKS = [
  { hour: 8.5, widthHours: 1.2, increase: 0.14 },
  { hour: 18, widthHours: 1.5, increase: 0.17 },
];
// The periods share no factor with each other or with 24 hours, so no two days are alike.
const DRIFT_PERIODS_MS = [37, 101, 283].map((minutes) => minutes * MINUTE_MS);
const DIRECTION_DRIFT_AMPLITUDE = 0.03;
const LINK_DRIFT_AMPLITUDE = 0.06;

function getTimeOfDayFactor(timetables, timeMs) {
  if (getDayType(timetables, getCampusDate(timetables, timeMs)) !== 'weekday') {
    return OFF_PEAK_FACTOR;
  }
  const hourOfDay = (getCampusSecondsOfDay(timetables, timeMs) * SECOND_MS) / HOUR_MS;
  return WEEKDAY_PEAKS.reduce(
    (factor, { hour, widthHours, increase }) =>
      factor + increase * Math.exp(-(((hourOfDay - hour) / widthHours) ** 2)),
    OFF_PEAK_FACTOR
  );
}

function createDrift(amplitude, random) {
  const waves = DRIFT_PERIODS_MS.map((periodMs) => ({ periodMs, phase: random() }));
  return (timeMs) =>
    waves.reduce(
      (factor, { periodMs, phase }) =>
        factor + amplitude * Math.sin(2 * Math.PI * (timeMs / periodMs + phase)),
      1
    );
}

/** Returns `getTrafficFactor(stopIndex, timeMs)`, which scales the driving time to that stop. */
export function createTrafficModel({ timetables, direction, seed }) {
  const random = createRandomSource(seed, 'traffic', direction.id);
  const getDirectionDrift = createDrift(DIRECTION_DRIFT_AMPLITUDE, random);
  const linkDrifts = direction.stopIds.map(() => createDrift(LINK_DRIFT_AMPLITUDE, random));
  return (stopIndex, timeMs) =>
    getTimeOfDayFactor(timetables, timeMs) *
    getDirectionDrift(timeMs) *
    linkDrifts[stopIndex](timeMs);
}

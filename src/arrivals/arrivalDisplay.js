import {
  formatCampusTime,
  getArrivalTimeMs,
  isTimetableExpired,
  selectNextArrivals,
} from '@yau-lok/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** A longer wait is shown as a clock time. With no shorter one, a direction has no service. */
export const MAX_COUNTDOWN_MINUTES = 90;

export function getWaitMinutes(timeMs, nowMs) {
  return differenceInMinutes(timeMs, nowMs, { roundingMethod: 'ceil' });
}

/** `kind` is "arriving", "countdown" (with `waitMinutes`) or "clock" (with `clockTime`). */
function getTimeDisplay(arrival, timetables, nowMs) {
  const timeMs = getArrivalTimeMs(arrival);
  const waitMinutes = getWaitMinutes(timeMs, nowMs);
  const source = arrival.estimatedAt ? 'estimated' : 'scheduled';
  const { isLastTrip } = arrival;
  if (waitMinutes <= 0) return { kind: 'arriving', source, isLastTrip };
  if (waitMinutes <= MAX_COUNTDOWN_MINUTES) {
    return { kind: 'countdown', waitMinutes, source, isLastTrip };
  }
  return { kind: 'clock', clockTime: formatCampusTime(timetables, timeMs), source, isLastTrip };
}

/**
 * Returns what one direction shows at one stop. `kind` is "times" (with up to three `times`),
 * "noService" (with `nextClockTime`, or null) or "timetableExpired".
 */
export function getArrivalsDisplay(arrivals, timetables, nowMs) {
  const times = selectNextArrivals(arrivals, nowMs).map((arrival) =>
    getTimeDisplay(arrival, timetables, nowMs)
  );
  if (times.some(({ kind }) => kind !== 'clock')) return { kind: 'times', times };
  if (isTimetableExpired(timetables, nowMs)) return { kind: 'timetableExpired' };
  return { kind: 'noService', nextClockTime: times[0]?.clockTime ?? null };
}

import { addSeconds } from 'date-fns/addSeconds';
import { lightFormat } from 'date-fns/lightFormat';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
// date-fns formats in the device's time zone. No zone changes its offset on this date or the next.
const REFERENCE_MIDNIGHT = new Date(2001, 0, 10);

// Named time zones are unreliable on Hermes, so `timetables.utcOffsets` lists the feed's offsets
// in chronological order. The first entry also applies before its `fromMs`.
function getUtcOffsetMs({ utcOffsets }, timeMs) {
  const period = utcOffsets.findLast(({ fromMs }) => fromMs <= timeMs) ?? utcOffsets[0];
  return period.offsetMinutes * MINUTE_MS;
}

/** Returns the UTC calendar date at `timeMs`, as "yyyy-MM-dd". */
export function getUtcDate(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the campus calendar date at `timeMs`, as "yyyy-MM-dd". */
export function getCampusDate(timetables, timeMs) {
  return getUtcDate(timeMs + getUtcOffsetMs(timetables, timeMs));
}

/** Returns the campus clock time at `timeMs`, as "HH:mm". */
export function formatCampusTime(timetables, timeMs) {
  return formatServiceSeconds(getCampusSecondsOfDay(timetables, timeMs));
}

/** Returns the campus clock time at `timeMs`, as seconds since midnight. */
export function getCampusSecondsOfDay(timetables, timeMs) {
  return ((timeMs + getUtcOffsetMs(timetables, timeMs)) % DAY_MS) / SECOND_MS;
}

/** date-fns' startOfMinute uses the device's zone, and is an hour early when summer time ends. */
export function getMinuteStartMs(timeMs) {
  return timeMs - (timeMs % MINUTE_MS);
}

/** Formats seconds since the start of a service date as "HH:mm". 24:15 becomes "00:15". */
export function formatServiceSeconds(serviceSeconds) {
  return lightFormat(addSeconds(REFERENCE_MIDNIGHT, serviceSeconds), 'HH:mm');
}

/** Returns the instant that GTFS times on `serviceDate` count from: local noon minus 12 hours. */
export function getServiceDateStartMs(timetables, serviceDate) {
  const utcMidnightMs = Date.parse(serviceDate);
  const noonMs = utcMidnightMs + 12 * HOUR_MS - getUtcOffsetMs(timetables, utcMidnightMs);
  return utcMidnightMs - getUtcOffsetMs(timetables, noonMs);
}

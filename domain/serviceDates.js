import { DAY_MS, getCampusDate, getUtcDate } from './campusTime.js';

// Dates are "yyyy-MM-dd" strings, so they compare chronologically and parse as UTC.
const SUNDAY = 0;
const SATURDAY = 6;
const EXPIRY_WARNING_DAYS = 30;

export const DAY_TYPES = ['weekday', 'saturday', 'holiday'];

export function getDayOfWeek(date) {
  return new Date(date).getUTCDay();
}

export function addCalendarDays(date, dayCount) {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Sundays and public holidays are "holiday", which overrides "saturday". */
export function getDayType({ holidays }, date) {
  const dayOfWeek = getDayOfWeek(date);
  if (dayOfWeek === SUNDAY || holidays.includes(date)) return 'holiday';
  return dayOfWeek === SATURDAY ? 'saturday' : 'weekday';
}

export function isServiceActive(service, date) {
  if (service.addedDates.includes(date)) return true;
  if (service.removedDates.includes(date)) return false;
  return (
    service.startDate <= date &&
    date <= service.endDate &&
    service.daysOfWeek.includes(getDayOfWeek(date))
  );
}

/** Returns yesterday, today and tomorrow: a trip can run past 24:00 or start just after it. */
export function listAdjacentServiceDates(timetables, nowMs) {
  const today = getCampusDate(timetables, nowMs);
  return [addCalendarDays(today, -1), today, addCalendarDays(today, 1)];
}

export function isTimetableExpired(timetables, nowMs) {
  return getCampusDate(timetables, nowMs) > timetables.endDate;
}

/** Returns "expired" after `timetables.endDate`, "expiring" from 30 days before it, else "valid". */
export function getTimetableStatus(timetables, nowMs) {
  if (isTimetableExpired(timetables, nowMs)) return 'expired';
  const warningDate = addCalendarDays(timetables.endDate, -EXPIRY_WARNING_DAYS);
  return getCampusDate(timetables, nowMs) >= warningDate ? 'expiring' : 'valid';
}

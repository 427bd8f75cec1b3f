import { addCalendarDays, getDayType } from '@yau-lok/domain';

// Long enough to reach a weekday or a Saturday across a run of public holidays.
const SEARCH_DAY_COUNT = 21;

/**
 * Returns the first date of `dayType` from `fromDate` on. In the calendar's last days, which may
 * have none, it returns the latest one before `fromDate`.
 */
export function findServiceDate(timetables, dayType, fromDate) {
  const listDates = (step) =>
    Array.from({ length: SEARCH_DAY_COUNT }, (_, index) => addCalendarDays(fromDate, index * step));
  return [...listDates(1), ...listDates(-1)].find(
    (date) => date <= timetables.endDate && getDayType(timetables, date) === dayType
  );
}

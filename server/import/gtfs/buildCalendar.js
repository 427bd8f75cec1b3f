import { addCalendarDays, getDayOfWeek, isServiceActive } from '@yau-lok/domain';

import { DAY_COLUMNS } from './tableDefinitions.js';
import { groupBy, indexBy, listUnique } from '../../collections.js';

const SERVICE_ADDED = '1';
const SERVICE_REMOVED = '2';
const DAYS_PER_WEEK = 7;
const COMPARED_WEEK_OFFSETS = [-2, -1, 1, 2];

/** Returns { startDate, endDate, holidays, services } for the services that have trips. */
export function buildCalendar(tables) {
  const calendarByServiceId = indexBy(tables.calendar, (row) => row.service_id);
  const exceptionsByServiceId = groupBy(tables.calendar_dates, (row) => row.service_id);
  const services = listUnique(tables.trips.map((trip) => trip.service_id)).map((id) =>
    buildService(id, calendarByServiceId.get(id), exceptionsByServiceId.get(id) ?? [])
  );
  const dates = services
    .flatMap(({ startDate, endDate, addedDates }) => [startDate, endDate, ...addedDates])
    .sort();
  return { startDate: dates[0], endDate: dates.at(-1), holidays: listHolidays(services), services };
}

function buildService(id, calendarRow, exceptions) {
  const listDates = (...types) =>
    exceptions
      .filter((row) => types.includes(row.exception_type))
      .map((row) => row.date)
      .sort();
  const exceptionDates = listDates(SERVICE_ADDED, SERVICE_REMOVED);
  return {
    id,
    daysOfWeek: [...DAY_COLUMNS.keys()].filter((day) => calendarRow?.[DAY_COLUMNS[day]]),
    startDate: calendarRow?.start_date ?? exceptionDates[0],
    endDate: calendarRow?.end_date ?? exceptionDates.at(-1),
    addedDates: listDates(SERVICE_ADDED),
    removedDates: listDates(SERVICE_REMOVED),
  };
}

// GTFS does not mark holidays. A holiday is an exception date that runs Sunday's services, on a
// day of the week that does not always run them.
function listHolidays(services) {
  const exceptionDates = services.flatMap((service) => [
    ...service.addedDates,
    ...service.removedDates,
  ]);
  return listUnique(exceptionDates)
    .filter((date) => hasSundayService(services, date))
    .filter((date) =>
      COMPARED_WEEK_OFFSETS.some(
        (weekOffset) =>
          !hasSundayService(services, addCalendarDays(date, weekOffset * DAYS_PER_WEEK))
      )
    )
    .sort();
}

// Both adjacent Sundays count, because a timetable can change in the middle of a week.
function hasSundayService(services, date) {
  const previousSunday = addCalendarDays(date, -getDayOfWeek(date));
  return [previousSunday, addCalendarDays(previousSunday, DAYS_PER_WEEK)].some((sunday) =>
    services.every((service) => isServiceActive(service, date) === isServiceActive(service, sunday))
  );
}

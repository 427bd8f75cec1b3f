import {
  formatCampusTime,
  getCampusDate,
  getDayType,
  getMinuteStartMs,
  getServiceDateStartMs,
  listAdjacentServiceDates,
  SECOND_MS,
} from '@yau-lok/domain';

import { findDateOfDayType, isShuttleActive, parseDeparture } from './shuttleCalendar';

/**
 * Returns one service's schedule on `date`, as { service, departures, nextDepartureMs, hasEnded }.
 * A departure stays next throughout its minute. A future date has no next departure.
 */
function buildSchedule({ service, timetables, date, nowMs }) {
  const dateStartMs = getServiceDateStartMs(timetables, date);
  const timesMs = service.departures.map((time) => dateStartMs + parseDeparture(time) * SECOND_MS);
  const remainingTimesMs = timesMs.filter((timeMs) => timeMs >= getMinuteStartMs(nowMs));
  const hasEnded = remainingTimesMs.length === 0;
  const isFutureDate = date > getCampusDate(timetables, nowMs);
  const nextDepartureMs = hasEnded || isFutureDate ? null : remainingTimesMs[0];

  function getStatus(timeMs) {
    if (timeMs === nextDepartureMs) return 'next';
    return remainingTimesMs.includes(timeMs) ? 'later' : 'past';
  }

  const departures = timesMs.map((timeMs) => ({
    time: formatCampusTime(timetables, timeMs),
    status: getStatus(timeMs),
  }));
  return { service, departures, nextDepartureMs, hasEnded };
}

function findSchedule({ service, timetables, date, nowMs }) {
  if (!isShuttleActive(service, timetables, date)) return null;
  return buildSchedule({ service, timetables, date, nowMs });
}

/** Returns yesterday's schedule while it still has a departure after midnight, else null. */
function findOvernightSchedule({ service, timetables, nowMs }) {
  const [yesterday] = listAdjacentServiceDates(timetables, nowMs);
  const schedule = findSchedule({ service, timetables, date: yesterday, nowMs });
  return schedule && !schedule.hasEnded ? schedule : null;
}

/** Returns the overnight schedule if its departure comes next, else the schedule on `date`. */
function selectSchedule({ service, timetables, date, nowMs }) {
  const schedule = findSchedule({ service, timetables, date, nowMs });
  const overnightSchedule = findOvernightSchedule({ service, timetables, nowMs });
  if (!overnightSchedule) return schedule;
  const isOvernightNext =
    overnightSchedule.nextDepartureMs <= (schedule?.nextDepartureMs ?? Infinity);
  return isOvernightNext ? overnightSchedule : schedule;
}

/** Returns today's day type, or yesterday's until its last departure after midnight has left. */
export function getCurrentDayType({ services, timetables, nowMs }) {
  const overnightService = services.find((service) =>
    findOvernightSchedule({ service, timetables, nowMs })
  );
  return overnightService?.dayType ?? getDayType(timetables, getCampusDate(timetables, nowMs));
}

/**
 * Returns the timetable of the next `date` of `dayType`, which can be today. `originGroups` holds
 * one list of schedules per origin, in the editor's order but with ended schedules last.
 */
export function getShuttleTimetable({ services, timetables, dayType, nowMs }) {
  const date = findDateOfDayType(timetables, dayType, getCampusDate(timetables, nowMs));
  const schedules = services
    .filter((service) => service.dayType === dayType)
    .map((service) => selectSchedule({ service, timetables, date, nowMs }))
    .filter(Boolean)
    .sort((first, second) => Number(first.hasEnded) - Number(second.hasEnded));
  const origins = [...new Set(schedules.map(({ service }) => service.origin))];
  const originGroups = origins.map((origin) =>
    schedules.filter(({ service }) => service.origin === origin)
  );
  return { date, originGroups };
}

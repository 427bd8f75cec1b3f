import {
  addCalendarDays,
  formatServiceSeconds,
  getCampusDate,
  getDayType,
  HOUR_MS,
} from '@yau-lok/domain';
import { hoursToSeconds } from 'date-fns/hoursToSeconds';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';

const MAX_LOOKAHEAD_DAYS = 180;
// A service day's departures can run until 27:59.
const SERVICE_DAY_OVERRUN_MS = 4 * HOUR_MS;

/** Returns the seconds from the start of the service day to an "HH:mm" `departure`. */
export function parseDeparture(departure) {
  const [hours, minutes] = departure.split(':').map(Number);
  return hoursToSeconds(hours) + minutesToSeconds(minutes);
}

export function isShuttleActive({ dayType, validFrom, validUntil }, timetables, date) {
  const isInTerm = (validFrom ?? date) <= date && date <= (validUntil ?? date);
  return isInTerm && dayType === getDayType(timetables, date);
}

/** Returns the first date of `dayType` on or after `fromDate`. */
export function findDateOfDayType(timetables, dayType, fromDate) {
  let date = fromDate;
  while (getDayType(timetables, date) !== dayType) date = addCalendarDays(date, 1);
  return date;
}

/** Returns the date of the coming morning: today until 04:00, and tomorrow from then on. */
export function getNextMorningDate(timetables, nowMs) {
  return addCalendarDays(getCampusDate(timetables, nowMs - SERVICE_DAY_OVERRUN_MS), 1);
}

/**
 * Returns the first departure on or after `fromDate` as { date, time, services }, where `services`
 * all leave at that time. Returns null if there is none within MAX_LOOKAHEAD_DAYS.
 */
export function findFirstDeparture(services, timetables, fromDate) {
  for (let dayCount = 0; dayCount < MAX_LOOKAHEAD_DAYS; dayCount++) {
    const date = addCalendarDays(fromDate, dayCount);
    const activeServices = services.filter((service) => isShuttleActive(service, timetables, date));
    if (activeServices.length === 0) continue;
    const [departure] = activeServices.map(({ departures }) => departures[0]).sort();
    return {
      date,
      time: formatServiceSeconds(parseDeparture(departure)),
      services: activeServices.filter(({ departures }) => departures[0] === departure),
    };
  }
  return null;
}

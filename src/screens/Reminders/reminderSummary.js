import { addCalendarDays, formatCampusTime, getCampusDate } from '@yau-lok/domain';

import { formatDate } from '../../locales/dates';
import { localizeField } from '../../locales/languages';

/** For example "yesterday" or "Wednesday 6 January". */
function describePastDate(i18n, date, today) {
  if (date >= today) return i18n.t('reminders.today');
  if (date === addCalendarDays(today, -1)) return i18n.t('reminders.yesterday');
  return formatDate(i18n, date, 'withWeekday');
}

/** For example "Alerted yesterday, 18:42". */
function describeOutcome({ i18n, timetables, reminder, today }) {
  const endTimeMs = Date.parse(reminder.endedAt);
  return i18n.t(`reminders.outcomes.${reminder.state}`, {
    day: describePastDate(i18n, getCampusDate(timetables, endTimeMs), today),
    time: formatCampusTime(timetables, endTimeMs),
  });
}

function describeArrivalReminder({ i18n, timetables, reminder, today }, [boardStopName]) {
  const notifyTimeMs = Date.parse(reminder.notifyAt);
  const isTomorrow = getCampusDate(timetables, notifyTimeMs) > today;
  return {
    title: i18n.t(isTomorrow ? 'reminders.leaveTomorrowAt' : 'reminders.leaveAt', {
      time: formatCampusTime(timetables, notifyTimeMs),
    }),
    description: i18n.t('reminders.arrivalDetails', {
      stop: boardStopName,
      time: formatCampusTime(timetables, Date.parse(reminder.targetArrivalAt)),
      walkMinutes: reminder.walkMinutes,
    }),
  };
}

function describeGetOffReminder({ i18n, reminder }, [boardStopName, alightStopName]) {
  return {
    title: i18n.t('reminders.getOffAt', { stop: alightStopName }),
    description: i18n.t('reminders.getOffDetails', {
      stop: boardStopName,
      count: reminder.stopsBefore,
    }),
  };
}

/**
 * Returns the { route, title, description } of a row in the list. `route` is null when the network
 * no longer has the reminder's route or one of its stops.
 */
export function summarizeReminder({ i18n, network, reminder, isPast, today }) {
  const { timetables, routesById, stopsById } = network;
  const context = { i18n, timetables, reminder, today };
  const outcome = isPast ? describeOutcome(context) : '';
  const route = routesById.get(reminder.routeId);
  const stopIds = [reminder.boardStopId, reminder.alightStopId].filter(Boolean);
  if (!route || !stopIds.every((id) => stopsById.has(id))) {
    return { route: null, title: i18n.t('stop.noLongerServed'), description: outcome };
  }

  const stopNames = stopIds.map((id) => localizeField(stopsById.get(id), 'name', i18n.language));
  const describeReminder =
    reminder.type === 'arrival' ? describeArrivalReminder : describeGetOffReminder;
  const { title, description } = describeReminder(context, stopNames);
  if (!isPast) return { route, title, description };
  const origin = i18n.t('reminderSetup.fromStop', { stop: stopNames[0] });
  return { route, title, description: `${origin}\n${outcome}` };
}

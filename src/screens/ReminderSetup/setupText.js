import { formatCampusTime, getArrivalTimeMs, getCampusDate } from '@yau-lok/domain';
import { minutesInHour } from 'date-fns/constants';

import { getWaitMinutes } from '../../arrivals/arrivalDisplay';
import { describeTime } from '../../arrivals/arrivalText';
import { joinPhrases } from '../../locales/languages';
import { getNotifyTimeMs, isArrivalReachable, isWalkMinutesValid } from '../../reminders/drafts';

/** For example "in 5 min" or "in 2 h 10 min". */
function formatWait(i18n, waitMinutes) {
  const hours = Math.floor(waitMinutes / minutesInHour);
  const minutes = waitMinutes % minutesInHour;
  return i18n.t(`reminderSetup.wait.${hours > 0 ? 'hours' : 'minutes'}`, { hours, minutes });
}

/** Returns the { clockTime, description, label, source } of one arrival in the form's list. */
export function describeArrivalOption({ i18n, timetables, arrival, walkMinutes, nowMs }) {
  const timeMs = getArrivalTimeMs(arrival);
  const clockTime = formatCampusTime(timetables, timeMs);
  const waitMinutes = getWaitMinutes(timeMs, nowMs);
  const kind = waitMinutes > 0 ? 'countdown' : 'arriving';
  const source = arrival.estimatedAt ? 'estimated' : 'scheduled';
  const isTomorrow = getCampusDate(timetables, timeMs) > getCampusDate(timetables, nowMs);
  const wait = kind === 'countdown' ? formatWait(i18n, waitMinutes) : i18n.t('arrivals.arriving');
  const notes = [
    isTomorrow && waitMinutes >= minutesInHour && i18n.t('reminderSetup.tomorrow'),
    !isArrivalReachable(arrival, walkMinutes, nowMs) && i18n.t('reminderSetup.tooClose'),
    arrival.isLastTrip && i18n.t('arrivals.spoken.lastTrip'),
  ].filter(Boolean);
  const spokenWait = describeTime(i18n, { kind, waitMinutes, source });
  return {
    clockTime,
    source,
    description: [wait, ...notes].join(' · '),
    label: joinPhrases(i18n, [clockTime, spokenWait, ...notes]),
  };
}

/** Returns when `draft` would notify, as { clockTime, wait, isPast }, or null if it is incomplete. */
export function describeNotifyTime({ i18n, timetables, draft: { arrival, walkMinutes }, nowMs }) {
  if (!arrival || !isWalkMinutesValid(walkMinutes)) return null;
  const notifyTimeMs = getNotifyTimeMs(arrival, walkMinutes);
  const isPast = !isArrivalReachable(arrival, walkMinutes, nowMs);
  const wait = isPast
    ? i18n.t('reminderSetup.tooLate')
    : formatWait(i18n, getWaitMinutes(notifyTimeMs, nowMs));
  return { clockTime: formatCampusTime(timetables, notifyTimeMs), wait, isPast };
}

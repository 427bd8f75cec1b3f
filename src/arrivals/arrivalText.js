import { isVisitBoardable } from './stopVisits';
import { joinPhrases, localizeField } from '../locales/languages';

/** Speech engines read "11M" as 11 metres or 11 million, and "11-M" as a number and a letter. */
export function getSpokenRouteName(route) {
  return route.shortName.replace(/(\d)([A-Za-z])/g, '$1-$2');
}

/** For example "Route 11-M". */
export function describeRoute(i18n, route) {
  return i18n.t('common.routeName', { route: getSpokenRouteName(route) });
}

/** For example "To Choi Hung". */
export function describeDirection(i18n, direction) {
  return i18n.t('common.toHeadsign', {
    headsign: localizeField(direction, 'headsign', i18n.language),
  });
}

export function getVisitTitle(i18n, visit) {
  if (!isVisitBoardable(visit)) return i18n.t('arrivals.endsHere');
  return describeDirection(i18n, visit.direction);
}

/** For example "arriving in 4 minutes, estimated". */
export function describeTime(i18n, { kind, waitMinutes, clockTime, source, isLastTrip }) {
  return joinPhrases(i18n, [
    i18n.t(`arrivals.spoken.${kind}`, { count: waitMinutes, time: clockTime }),
    i18n.t(`arrivals.${source}`),
    isLastTrip && i18n.t('arrivals.spoken.lastTrip'),
  ]);
}

/** Describes a display whose `kind` is "noService" or "timetableExpired". */
export function describeMissingTimes(i18n, { kind, nextClockTime }) {
  if (nextClockTime) return i18n.t('arrivals.noServiceUntil', { time: nextClockTime });
  return i18n.t(`arrivals.${kind}`);
}

/** Describes a whole row: its route, its direction and each of its times. */
export function describeVisit(i18n, visit, display) {
  const times =
    display.kind === 'times'
      ? display.times.map((time) => describeTime(i18n, time))
      : [describeMissingTimes(i18n, display)];
  return joinPhrases(i18n, [
    describeRoute(i18n, visit.route),
    getVisitTitle(i18n, visit),
    ...times,
  ]);
}

/** For example "Route 11, arriving in 4 minutes, estimated, at HKUST (South), to Choi Hung". */
export function getTimeLabel(i18n, { route, direction, stop }, time) {
  return i18n.t('arrivals.spoken.label', {
    route: getSpokenRouteName(route),
    time: describeTime(i18n, time),
    stop: localizeField(stop, 'name', i18n.language),
    headsign: localizeField(direction, 'headsign', i18n.language),
  });
}

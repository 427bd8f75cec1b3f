import { formatCampusTime } from '@yau-lok/domain';

import { localizeField } from '../locales/languages';

const METERS_PER_KILOMETER = 1000;
const DISTANCE_STEP_METERS = 10;

/** Returns { value, unit }, where `unit` is "meters" or "kilometers". */
export function getDistanceParts(distanceMeters) {
  const roundedMeters = Math.round(distanceMeters / DISTANCE_STEP_METERS) * DISTANCE_STEP_METERS;
  if (roundedMeters < METERS_PER_KILOMETER) return { value: String(roundedMeters), unit: 'meters' };
  return { value: (distanceMeters / METERS_PER_KILOMETER).toFixed(1), unit: 'kilometers' };
}

export function formatDistance(i18n, distanceMeters) {
  const { value, unit } = getDistanceParts(distanceMeters);
  return i18n.t(`notifications.distance.${unit}`, { value });
}

// A new feed can drop the stop or the route of a saved reminder.
function getStopName(i18n, network, stopId) {
  const stop = network.stopsById.get(stopId);
  return stop ? localizeField(stop, 'name', i18n.language) : i18n.t('notifications.unknownStop');
}

/** The text names a clock time, because a closed app cannot update a countdown. */
export function describeArrivalAlert({ i18n, network, reminder }) {
  const values = {
    route: network.routesById.get(reminder.routeId)?.shortName ?? reminder.routeId,
    stop: getStopName(i18n, network, reminder.boardStopId),
    time: formatCampusTime(network.timetables, Date.parse(reminder.targetArrivalAt)),
    walkMinutes: reminder.walkMinutes,
  };
  return {
    title: i18n.t('notifications.arrival.title', values),
    body: i18n.t('notifications.arrival.body', values),
  };
}

export function describeTripAlert({ i18n, network, reminder, alert }) {
  return {
    title: i18n.t(`notifications.${alert.kind}.title`),
    body: i18n.t(`notifications.${alert.kind}.body`, {
      // Chinese has no singular form, so a context selects the wording for the next stop.
      context: alert.remainingStopCount === 1 ? 'next' : undefined,
      stopCount: alert.remainingStopCount,
      stop: getStopName(i18n, network, reminder.alightStopId),
      distance: formatDistance(i18n, alert.remainingMeters),
    }),
  };
}

/** Until then, a request to stop would stop the vehicle at an earlier stop. */
export function isAlightStopNext({ kind, remainingStopCount }) {
  return kind !== 'getReady' || remainingStopCount === 1;
}

/** Returns how and when to stop the vehicle: the phrase to call out on a minibus, else the bell. */
export function describeStopRequest({ i18n, network, reminder, alert }) {
  const { mode } = network.routesById.get(reminder.routeId);
  const context = isAlightStopNext(alert) ? undefined : 'later';
  return i18n.t(`notifications.stopRequest.${mode}`, { context });
}

export function describeNextStop({ i18n, network, progress }) {
  const stop = getStopName(i18n, network, progress.direction.stopIds[progress.nextStopIndex]);
  const context = progress.remainingStopCount === 1 ? 'alight' : undefined;
  return i18n.t('notifications.nextStop', { stop, context });
}

/** The text of the notification that Android shows while it tracks location. */
export function describeTracking({ i18n, network, reminder }) {
  const stop = getStopName(i18n, network, reminder.alightStopId);
  return {
    title: i18n.t('notifications.tracking.title', { stop }),
    body: i18n.t('notifications.tracking.body'),
  };
}

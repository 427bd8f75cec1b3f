import { isAlertCurrent } from '@yau-lok/domain';

export function isNetworkWide(alert) {
  return alert.routeIds.length === 0;
}

function affectsRoutes(alert, routeIds) {
  return isNetworkWide(alert) || alert.routeIds.some((routeId) => routeIds.includes(routeId));
}

/**
 * Returns the alerts in effect at `nowMs`: network-wide ones first, then the newest. With
 * `routeIds`, leaves out the alerts that name only other routes.
 */
export function listCurrentAlerts({ alerts, routeIds, nowMs }) {
  return alerts
    .filter((alert) => isAlertCurrent(alert, nowMs))
    .filter((alert) => !routeIds || affectsRoutes(alert, routeIds))
    .sort(
      (first, second) =>
        Number(isNetworkWide(second)) - Number(isNetworkWide(first)) ||
        Date.parse(second.startsAt) - Date.parse(first.startsAt)
    );
}

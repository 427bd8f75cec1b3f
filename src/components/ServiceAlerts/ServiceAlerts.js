import { useAtomValue } from 'jotai';

import { AlertSummary } from './AlertSummary';
import { listCurrentAlerts } from './currentAlerts';
import { useAlertAnnouncements } from './useAlertAnnouncements';
import { useClockValue } from '../../hooks/useClockValue';
import { serviceAlertsAtom } from '../../state/content';

/** One row for the alerts that affect `routeIds`, or for every alert if `routeIds` is omitted. */
export function ServiceAlerts({ routeIds, style }) {
  const storedAlerts = useAtomValue(serviceAlertsAtom);
  const alerts = useClockValue((nowMs) =>
    listCurrentAlerts({ alerts: storedAlerts, routeIds, nowMs })
  );
  useAlertAnnouncements(alerts);
  return alerts.length > 0 ? <AlertSummary alerts={alerts} style={style} /> : null;
}

import { useTranslation } from 'react-i18next';

import { Timetable } from './Timetable';
import { toBoardableVisit } from '../../arrivals/routeVisit';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen';
import { ServiceAlerts } from '../../components/ServiceAlerts/ServiceAlerts';
import { TitleBar } from '../../components/TitleBar';
import { UnknownRouteScreen } from '../../components/UnknownRouteScreen';
import { useIsTimetableExpired } from '../../hooks/useIsTimetableExpired';
import { useNetwork } from '../../hooks/useNetwork';
import { useRouteVisit } from '../../hooks/useRouteVisit';

/** Shows the times at the optional `stopId`, else at campus. */
export function RouteTimetableScreen({ route: { params } }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const visit = useRouteVisit(params);
  const isExpired = useIsTimetableExpired();
  if (!visit) return <UnknownRouteScreen />;

  const header = <TitleBar title={t('timetable.title')} />;
  if (!isExpired) return <Timetable header={header} visit={toBoardableVisit(network, visit)} />;
  return (
    <Screen header={header}>
      <ServiceAlerts routeIds={[visit.route.id]} />
      <EmptyState
        icon="calendar-alert"
        title={t('arrivals.banners.timetableExpired.title')}
        description={t('timetable.expiredDescription')}
      />
    </Screen>
  );
}

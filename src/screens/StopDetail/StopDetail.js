import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { FavouriteButton } from './FavouriteButton';
import { FavouriteRoutes } from './FavouriteRoutes';
import { ReadAloudButton } from './ReadAloudButton';
import { ReminderButton } from './ReminderButton';
import { StopHeading } from './StopHeading';
import { useStopArrivals, useTraffic } from '../../api/liveResources';
import { getTrafficLevel, isVisitBoardable } from '../../arrivals/stopVisits';
import { ArrivalRow } from '../../components/ArrivalRow';
import { Card } from '../../components/Card';
import { NoServiceRow } from '../../components/NoServiceRow';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ServiceAlerts } from '../../components/ServiceAlerts/ServiceAlerts';
import { StatusBanner } from '../../components/StatusBanner';
import { TitleBar } from '../../components/TitleBar';
import { useStopVisits } from '../../hooks/useStopVisits';
import { COMPACT_WINDOW_HEIGHT } from '../../styles/tokens';

/** Puts the direction that the rider came from first, then the rest of its route. */
function sortByOrigin(visits, { routeId, directionId }) {
  const countMatches = ({ route, direction }) =>
    Number(route.id === routeId) + Number(direction.id === directionId);
  return [...visits].sort((first, second) => countMatches(second) - countMatches(first));
}

export function StopDetail({ stop, origin }) {
  const { t } = useTranslation();
  const feed = useStopArrivals([stop.id]);
  const stopVisits = useStopVisits({ feed, stop });
  const servedVisits = sortByOrigin(stopVisits.servedVisits, origin);
  const visits = [...servedVisits, ...stopVisits.unservedVisits];
  const traffic = useTraffic([...new Set(servedVisits.map(({ route }) => route.id))]);
  const [reminderVisit] = sortByOrigin(visits, origin).filter(isVisitBoardable);
  const originRouteId = stop.routeIds.includes(origin.routeId) ? origin.routeId : null;
  // In a short window, two fixed buttons would hide the times, so the second scrolls with them.
  const isWindowShort = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const getOffButton = reminderVisit && <ReminderButton type="getoff" visit={reminderVisit} />;

  return (
    <Screen
      header={
        <TitleBar
          title={t('stop.title')}
          action={<FavouriteButton stop={stop} routeId={originRouteId} />}
        />
      }
      footer={
        reminderVisit && (
          <>
            <ReminderButton type="arrival" visit={reminderVisit} />
            {!isWindowShort && getOffButton}
          </>
        )
      }
      refreshControl={<PullToRefresh />}>
      <StopHeading
        stop={stop}
        action={<ReadAloudButton stop={stop} visits={visits} feed={feed} />}
      />
      <StatusBanner feed={feed} />
      <ServiceAlerts routeIds={stop.routeIds} />
      <FavouriteRoutes stop={stop} />
      {servedVisits.map((visit) => (
        <Card key={visit.key}>
          <ArrivalRow
            feed={feed}
            visit={visit}
            trafficLevel={getTrafficLevel(traffic.records, visit)}
          />
        </Card>
      ))}
      {stopVisits.unservedVisits.map((visit) => (
        <Card key={visit.key}>
          <NoServiceRow feed={feed} visit={visit} />
        </Card>
      ))}
      {isWindowShort && getOffButton}
    </Screen>
  );
}

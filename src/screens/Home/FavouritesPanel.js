import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CampusStops } from './CampusStops';
import { FavouriteCard } from './FavouriteCard';
import { RemovedStopCard } from './RemovedStopCard';
import { useStopArrivals } from '../../api/liveResources';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { SectionHeading } from '../../components/SectionHeading';
import { ServiceAlerts } from '../../components/ServiceAlerts/ServiceAlerts';
import { StatusBanner } from '../../components/StatusBanner';
import { useNetwork } from '../../hooks/useNetwork';
import { favouriteStopsAtom } from '../../state/favourites';
import { SPACING } from '../../styles/tokens';

export function FavouritesPanel() {
  const { t } = useTranslation();
  const { stopsById } = useNetwork();
  const favouriteStops = useAtomValue(favouriteStopsAtom);
  const stopIds = favouriteStops.map(({ stopId }) => stopId).filter((id) => stopsById.has(id));
  const feed = useStopArrivals(stopIds);
  return (
    <ScrollView contentContainerStyle={styles.content} refreshControl={<PullToRefresh />}>
      <StatusBanner feed={feed} />
      <ServiceAlerts />
      <SectionHeading isProminent>{t('home.favouriteStops')}</SectionHeading>
      {favouriteStops.length === 0 && <EmptyState icon="star" title={t('home.noFavourites')} />}
      {favouriteStops.map(({ stopId, routeIds }) =>
        stopsById.has(stopId) ? (
          <FavouriteCard
            key={stopId}
            stop={stopsById.get(stopId)}
            routeIds={routeIds}
            feed={feed}
          />
        ) : (
          <RemovedStopCard key={stopId} stopId={stopId} />
        )
      )}
      <CampusStops excludedStopIds={stopIds} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});

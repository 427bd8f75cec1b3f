import { useTranslation } from 'react-i18next';

import { NearbyStopRow } from './NearbyStopRow';
import { useStopArrivals } from '../../api/liveResources';
import { Card } from '../../components/Card';
import { StatusBanner } from '../../components/StatusBanner';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function NearbyStopList({ nearbyStops }) {
  const { t } = useTranslation();
  const feed = useStopArrivals(nearbyStops.map(({ stop }) => stop.id));
  useAnnouncement(t('search.resultCount', { count: nearbyStops.length }));
  return (
    <>
      <StatusBanner feed={feed} />
      <Card>
        {nearbyStops.map(({ stop, distanceMeters }) => (
          <NearbyStopRow key={stop.id} stop={stop} distanceMeters={distanceMeters} feed={feed} />
        ))}
      </Card>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { StopDetail } from './StopDetail';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useNetwork } from '../../hooks/useNetwork';

/** `routeId` and `directionId` are optional, and name the route that the rider came from. */
export function StopDetailScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const stop = useNetwork().stopsById.get(params.stopId);
  if (stop) return <StopDetail key={stop.id} stop={stop} origin={params} />;
  return (
    <Screen header={<TitleBar title={t('stop.title')} />}>
      <EmptyState icon="map-marker-off" title={t('stop.noLongerServed')}>
        <Button
          label={t('home.findStop')}
          icon="magnify"
          variant="tonal"
          onPress={() => navigation.replace('StopSearch')}
        />
      </EmptyState>
    </Screen>
  );
}

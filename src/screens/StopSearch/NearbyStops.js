import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';
import { useTheme } from 'react-native-paper';

import { NearbyNotice } from './NearbyNotice';
import { NearbyStopList } from './NearbyStopList';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

/** `search` is the result of useNearbySearch. */
export function NearbyStops({ search: { status, nearbyStops, startSearch } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLocating = status === 'locating';
  if (status === 'found') return <NearbyStopList nearbyStops={nearbyStops} />;
  if (status !== 'idle' && !isLocating)
    return <NearbyNotice status={status} onRetry={startSearch} />;

  function showNearbyStops() {
    Keyboard.dismiss();
    startSearch();
  }

  return (
    <Card>
      <ListRow
        aria-busy={isLocating}
        leading={<IconTile icon="crosshairs-gps" />}
        title={t(`search.nearby.${status}.title`)}
        description={t('search.nearby.idle.description')}
        trailing={isLocating ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
        onPress={showNearbyStops}
      />
    </Card>
  );
}

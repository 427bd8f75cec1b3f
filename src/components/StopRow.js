import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { getSpokenRouteName } from '../arrivals/arrivalText';
import { useLocalize } from '../hooks/useLocalize';
import { useNetwork } from '../hooks/useNetwork';

/** A stop with its route numbers. Opens Stop Detail. */
export function StopRow({ stop }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useNavigation();
  const routes = useNetwork().routes.filter((route) => stop.routeIds.includes(route.id));
  return (
    <ListRow
      aria-label={t('common.stopWithRoutes', {
        stop: localize(stop, 'name'),
        routes: routes.map(getSpokenRouteName).join(t('common.separator')),
      })}
      leading={<IconTile icon="bus-stop" />}
      title={localize(stop, 'name')}
      description={routes.map((route) => route.shortName).join(' · ')}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
    />
  );
}
